import { forgottenPasswordSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { http, useServerInfo, useSubmit } from '@/api';
import { EmptyState, FormTextField, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { emailField, thenSubmit } from './field-props';
import { WelcomeForm } from './welcome-form';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const noMail = useServerInfo().data?.mailEnabled === false;
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({ resolver: zodResolver(forgottenPasswordSchema), defaultValues: { email } });
  const submission = useSubmit(form, async (values) => {
    await http.post('/auth/forgot', values);
    setSentTo(values.email);
  });
  const title = t('welcome.forgot.title');

  if (!noMail && !sentTo) {
    return (
      <WelcomeForm
        title={title}
        subline={t('welcome.forgot.subline')}
        submitLabel={t('welcome.forgot.submit')}
        submission={submission}
      >
        <FormTextField
          control={form.control}
          name="email"
          {...emailField()}
          {...thenSubmit(submission.submit)}
        />
      </WelcomeForm>
    );
  }

  const action = { label: t('welcome.forgot.back'), onPress: () => router.dismissTo(routes.signIn()) };
  return (
    <Screen header="none" title={title}>
      {noMail ? (
        <EmptyState
          icon="key-outline"
          title={t('welcome.forgot.noMailTitle')}
          message={t('welcome.forgot.noMail')}
          action={action}
        />
      ) : (
        <EmptyState
          icon="mail-outline"
          title={t('welcome.forgot.sentTitle')}
          message={t('welcome.forgot.sent', { email: sentTo ?? '' })}
          action={action}
        />
      )}
    </Screen>
  );
}
