import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { changedFields, saveEdit, showSaved, useSubmit, type Edit } from '@/api';
import { useDiscardGuard } from '@/components';

interface Settings<Typed extends FieldValues, Parsed extends FieldValues> {
  schema: z.ZodType<Parsed, Typed>;
  /** What is saved now. The form follows it until something is typed. */
  saved: Typed & DefaultValues<Typed>;
  toEdit: (changes: Partial<Parsed>, before: Typed) => Edit | Promise<Edit>;
  closeWhenSaved?: boolean;
}

/** A form over the company's or the member's settings, which sends only the fields that were changed. */
export function useSettingsForm<Typed extends FieldValues, Parsed extends FieldValues>({
  schema,
  saved,
  toEdit,
  closeWhenSaved = false,
}: Settings<Typed, Parsed>) {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues: saved });
  const { isDirty, defaultValues } = form.formState;
  const before = defaultValues as Typed;
  const leave = useDiscardGuard(isDirty);

  useEffect(() => {
    if (!isDirty && Object.keys(changedFields<Typed>(before, saved)).length > 0) form.reset(saved);
  }, [form, isDirty, before, saved]);

  const submission = useSubmit(form, async (parsed) => {
    const typed = form.getValues();
    const changed = changedFields(before, typed);
    const changes = Object.fromEntries(Object.entries(parsed).filter(([name]) => name in changed));
    showSaved(await saveEdit(await toEdit(changes as Partial<Parsed>, before)));
    if (closeWhenSaved) leave();
    else form.reset(typed);
  });

  return { form, isDirty, ...submission };
}
