import { router } from 'expo-router';
import { reads, useRead } from '@/api';
import { EmptyState } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';

export function DayNotStarted({ employeeId, isToday }: { employeeId: string; isToday: boolean }) {
  const { t } = useTranslation();
  const employee = useRead(reads.employee(employeeId), { enabled: isToday }).data;
  if (isToday && employee?.active && !employee.paired) {
    return (
      <EmptyState
        icon="phone-portrait-outline"
        title={t('day.notStarted.title')}
        message={t('day.notStarted.unpaired')}
        action={{
          label: t('employees.pairing.title'),
          onPress: () => router.push(routes.editEmployee(employeeId)),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="sunny-outline"
      title={t('day.notStarted.title')}
      message={t(isToday ? 'day.notStarted.today' : 'day.notStarted.past')}
    />
  );
}
