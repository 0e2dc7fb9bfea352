import { joiningSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components';
import { useTranslation } from '@/i18n';
import { emailField, newPasswordField, ownNameField, thenFocus, thenSubmit } from './field-props';
import { useEntry } from './use-entry';
import { WelcomeForm } from './welcome-form';

export function JoinScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(joiningSchema),
    defaultValues: { code: '', name: '', email: '', password: '' },
  });
  const { control, setFocus } = form;
  const submission = useEntry(form, '/auth/join');
  return (
    <WelcomeForm
      title={t('welcome.join.title')}
      subline={t('welcome.join.subline')}
      submitLabel={t('welcome.join.submit')}
      submission={submission}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('welcome.join.code')}
        required
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...thenFocus(() => setFocus('name'))}
      />
      <FormTextField
        control={control}
        name="name"
        {...ownNameField()}
        {...thenFocus(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        {...emailField()}
        {...thenFocus(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...newPasswordField()}
        {...thenSubmit(submission.submit)}
      />
    </WelcomeForm>
  );
}
