import type { WorkDay } from '@field-team-tracker/core/contract';
import { daysBetween, localDate, localTime, MINUTE, zoneOffset } from '@field-team-tracker/core/time';
import { t } from '@/i18n';

type DayInZone = Pick<WorkDay, 'date' | 'timeZone'>;

export const daysAfter = (at: string, { date, timeZone }: DayInZone) =>
  daysBetween(date, localDate(Date.parse(at), timeZone));

/** "09:05" in the work day's zone, or "06:00 (+1)" after midnight. */
export function timeOfDay(at: string, workDay: DayInZone): string {
  const time = localTime(Date.parse(at), workDay.timeZone);
  const days = daysAfter(at, workDay);
  return days === 0 ? time : t('day.otherDay', { time, days: days > 0 ? `+${days}` : `−${-days}` });
}

/** "09:05–09:20". A period that lies within the next day is marked once. */
export function periodOfDay(from: string, to: string, workDay: DayInZone): string {
  const sameDay = daysAfter(from, workDay) === daysAfter(to, workDay);
  const began = sameDay ? localTime(Date.parse(from), workDay.timeZone) : timeOfDay(from, workDay);
  return t('day.timeline.period', { from: began, to: timeOfDay(to, workDay) });
}

/** "Sao Paulo time". Etc/GMT+1 is an hour behind GMT, so such a name stays whole. */
export const zoneLabel = (timeZone: string) =>
  t('day.zone', { city: timeZone.replace(/^(?!Etc).*\//, '').replaceAll('_', ' ') });

/** Names the work day's zone, if this device's clock would have shown other times. */
export function zoneNote(
  workDay: Pick<WorkDay, 'startAt' | 'timeZone'> | null | undefined,
): string | undefined {
  if (!workDay) return undefined;
  const start = new Date(workDay.startAt);
  if (zoneOffset(start.getTime(), workDay.timeZone) + start.getTimezoneOffset() * MINUTE === 0)
    return undefined;
  return zoneLabel(workDay.timeZone);
}
