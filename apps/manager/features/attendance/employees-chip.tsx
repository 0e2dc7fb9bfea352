import { MAX_FILTERED_EMPLOYEES } from '@field-team-tracker/core/contract';
import { useState } from 'react';
import { FilterChip, MultiSelectSheet, showToast } from '@/components';
import { usePeopleOptions } from '@/features/reports/use-people-options';
import { useTranslation } from '@/i18n';

export function EmployeesChip({ value, onChange }: { value: string[]; onChange: (ids: string[]) => void }) {
  const { t } = useTranslation();
  const { options, labelOf } = usePeopleOptions();
  // The report loads once, when the sheet closes, and not at every tick.
  const [ticked, setTicked] = useState<string[] | null>(null);
  function tick(ids: string[]) {
    if (ids.length <= MAX_FILTERED_EMPLOYEES) return setTicked(ids);
    close();
    showToast(t('attendance.people.tooMany', { most: MAX_FILTERED_EMPLOYEES }), 'warning');
  }
  function close() {
    onChange(ticked ?? value);
    setTicked(null);
  }
  return (
    <>
      <FilterChip
        dropdown
        label={labelOf(value)}
        selected={value.length > 0}
        onPress={() => setTicked(value)}
      />
      <MultiSelectSheet
        visible={ticked !== null}
        title={t('attendance.people.title')}
        options={options}
        value={ticked ?? value}
        onChange={tick}
        onClose={close}
      />
    </>
  );
}
