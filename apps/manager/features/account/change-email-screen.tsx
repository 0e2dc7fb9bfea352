import { emailChangeSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { http, useMember, useOnlineAction, useSubmit } from '@/api';
import { FormTextField, showToast, useDiscardGuard } from '@/components';
import { emailField, thenFocus, thenSubmit } from '@/features/welcome/field-props';
import { useTranslation } from '@/i18n';
import { AccountForm, knownPasswordField } from './account-form';

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { email } = useMember();
  const form = useForm({
    resolver: zodResolver(emailChangeSchema),
    defaultValues: { email: '', password: '' },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const change = useOnlineAction((body: object) => http.post('/account/email', body), {
    refreshes: ['account', 'members'],
  });
  const submission = useSubmit(form, async (body) => {
    await change.run(body);
    showToast(t('account.email.done'));
    leave();
  });
  return (
    <AccountForm
      title={t('account.email.title')}
      explanation={t('account.email.explanation', { email })}
      submitLabel={t('account.email.submit')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="email"
        {...emailField()}
        label={t('account.email.label')}
        {...thenFocus(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...knownPasswordField()}
        {...thenSubmit(submission.submit)}
      />
    </AccountForm>
  );
}
