import { HOUR, minutesBetween } from '../time';
import type { DayProgress } from './progress';
import { countedRuns, firstOf, lapsesAt, lastOf, type DayRecord, type Stretch } from './record';

/** Longer work is more likely a forgotten end. */
export const VERY_LONG = 16 * HOUR;

export interface Period {
  from: number;
  to: number;
}

export interface DayFigures {
  /** The counted runs of work. An open day's last one runs to now. */
  periods: Period[];
  startAt: number;
  endAt: number | null;
  countedUntil: number;
  distanceM: number;
  minutes: number;
  activeMinutes: number;
  open: boolean;
  notEnded: boolean;
  lateStart: boolean;
  veryLong: boolean;
}

export type Distances = Pick<DayProgress, 'distanceM' | 'cappedM' | 'cappedAt'>;

/** The one place where a day's hours and distance are decided. */
export function figuresOf(record: DayRecord, progress: Distances, now: number): DayFigures {
  const runs = countedRuns(record);
  const startAt = firstOf(runs).from;
  const { from, to: endAt } = lastOf(runs);
  const open = endAt === null && now < lapsesAt(record);
  const lapsed = endAt === null && !open;

  const periods = runs.slice(0, -1) as Period[];
  if (!lapsed) periods.push({ from, to: endAt ?? Math.max(from, now) });
  // A start after the cut-off that nobody ended would only stretch the hours over the evening.
  else if (from <= record.notEndedAfter || periods.length === 0) {
    periods.push({ from, to: Math.max(from, progress.cappedAt ?? from) });
  }
  const countedUntil = (periods.at(-1) as Period).to;

  return {
    periods,
    startAt,
    endAt,
    countedUntil,
    distanceM: lapsed ? progress.cappedM : progress.distanceM,
    minutes: minutesBetween(startAt, countedUntil),
    activeMinutes: periods.reduce((sum, period) => sum + minutesBetween(period.from, period.to), 0),
    open,
    notEnded: lapsed || (open && now > record.notEndedAfter),
    lateStart: record.lateAfter !== null && minutesBetween(record.lateAfter, startAt) > 0,
    veryLong: endAt !== null && endAt - startAt > VERY_LONG,
  };
}

/** The record without the starts and ends that came after this time. */
export function recordAsOf(record: DayRecord, instant: number): DayRecord {
  const stretches = record.stretches
    .filter(({ from }, index) => index === 0 || from <= instant)
    .map(({ from, to }): Stretch => ({ from, to: to !== null && to <= instant ? to : null }));
  return { ...record, stretches };
}
