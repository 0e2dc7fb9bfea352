import type { CustomerFilter } from '@/api';
import { ChipRow, FilterChip, SelectChip } from '@/components';
import { useEmployeeOptions } from '@/features/employees/use-employee-options';
import { useTranslation } from '@/i18n';
import { tagOptions } from './tags';

export type Filters = Pick<CustomerFilter, 'tag' | 'assigneeId' | 'due'>;

export function CustomerFilters({ value, onChange }: { value: Filters; onChange: (next: Filters) => void }) {
  const { t } = useTranslation();
  const assignees = useEmployeeOptions();
  return (
    <ChipRow>
      <SelectChip
        title={t('customers.fields.tag')}
        noneLabel={t('customers.filter.anyTag')}
        options={tagOptions()}
        value={value.tag}
        onChange={(tag) => onChange({ ...value, tag })}
      />
      <SelectChip
        title={t('customers.fields.assignee')}
        noneLabel={t('customers.filter.anyone')}
        options={assignees}
        value={value.assigneeId}
        onChange={(assigneeId) => onChange({ ...value, assigneeId })}
      />
      <FilterChip
        label={t('customers.filter.due')}
        selected={value.due === true}
        onPress={() => onChange({ ...value, due: value.due ? undefined : true })}
      />
    </ChipRow>
  );
}
