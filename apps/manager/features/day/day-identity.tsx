import type { Day } from '@field-team-tracker/core/contract';
import { isOffline } from '@field-team-tracker/core/status';
import { useCompany } from '@/api';
import { IdentityCard, StatusPill } from '@/components';
import { useFreshness } from '@/features/team/freshness';
import { STATUS_TONES } from '@/features/team/status-tones';
import { t } from '@/i18n';
import { timeOfDay } from './day-times';

const TONES = { ...STATUS_TONES, notEnded: 'warning' } as const;

const NO_TIME = '–';

function DayStatus({ day: { live, workDay, now: answeredAt } }: { day: Day }) {
  const { offlineMinutes } = useCompany();
  const { now, stale } = useFreshness(answeredAt);
  const wentOffline = live && !stale && isOffline(Date.parse(live.lastSeenAt), now, offlineMinutes);
  const settled = !workDay ? 'not_started' : workDay.endAt ? 'ended' : 'notEnded';
  const status = wentOffline ? 'offline' : (live?.status ?? settled);
  return <StatusPill label={t(`day.status.${status}`)} tone={TONES[status]} stale={stale && live !== null} />;
}

function factsOf(day: Day | undefined) {
  const workDay = day?.workDay;
  const fact = (label: 'start' | 'end' | 'lastSeen' | 'countedUntil', at?: string) => ({
    label: t(`day.identity.${label}`),
    value: at && workDay ? timeOfDay(at, workDay) : NO_TIME,
  });
  const start = fact('start', workDay?.startAt);
  if (day?.live) return [start, fact('lastSeen', day.live.lastSeenAt)];
  return [start, fact(workDay && !workDay.endAt ? 'countedUntil' : 'end', workDay?.countedUntil)];
}

/** Keeps its height while another date loads, so that the stepper under it stays under the thumb. */
export function DayIdentity({ employee, day }: { employee: Day['employee']; day: Day | undefined }) {
  const { name, code, phone, active } = employee;
  return (
    <IdentityCard
      name={name}
      subline={active ? code : t('employees.deactivatedCode', { code })}
      phone={phone}
      pill={day ? <DayStatus day={day} /> : <StatusPill label={t('common.loading')} tone="neutral" />}
      facts={factsOf(day)}
    />
  );
}
