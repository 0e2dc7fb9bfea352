import { useState } from 'react';
import type { CustomerFilter } from '@/api';
import { ChipRow, FilterChip, SelectSheet, type Option } from '@/components';
import { useTranslation } from '@/i18n';
import { tagOptions } from './tags';
import { useAssigneeFilterOptions } from './use-assignee-options';

export type Filters = Pick<CustomerFilter, 'tag' | 'assigneeId' | 'due'>;

interface ChoiceChipProps<Value extends string> {
  title: string;
  noneLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function ChoiceChip<Value extends string>({ value, onChange, ...sheet }: ChoiceChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const label = sheet.options.find((option) => option.value === value)?.label ?? sheet.title;
  return (
    <>
      <FilterChip dropdown label={label} selected={value !== undefined} onPress={() => setOpen(true)} />
      <SelectSheet
        {...sheet}
        visible={open}
        onClose={() => setOpen(false)}
        value={value ?? null}
        onChange={(chosen) => onChange(chosen ?? undefined)}
      />
    </>
  );
}

export function CustomerFilters({ value, onChange }: { value: Filters; onChange: (next: Filters) => void }) {
  const { t } = useTranslation();
  const assignees = useAssigneeFilterOptions();
  return (
    <ChipRow>
      <ChoiceChip
        title={t('customers.fields.tag')}
        noneLabel={t('customers.filter.anyTag')}
        options={tagOptions()}
        value={value.tag}
        onChange={(tag) => onChange({ ...value, tag })}
      />
      <ChoiceChip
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
