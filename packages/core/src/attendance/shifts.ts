import { dueShiftDate, lateAfter, notEndedAfter, type Schedule } from '../status';
import { HOUR, addDays, instantAt, localDate } from '../time';
import { countedRuns, firstOf, type DayRecord, type Stretch } from './record';

/** A longer pause parts two shifts. */
export const LONGEST_NIGHT_BREAK = 4 * HOUR;
/** How long before a shift a start is early for it, and not late for the last. */
const EARLIEST_START = 2 * HOUR;

type Hours = Pick<DayRecord, 'lateAfter' | 'notEndedAfter'>;

/** When the day's last shift began. A date holds two if a night shift was begun after midnight. */
export const lastShiftStart = (stretches: readonly Stretch[]) =>
  (
    stretches.findLast(
      ({ from }, index) => from - (stretches[index - 1]?.to ?? from) > LONGEST_NIGHT_BREAK,
    ) ?? firstOf(stretches)
  ).from;

/** The date of the company's shift that a start at this time falls in or is early for, if any. */
export function shiftHolding({ dayStart, dayEnd, timeZone }: Schedule, at: number): string | undefined {
  const holds = (date: string) =>
    at >= instantAt(date, dayStart, timeZone) - EARLIEST_START &&
    at < instantAt(addDays(date, dayEnd <= dayStart ? 1 : 0), dayEnd, timeZone);
  return [1, 0, -1].map((days) => addDays(localDate(at, timeZone), days)).find(holds);
}

/** The company's hours, as they apply to a day that starts at this time. */
export function hoursFor(schedule: Schedule, startAt: number): Hours {
  const date = localDate(startAt, schedule.timeZone);
  const tomorrow = addDays(date, 1);
  const isEarly = instantAt(tomorrow, schedule.dayStart, schedule.timeZone) - startAt <= EARLIEST_START;
  const shiftDate = isEarly ? tomorrow : (dueShiftDate(schedule, startAt) ?? date);
  return {
    lateAfter: lateAfter(schedule, shiftDate),
    notEndedAfter: notEndedAfter(startAt, schedule.dayEnd, schedule.timeZone),
  };
}

/** The same for a whole day. Only a start within the company's hours can put its end of work off. */
export function hoursOfDay(schedule: Schedule, record: DayRecord): Hours {
  const runs = countedRuns(record);
  const startAt = firstOf(runs).from;
  const lastShift = lastShiftStart(runs);
  const from = shiftHolding(schedule, lastShift)
    ? lastShift
    : Math.min(startAt, firstOf(record.stretches).from);
  return { ...hoursFor(schedule, startAt), notEndedAfter: hoursFor(schedule, from).notEndedAfter };
}

/** A changed day keeps the hours that it was worked under, unless the change takes it into another shift. */
export function followingShift(schedule: Schedule, before: DayRecord, changed: DayRecord): DayRecord {
  const [was, now] = [hoursOfDay(schedule, before), hoursOfDay(schedule, changed)];
  return {
    ...changed,
    ...(now.lateAfter !== was.lateAfter && { lateAfter: now.lateAfter }),
    ...(now.notEndedAfter !== was.notEndedAfter && { notEndedAfter: now.notEndedAfter }),
  };
}
