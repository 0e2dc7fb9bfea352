import type { ReactNode } from 'react';
import { InfoStrip } from '@/components';
import { useTranslation } from '@/i18n';
import type { ImportFlow } from './use-import';

/** Whatever stops the import stands by the button that it stops. */
export function StepFooter({ flow, children }: { flow: ImportFlow; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      {!flow.online && <InfoStrip tone="warning" icon="cloud-offline-outline" text={t('imports.offline')} />}
      {flow.online && flow.error ? <InfoStrip tone="danger" text={flow.error} /> : null}
      {children}
    </>
  );
}
