import { router } from 'expo-router';
import { useServerAddress } from '@/api';
import { Button, Card, MetaLine, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const server = (useServerAddress() ?? '').replace(/^https?:\/\//, '');
  return (
    <Screen title={t('privacy.title')}>
      <Card tone="success">
        <MetaLine icon="checkmark-circle-outline" tone="success" text={t('privacy.promises.noSale')} />
        <MetaLine icon="checkmark-circle-outline" tone="success" text={t('privacy.promises.noTrackers')} />
        <MetaLine icon="checkmark-circle-outline" tone="success" text={t('privacy.promises.noLocation')} />
      </Card>
      <Card title={t('privacy.stored.title')}>
        <MetaLine icon="person-outline" text={t('privacy.stored.you')} />
        <MetaLine icon="people-outline" text={t('privacy.stored.employees')} />
        <MetaLine icon="storefront-outline" text={t('privacy.stored.customers')} />
        <MetaLine icon="phone-portrait-outline" text={t('privacy.stored.device')} />
      </Card>
      <Card title={t('privacy.seen.title')}>
        <MetaLine icon="business-outline" text={t('privacy.seen.company')} />
        <MetaLine icon="walk-outline" text={t('privacy.seen.employees')} />
        <MetaLine icon="server-outline" text={t('privacy.seen.operator', { server })} />
        <MetaLine icon="map-outline" text={t('privacy.seen.map')} />
      </Card>
      <Card title={t('privacy.erase.title')}>
        <MetaLine icon="person-remove-outline" text={t('privacy.erase.account')} />
        <MetaLine icon="trash-outline" text={t('privacy.erase.company')} />
        <MetaLine icon="archive-outline" text={t('privacy.erase.backups')} />
        <Button
          compact
          variant="outline"
          label={t('privacy.erase.open')}
          onPress={() => router.push(routes.profile())}
        />
      </Card>
    </Screen>
  );
}
