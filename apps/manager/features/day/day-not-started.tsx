import { EmptyState } from '@/components';
import { useTranslation } from '@/i18n';

export function DayNotStarted({ isToday }: { isToday: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="sunny-outline"
      title={t('day.notStarted.title')}
      message={t(isToday ? 'day.notStarted.today' : 'day.notStarted.past')}
    />
  );
}
