import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { forgetSession, http, useOnlineAction, useSubmit } from '@/api';
import { showToast } from '@/components';

/** Sends the form's confirmation, then signs out and wipes the device. */
export function useDeletion<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  path: '/account' | '/company',
  doneMessage: string,
) {
  const deletion = useOnlineAction((data: Values) => http.delete(path, { data }));
  return useSubmit(form, async (values) => {
    await deletion.run(values);
    await forgetSession();
    showToast(doneMessage);
  });
}
