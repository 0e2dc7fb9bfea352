import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { chooseServer, refreshAreas, useServerAddress, useSubmit } from '@/api';
import { FormTextField } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { thenSubmit } from './field-props';
import { WelcomeForm } from './welcome-form';

export function ServerAddressScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { address: useServerAddress() ?? '' } });
  const submission = useSubmit(form, async ({ address }) => {
    await chooseServer(address);
    void refreshAreas('server');
    router.dismissTo(routes.welcome());
  });
  return (
    <WelcomeForm
      title={t('welcome.server.title')}
      subline={t('welcome.server.subline')}
      submitLabel={t('welcome.server.submit')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="address"
        label={t('welcome.server.address')}
        placeholder={t('welcome.server.example')}
        required
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...thenSubmit(submission.submit)}
      />
    </WelcomeForm>
  );
}
