import { useMember } from '@/api';
import { Card, Screen, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { changeAlerts } from './change-alerts';
import { PermissionCard } from './permission-card';
import { QuietHoursCard } from './quiet-hours-card';

const KINDS = [
  { kind: 'offline', icon: 'cloud-offline-outline' },
  { kind: 'notStarted', icon: 'alarm-outline' },
  { kind: 'followUpsDue', icon: 'calendar-outline' },
  { kind: 'flaggedNotes', icon: 'flag-outline' },
] as const;

export function AlertsScreen() {
  const { t } = useTranslation();
  const { alerts } = useMember();
  return (
    <Screen variant="form" title={t('alerts.title')}>
      <PermissionCard />
      <Card title={t('alerts.kindsTitle')} description={t('alerts.whileRunning')}>
        {KINDS.map(({ kind, icon }) => (
          <SwitchRow
            key={kind}
            icon={icon}
            label={t(`alerts.kinds.${kind}.label`)}
            description={t(`alerts.kinds.${kind}.description`)}
            value={alerts[kind]}
            onChange={(on) => changeAlerts({ [kind]: on })}
          />
        ))}
      </Card>
      <QuietHoursCard />
    </Screen>
  );
}
