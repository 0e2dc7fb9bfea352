import { useState } from 'react';
import { http, useOnlineAction, type Area } from '@/api';
import { Button, ConfirmDialog, InfoStrip, showToast } from '@/components';
import { useTranslation } from '@/i18n';

const AFFECTED: Record<'customers' | 'employees', Area[]> = {
  customers: ['customers', 'notes', 'visits', 'attention', 'day'],
  employees: ['employees', 'customers', 'team', 'attention'],
};

interface DeleteButtonProps {
  kind: keyof typeof AFFECTED;
  record: { id: string; name: string };
  onDeleted: () => void;
}

/** Deletes a customer or an employee for good, after saying what goes with them. It is never queued. */
export function DeleteButton({ kind, record: { id, name }, onDeleted }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const removal = useOnlineAction(() => http.delete(`/${kind}/${id}`), { refreshes: AFFECTED[kind] });
  const close = () => {
    setAsking(false);
    removal.reset();
  };
  const finish = () => {
    setAsking(false);
    showToast(t(`${kind}.remove.done`));
    onDeleted();
  };
  return (
    <>
      <Button
        variant="dangerSoft"
        icon="trash-outline"
        label={t(`${kind}.remove.action`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        icon="trash-outline"
        title={t(`${kind}.remove.title`, { name })}
        message={t(`${kind}.remove.message`)}
        confirmLabel={t('common.delete')}
        loading={removal.running}
        // A failure is shown in the dialog, which stays open.
        onConfirm={() => removal.run().then(finish, () => undefined)}
        onCancel={close}
      >
        {removal.error ? <InfoStrip tone="danger" text={removal.error} /> : null}
      </ConfirmDialog>
    </>
  );
}
