import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace(routes.team()) }}
      />
    </Screen>
  );
}
