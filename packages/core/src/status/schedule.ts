import type { CompanySettings } from '../contract';
import { HOUR, MINUTE, addDays, instantAt, localDate, weekdayOf } from '../time';

export type Schedule = Pick<
  CompanySettings,
  'timeZone' | 'workingDays' | 'holidays' | 'dayStart' | 'dayEnd' | 'graceMinutes'
>;

const NOT_ENDED_GRACE = 2 * HOUR;

/** When a start on this date becomes late, or null on a day off. */
export function lateAfter(schedule: Schedule, date: string): number | null {
  if (!schedule.workingDays.includes(weekdayOf(date)) || schedule.holidays.includes(date)) return null;
  return instantAt(date, schedule.dayStart, schedule.timeZone) + schedule.graceMinutes * MINUTE;
}

/** The date of the shift that people should have started by now, if any. A night shift is still due after midnight. */
export function dueShiftDate(schedule: Schedule, now: number): string | null {
  const today = localDate(now, schedule.timeZone);
  const isDue = (date: string) => now > (lateAfter(schedule, date) ?? Infinity);
  if (isDue(today)) return today;
  const overnight = schedule.dayEnd <= schedule.dayStart;
  const yesterday = addDays(today, -1);
  const stillRunning = overnight && now < instantAt(today, schedule.dayEnd, schedule.timeZone);
  return stillRunning && isDue(yesterday) ? yesterday : null;
}

/** When a day that is still open becomes "not ended": two hours past the first `dayEnd` after its start. */
export function notEndedAfter(startAt: number, dayEnd: string, timeZone: string): number {
  const date = localDate(startAt, timeZone);
  const sameDate = instantAt(date, dayEnd, timeZone);
  return (sameDate > startAt ? sameDate : instantAt(addDays(date, 1), dayEnd, timeZone)) + NOT_ENDED_GRACE;
}
