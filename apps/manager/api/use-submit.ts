import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { showToast } from '@/components/toast';
import { t } from '@/i18n';
import type { SavedEdit } from './edits/save-edit';
import { ApiError, messageOf } from './errors';

/** Puts each of the server's messages beside its field, and one that has no field here on the form's root. */
function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const refused = Object.entries(error instanceof ApiError ? error.fields : {});
  const placed = refused.filter(([name]) => name in form.getValues());
  placed.forEach(([name, message], index) =>
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (placed.length === 0 || placed.length < refused.length)
    form.setError('root', { message: messageOf(error) });
}

/** Validates, runs `save` once however fast the button is pressed, and shows what it throws on the form. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const running = useRef(false);
  async function submit() {
    if (running.current) return;
    running.current = true;
    await form
      .handleSubmit((values) => save(values).catch((error: unknown) => showFormError(form, error)))()
      .finally(() => {
        running.current = false;
      });
  }
  const { isSubmitting, errors } = form.formState;
  return { submit, submitting: isSubmitting, formError: errors.root?.message };
}

/** Says "Saved", or that the edit will be sent later. */
export function showSaved({ queued }: SavedEdit, message: string = t('common.saved')) {
  showToast(queued ? t('connection.queued') : message, queued ? 'info' : 'success');
}

/** For an action with no form of its own. */
export const showFailure = (error: unknown) => showToast(messageOf(error), 'danger');
