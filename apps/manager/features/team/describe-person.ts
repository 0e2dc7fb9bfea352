import type { Live } from '@field-team-tracker/core/contract';
import type { IconName } from '@/components';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/units';
import type { Tone } from '@/theme';
import { describeLastSeen, type Freshness } from './freshness';
import { hasLowBattery } from './roster';

export interface Warning {
  icon: IconName;
  text: string;
  tone: Tone;
}

export function warningsOf(person: Live): Warning[] {
  const warnings: (Warning | false)[] = [
    person.mocked && { icon: 'warning-outline', text: t('team.warnings.mocked'), tone: 'danger' },
    hasLowBattery(person) && {
      icon: 'battery-dead-outline',
      text: t('team.warnings.lowBattery', { percent: Math.round(person.batteryPct ?? 0) }),
      tone: 'warning',
    },
    person.notEnded && { icon: 'time-outline', text: t('team.warnings.notEnded'), tone: 'warning' },
    !person.paired && { icon: 'phone-portrait-outline', text: t('team.warnings.notPaired'), tone: 'neutral' },
  ];
  return warnings.filter((warning) => warning !== false);
}

/** The line under a name: "last seen 20 min · 3.0 km". */
export function summaryOf(person: Live, freshness: Freshness, dayStart: string): string {
  if (person.status === 'not_started' || !person.lastSeenAt)
    return person.overdue ? t('team.overdue', { time: dayStart }) : t('team.noDayYet');
  return `${describeLastSeen(person.lastSeenAt, freshness)} · ${formatDistance(person.distanceTodayM)}`;
}

/** The name and the status in words, for a screen reader and a marker's tooltip. */
export function nameWithStatus({ name, status }: Live, stale: boolean): string {
  const word = t(`day.status.${status}`);
  return `${name}, ${stale ? t('team.lastKnown', { status: word }) : word}`;
}
