import type { Employee } from '@field-team-tracker/core/contract';
import { saveEdit, showFailure, showSaved } from '@/api';
import { Button, Card, confirm } from '@/components';
import { t } from '@/i18n';

const setActive = ({ id, name }: Employee, active: boolean) =>
  saveEdit({ kind: 'changeEmployee', id, subject: name, body: { active } }).then(
    (saved) => showSaved(saved, t(active ? 'employees.reactivate.done' : 'employees.deactivate.done')),
    showFailure,
  );

export function DeactivateButton({ employee }: { employee: Employee }) {
  async function deactivate() {
    const confirmed = await confirm({
      title: t('employees.deactivate.title', { name: employee.name }),
      message: t('employees.deactivate.message'),
      confirmLabel: t('employees.deactivate.confirm'),
      destructive: true,
    });
    if (confirmed) await setActive(employee, false);
  }
  return (
    <Button
      variant="dangerSoft"
      icon="person-remove-outline"
      label={t('employees.deactivate.action')}
      onPress={deactivate}
    />
  );
}

export function ReactivateCard({ employee }: { employee: Employee }) {
  return (
    <Card title={t('employees.reactivate.title')} description={t('employees.reactivate.explanation')}>
      <Button
        compact
        icon="person-add-outline"
        label={t('employees.reactivate.action')}
        onPress={() => setActive(employee, true)}
      />
    </Card>
  );
}
