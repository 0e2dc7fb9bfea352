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

/** Leaves out what a keyboard changes or the eye cannot see: case, curly apostrophes, extra spaces. */
const asRead = (name: string) =>
  name.normalize().trim().toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ');

export function DeleteCompanyScreen() {
  const { t } = useTranslation();
  const { role } = useMember();
  const { name } = useCompany();
  const typedName = z
    .string()
    .refine((typed) => asRead(typed) === asRead(name), t('account.deleteCompany.mismatch'))
    .transform(() => name);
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
