import { Screen } from '@/components';
import { useTranslation } from '@/i18n';

export default function CustomersRoute() {
  const { t } = useTranslation();
  return <Screen root title={t('common.tabs.customers')} />;
}
