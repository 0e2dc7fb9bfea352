import { useState } from 'react';
import { FilterChip } from './filter-chip';
import type { Option } from './option-list';
import { SelectSheet } from './select-sheet';

interface SelectChipProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  noneLabel?: string;
  /** In place of the chosen option's label, or of the title while there is none. */
  label?: string;
  /** For a list in which one option filters nothing out. */
  selected?: boolean;
}

/** A filter whose choices open in a sheet. */
export function SelectChip<Value extends string>(props: SelectChipProps<Value>) {
  const { value, onChange, label, selected = value !== undefined, ...sheet } = props;
  const [open, setOpen] = useState(false);
  const shown = label ?? sheet.options.find((option) => option.value === value)?.label ?? sheet.title;
  return (
    <>
      <FilterChip dropdown label={shown} selected={selected} onPress={() => setOpen(true)} />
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
