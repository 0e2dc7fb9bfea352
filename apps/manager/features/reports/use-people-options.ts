import { useMemo } from 'react';
import { useEmployees } from '@/api';
import type { Option } from '@/components';
import { t } from '@/i18n';

/** Everyone to filter by. Deactivated people keep their history, so they are offered too. */
export function usePeopleOptions() {
  const employees = useEmployees().data;
  const options = useMemo(
    () =>
      (employees ?? []).map(({ id, name, code, active }): Option => ({
        value: id,
        label: name,
        detail: active ? code : t('day.identity.deactivated', { code }),
      })),
    [employees],
  );
  /** "Everyone", a name, or "3 people". */
  function labelOf(ids: readonly string[]): string {
    if (ids.length === 0) return t('attendance.people.everyone');
    const name = ids.length === 1 ? options.find(({ value }) => value === ids[0])?.label : undefined;
    return name ?? t('attendance.people.chosen', { count: ids.length });
  }
  return { options, labelOf };
}
