import { passwordResetSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { http, refreshAreas, useSession, useSubmit } from '@/api';
import { Button, FormTextField, InfoStrip, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { newPasswordField, thenSubmit } from './field-props';
import { WelcomeForm } from './welcome-form';

const formSchema = passwordResetSchema.omit({ token: true });

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const signedIn = useSession() !== null;
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });
  const submission = useSubmit(form, async (values) => {
    await http.post('/auth/reset', { token, ...values });
    showToast(t('welcome.reset.done'));
    // If the link was this member's own, the server has ended their session, and the next call finds that out.
    void refreshAreas('account');
    router.replace(signedIn ? routes.team() : routes.signIn());
  });
  const mayAskAgain = !signedIn && (!token || submission.formError);
  return (
    <WelcomeForm
      title={t('welcome.reset.title')}
      subline={t('welcome.reset.subline')}
      submitLabel={t('welcome.reset.submit')}
      submission={submission}
      below={
        mayAskAgain ? (
          <Button
            label={t('welcome.reset.askAgain')}
            variant="link"
            onPress={() => router.replace(routes.forgotPassword())}
          />
        ) : null
      }
    >
      {token ? null : <InfoStrip tone="warning" text={t('welcome.reset.incomplete')} />}
      <FormTextField
        control={form.control}
        name="newPassword"
        {...newPasswordField()}
        label={t('welcome.reset.newPassword')}
        {...thenSubmit(submission.submit)}
      />
    </WelcomeForm>
  );
}
