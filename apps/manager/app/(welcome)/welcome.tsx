import { Screen } from '@/components';
import { useTranslation } from '@/i18n';

export default function WelcomeRoute() {
  const { t } = useTranslation();
  return <Screen root header="none" title={t('common.appName')} />;
}
