import { router } from 'expo-router';
import { saveEdit, showSaved, useSubmit } from '@/api';
import { Button, InfoStrip, Screen, useDiscardGuard } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { EmployeeForm, useEmployeeForm } from './employee-form';

export function AddEmployeeScreen() {
  const { t } = useTranslation();
  const form = useEmployeeForm();
  const leave = useDiscardGuard(form.formState.isDirty);
  const { submit, submitting, formError } = useSubmit(form, async (body) => {
    const saved = await saveEdit({ kind: 'addEmployee', body });
    showSaved(saved, t('employees.added'));
    // Their own screen leads with the next step, which is pairing.
    leave(() => router.replace(routes.editEmployee(saved.id)));
  });
  return (
    <Screen
      variant="form"
      title={t('employees.add')}
      footer={<Button label={t('common.save')} onPress={submit} loading={submitting} />}
    >
      <EmployeeForm control={form.control} onSubmit={submit} />
      {formError ? <InfoStrip tone="danger" text={formError} /> : null}
    </Screen>
  );
}
