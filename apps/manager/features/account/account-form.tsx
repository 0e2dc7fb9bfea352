import type { ReactNode } from 'react';
import { useIsOnline, type useSubmit } from '@/api';
import { Button, Card, InfoStrip, Screen, Text } from '@/components';
import { t } from '@/i18n';

export const knownPasswordField = () =>
  ({
    label: t('account.yourPassword'),
    required: true,
    password: true,
    autoComplete: 'current-password',
  }) as const;

interface AccountFormProps {
  title: string;
  explanation: string;
  submitLabel: string;
  submission: ReturnType<typeof useSubmit>;
  destructive?: boolean;
  children: ReactNode;
}

/** A change to the account that is never queued, and so needs a connection. */
export function AccountForm(props: AccountFormProps) {
  const { title, explanation, submitLabel, destructive = false, children } = props;
  const { submit, submitting, formError } = props.submission;
  const online = useIsOnline();
  return (
    <Screen variant="form" title={title}>
      {destructive ? (
        <Card tone="danger">
          <Text variant="title" tone="danger">
            {t('account.noUndo')}
          </Text>
          <Text>{explanation}</Text>
        </Card>
      ) : (
        <Text color="textSecondary">{explanation}</Text>
      )}
      {children}
      {!online && (
        <InfoStrip tone="warning" icon="cloud-offline-outline" text={t('account.connectionNeeded')} />
      )}
      {online && formError ? <InfoStrip tone="danger" text={formError} /> : null}
      <Button
        label={submitLabel}
        variant={destructive ? 'danger' : 'primary'}
        disabled={!online}
        loading={submitting}
        onPress={submit}
      />
    </Screen>
  );
}
