import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, forgetSession, http, useOnlineAction, useSubmit } from '@/api';
import { showToast } from '@/components';
import { t } from '@/i18n';

const failedWith = (error: unknown, status: number | null) =>
  error instanceof ApiError && error.status === status;

const sessionIsGone = () =>
  http.get('/account').then(
    () => false,
    (error: unknown) => failedWith(error, 401),
  );

/** Sends the form's confirmation, then signs out and wipes the device. */
export function useDeletion<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  path: '/account' | '/company',
  doneMessage: string,
) {
  const deletion = useOnlineAction((data: Values) => http.delete(path, { data }));
  return useSubmit(form, async (values) => {
    try {
      await deletion.run(values);
      showToast(doneMessage);
    } catch (error) {
      // Erasing a large company can outlast the wait for an answer.
      if (!failedWith(error, null) || !(await sessionIsGone())) throw error;
      showToast(t('account.unconfirmed'), 'info');
    }
    await forgetSession();
  });
}
