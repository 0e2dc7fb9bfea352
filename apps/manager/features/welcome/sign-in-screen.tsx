import { signInSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, FormTextField } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { space } from '@/theme';
import { emailField, thenFocus, thenSubmit } from './field-props';
import { Logo } from './logo';
import { useEntry } from './use-entry';
import { WelcomeForm } from './welcome-form';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const submission = useEntry(form, '/auth/login');
  const title = t('welcome.signIn.title');
  return (
    <WelcomeForm
      logo={<Logo />}
      title={title}
      subline={t('welcome.signIn.subline')}
      submitLabel={title}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="email"
        {...emailField()}
        {...thenFocus(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('welcome.password')}
        required
        password
        autoComplete="current-password"
        {...thenSubmit(submission.submit)}
      />
      <Button
        label={t('welcome.signIn.forgot')}
        variant="link"
        style={styles.forgot}
        onPress={() => router.push(routes.forgotPassword(form.getValues('email').trim()))}
      />
    </WelcomeForm>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-end', marginVertical: -space.sm } });
