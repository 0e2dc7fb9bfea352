import type { Employee } from '@field-team-tracker/core/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { changedFields, reads, saveEdit, showSaved, useRead, useSubmit } from '@/api';
import { Button, Card, IdentityCard, InfoStrip, QueryView, Screen, useDiscardGuard } from '@/components';
import { DeleteButton } from '@/features/deletion/delete-button';
import { useTranslation } from '@/i18n';
import { DeactivateButton, ReactivateCard } from './activation';
import { EmployeeForm, useEmployeeForm } from './employee-form';
import { PairingCard } from './pairing-card';
import { StatePill } from './pairing-state';

export function EmployeeScreen() {
  const { t } = useTranslation();
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const query = useRead(reads.employee(employeeId));
  if (query.data) return <EditEmployee employee={query.data} />;
  return (
    <Screen title={t('employees.one')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function EditEmployee({ employee }: { employee: Employee }) {
  const { t } = useTranslation();
  const { id, name, code, phone, active, hasHistory } = employee;
  // The form follows reloads only until something is typed; changes are told from that point.
  const [opened, setOpened] = useState(employee);
  const form = useEmployeeForm(opened);
  const { isDirty } = form.formState;
  if (!isDirty && opened !== employee) setOpened(employee);
  const leave = useDiscardGuard(isDirty);
  const { submit, submitting, formError } = useSubmit(form, async (values) => {
    const body = changedFields(opened, values);
    showSaved(await saveEdit({ kind: 'changeEmployee', id, subject: values.name, body }));
    leave();
  });
  return (
    <Screen
      variant="form"
      title={t('employees.one')}
      footer={
        isDirty && (
          <>
            {formError ? <InfoStrip tone="danger" text={formError} /> : null}
            <Button label={t('common.save')} onPress={submit} loading={submitting} />
          </>
        )
      }
    >
      <IdentityCard name={name} subline={code} phone={phone} pill={<StatePill employee={employee} />} />
      {active ? <PairingCard employee={employee} /> : <ReactivateCard employee={employee} />}
      <Card title={t('employees.fields.title')}>
        <EmployeeForm control={form.control} onSubmit={submit} />
      </Card>
      {active && <DeactivateButton employee={employee} />}
      {!hasHistory && <DeleteButton kind="employees" record={employee} onDeleted={leave} />}
    </Screen>
  );
}
