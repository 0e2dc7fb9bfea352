import { registrationSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components';
import { deviceTimeZone, TimeZoneField } from '@/features/company/time-zone-field';
import { useTranslation } from '@/i18n';
import { emailField, newPasswordField, ownNameField, thenFocus } from './field-props';
import { useEntry } from './use-entry';
import { WelcomeForm } from './welcome-form';

export function CreateCompanyScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { companyName: '', ownerName: '', email: '', password: '', timeZone: deviceTimeZone() },
  });
  const { control, setFocus } = form;
  const submission = useEntry(form, '/auth/register-company');
  const title = t('welcome.create.title');
  return (
    <WelcomeForm
      title={title}
      subline={t('welcome.create.subline')}
      submitLabel={title}
      submission={submission}
    >
      <FormTextField
        control={control}
        name="companyName"
        label={t('welcome.create.companyName')}
        required
        autoComplete="organization"
        autoCapitalize="words"
        {...thenFocus(() => setFocus('ownerName'))}
      />
      <FormTextField
        control={control}
        name="ownerName"
        {...ownNameField()}
        {...thenFocus(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        {...emailField()}
        {...thenFocus(() => setFocus('password'))}
      />
      <FormTextField control={control} name="password" {...newPasswordField()} />
      <TimeZoneField control={control} name="timeZone" hint={t('welcome.create.timeZoneHint')} />
    </WelcomeForm>
  );
}
