import { foldText } from '@field-team-tracker/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useCompany, useMember } from '@/api';
import { FormTextField, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { AccountForm } from './account-form';
import { useDeletion } from './use-deletion';

export function DeleteCompanyScreen() {
  const { t } = useTranslation();
  const { role } = useMember();
  const { name } = useCompany();
  const typedName = z
    .string()
    .refine((typed) => foldText(typed) === foldText(name), t('account.deleteCompany.mismatch'));
  const form = useForm({ resolver: zodResolver(z.object({ name: typedName })), defaultValues: { name: '' } });
  const submission = useDeletion(form, '/company', t('account.deleteCompany.done'));
  if (role !== 'owner') return <Redirect href={routes.profile()} />;
  return (
    <AccountForm
      destructive
      title={t('account.deleteCompany.title')}
      explanation={t('account.deleteCompany.explanation')}
      submitLabel={t('account.deleteCompany.submit')}
      submission={submission}
    >
      <View>
        <Text color="textSecondary">{t('account.deleteCompany.prompt')}</Text>
        <Text variant="title" selectable>
          {name}
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.deleteCompany.label')}
        required
        autoComplete="off"
        autoCorrect={false}
      />
    </AccountForm>
  );
}
