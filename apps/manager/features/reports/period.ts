import { addDays, weekdayOf } from '@field-team-tracker/core/time';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';

export const PRESETS = ['today', 'thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;
export type Preset = (typeof PRESETS)[number];

export interface DateRange {
  from: string;
  to: string;
}

/** A preset is kept by name, so that it follows the calendar past midnight. */
export type Period = Preset | DateRange;

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

/** Monday, unless the company's working week opens on a Sunday or a Saturday. */
function firstWeekday(workingDays: number[]): number {
  const followsDayOff = (day: number) => workingDays.includes(day) && !workingDays.includes((day + 6) % 7);
  return [MONDAY, SUNDAY, SATURDAY].find(followsDayOff) ?? MONDAY;
}

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;

/** `today` is the date in the company's zone. */
export function rangeOf(period: Period, today: string, workingDays: number[]): DateRange {
  const weekStart = addDays(today, -((weekdayOf(today) - firstWeekday(workingDays) + 7) % 7));
  const lastMonthEnd = addDays(firstOfMonth(today), -1);
  const presets: Record<Preset, DateRange> = {
    today: { from: today, to: today },
    thisWeek: { from: weekStart, to: today },
    lastWeek: { from: addDays(weekStart, -7), to: addDays(weekStart, -1) },
    thisMonth: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(lastMonthEnd), to: lastMonthEnd },
  };
  return typeof period === 'string' ? presets[period] : period;
}

/** "4 – 10 Jan 2027": the first day leaves out what it shares with the last. */
export function rangeLabel({ from, to }: DateRange): string {
  const write = (date: string, pattern = 'd MMM yyyy') => formatDate(date, pattern);
  if (from === to) return write(to);
  const share = (length: number) => from.slice(0, length) === to.slice(0, length);
  const first = share(7) ? write(from, 'd') : share(4) ? write(from, 'd MMM') : write(from);
  return t('attendance.period.range', { from: first, to: write(to) });
}
