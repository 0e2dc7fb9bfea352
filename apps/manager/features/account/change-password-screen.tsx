import { passwordChangeSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { http, useOnlineAction, useSubmit } from '@/api';
import { FormTextField, showToast, useDiscardGuard } from '@/components';
import { newPasswordField, thenFocus, thenSubmit } from '@/features/welcome/field-props';
import { useTranslation } from '@/i18n';
import { AccountForm, knownPasswordField } from './account-form';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const change = useOnlineAction((body: object) => http.post('/auth/password', body));
  const submission = useSubmit(form, async (body) => {
    await change.run(body);
    showToast(t('account.password.done'));
    leave();
  });
  return (
    <AccountForm
      title={t('account.password.title')}
      explanation={t('account.password.explanation')}
      submitLabel={t('account.password.submit')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        {...knownPasswordField()}
        label={t('account.password.current')}
        {...thenFocus(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        {...newPasswordField()}
        label={t('account.password.new')}
        {...thenSubmit(submission.submit)}
      />
    </AccountForm>
  );
}
