import { nameSchema } from '@field-team-tracker/core/contract';
import { router } from 'expo-router';
import { z } from 'zod';
import { useMember } from '@/api';
import { Button, Card, FormTextField, InfoStrip, MenuGroup, MenuRow, Screen } from '@/components';
import { useSettingsForm } from '@/features/more/use-settings-form';
import { ownNameField, thenSubmit } from '@/features/welcome/field-props';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';

const nameFormSchema = z.object({ name: nameSchema });

export function ProfileScreen() {
  const { t } = useTranslation();
  const { name, email, role } = useMember();
  const { form, isDirty, submit, submitting, formError } = useSettingsForm({
    schema: nameFormSchema,
    saved: { name },
    toEdit: (body) => ({ kind: 'changeAccount', body }),
  });
  return (
    <Screen variant="form" title={t('account.title')}>
      <Card>
        <FormTextField control={form.control} name="name" {...ownNameField()} {...thenSubmit(submit)} />
        {formError ? <InfoStrip tone="danger" text={formError} /> : null}
        {isDirty && <Button compact label={t('account.saveName')} onPress={submit} loading={submitting} />}
      </Card>
      <MenuGroup title={t('account.signingIn')}>
        <MenuRow
          icon="mail-outline"
          label={t('account.email.title')}
          description={email}
          onPress={() => router.push(routes.changeEmail())}
        />
        <MenuRow
          icon="key-outline"
          label={t('account.password.title')}
          onPress={() => router.push(routes.changePassword())}
        />
      </MenuGroup>
      <MenuGroup title={t('account.erasing')}>
        <MenuRow
          icon="person-remove-outline"
          tone="danger"
          label={t('account.deleteAccount.title')}
          description={t('account.deleteAccount.summary')}
          onPress={() => router.push(routes.deleteAccount())}
        />
        {role === 'owner' && (
          <MenuRow
            icon="trash-outline"
            tone="danger"
            label={t('account.deleteCompany.title')}
            description={t('account.deleteCompany.summary')}
            onPress={() => router.push(routes.deleteCompany())}
          />
        )}
      </MenuGroup>
    </Screen>
  );
}
