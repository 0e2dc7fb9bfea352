import { accountDeletionSchema } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { reads, useMember, usePagedRead } from '@/api';
import { Button, Card, FormTextField, Screen, SkeletonRows } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { AccountForm, knownPasswordField } from './account-form';
import { useDeletion } from './use-deletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { uid, role } = useMember();
  const { data: members, fetchStatus } = usePagedRead(reads.members(), { enabled: role === 'owner' });
  const isChecking = !members && fetchStatus === 'fetching';
  // Without the whole list it is left to the server, which refuses a last owner too.
  const isLastOwner =
    role === 'owner' &&
    members?.nextCursor === null &&
    !members.items.some((other) => other.role === 'owner' && other.uid !== uid);
  if (!isChecking && !isLastOwner) return <DeleteAccountForm />;
  return (
    <Screen title={t('account.deleteAccount.title')}>{isChecking ? <SkeletonRows /> : <HandOver />}</Screen>
  );
}

function HandOver() {
  const { t } = useTranslation();
  return (
    <Card title={t('account.lastOwner.title')} description={t('account.lastOwner.message')}>
      <Button label={t('account.lastOwner.handOver')} onPress={() => router.push(routes.members())} />
      <Button
        label={t('account.deleteCompany.title')}
        variant="dangerSoft"
        onPress={() => router.push(routes.deleteCompany())}
      />
    </Card>
  );
}

function DeleteAccountForm() {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { password: '' } });
  const submission = useDeletion(form, '/account', t('account.deleteAccount.done'));
  return (
    <AccountForm
      destructive
      title={t('account.deleteAccount.title')}
      explanation={t('account.deleteAccount.explanation')}
      submitLabel={t('account.deleteAccount.submit')}
      submission={submission}
    >
      <FormTextField control={form.control} name="password" {...knownPasswordField()} />
    </AccountForm>
  );
}
