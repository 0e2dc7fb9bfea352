import { useCompany, useEmployees, useWaitingEdits } from '@/api';
import { EmptyState, Screen, Text } from '@/components';
import { ScreenBannerContext } from '@/components/screen-banner';
import { useTranslation } from '@/i18n';
import { ConnectionBanner } from './connection-banner';
import { EditCard } from './edit-card';

const banner = <ConnectionBanner linksToEdits={false} />;

export function WaitingEditsScreen() {
  const { t } = useTranslation();
  const edits = useWaitingEdits();
  const around = { timeZone: useCompany().timeZone, employees: useEmployees().data ?? [] };
  return (
    <ScreenBannerContext value={banner}>
      <Screen title={t('connection.waiting.title')}>
        {edits.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('connection.waiting.emptyTitle')}
            message={t('connection.waiting.emptyMessage')}
          />
        )}
        {edits.some(({ refusal }) => !refusal) && (
          <Text color="textMeta">{t('connection.waiting.explanation')}</Text>
        )}
        {edits.map((queued) => (
          <EditCard key={queued.key} queued={queued} around={around} />
        ))}
      </Screen>
    </ScreenBannerContext>
  );
}
