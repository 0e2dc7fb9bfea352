import { dueShiftDate, lateAfter, notEndedAfter, type Schedule } from '../status';
import { HOUR, addDays, instantAt, localDate } from '../time';
import { firstOf, isTracked, lastOf, stretchBefore, type DayRecord } from './record';

const LONGEST_NIGHT_BREAK = 4 * HOUR;
/** Past this age, an end just before a start is yesterday's forgotten end and not a break. */
const OLDEST_DAY_TO_CONTINUE = 20 * HOUR;
/** So is an end this long after the day became "not ended": the next morning. */
const OVERNIGHT = 10 * HOUR;
/** How long before a shift that begins around midnight a start is early for it, and not late for the last. */
const EARLIEST_START = 2 * HOUR;

export interface DatedRecord {
  date: string;
  timeZone: string;
  record: DayRecord;
}

/** The company's hours, as they apply to a day that starts at this time. */
export function hoursFor(
  schedule: Schedule,
  startAt: number,
): Pick<DayRecord, 'lateAfter' | 'notEndedAfter'> {
  const date = localDate(startAt, schedule.timeZone);
  const tomorrow = addDays(date, 1);
  const isEarly = instantAt(tomorrow, schedule.dayStart, schedule.timeZone) - startAt <= EARLIEST_START;
  const shiftDate = isEarly ? tomorrow : (dueShiftDate(schedule, startAt) ?? date);
  return {
    lateAfter: lateAfter(schedule, shiftDate),
    notEndedAfter: notEndedAfter(startAt, schedule.dayEnd, schedule.timeZone),
  };
}

/** The day that a start belongs to: one of the two around it, or else the date and zone of a new one. */
export function dayForStart<Day extends DatedRecord>(
  at: number,
  companyZone: string,
  { previous, next }: { previous?: Day; next?: Day },
): Day | Omit<DatedRecord, 'record'> {
  if (previous && carriesOn(previous.record, at)) return previous;
  // Just after the company has moved its zone west, the new zone's date may be taken already.
  const fresh = [companyZone, previous?.timeZone ?? companyZone]
    .map((timeZone) => ({ date: localDate(at, timeZone), timeZone }))
    .find(({ date }) => !previous || date > previous.date);
  if (!fresh) return previous as Day;
  return next && next.date <= fresh.date ? next : fresh;
}

function carriesOn({ stretches, notEndedAfter: flaggedAt }: DayRecord, at: number): boolean {
  const last = lastOf(stretches);
  if (at < (last.to ?? last.from)) return true;
  if (last.to === null || last.to - flaggedAt > OVERNIGHT) return false;
  return at - last.to <= LONGEST_NIGHT_BREAK && at - firstOf(stretches).from <= OLDEST_DAY_TO_CONTINUE;
}

export const hasStart = ({ stretches }: DayRecord, at: number) => stretches.some(({ from }) => from === at);
export const hasEnd = ({ stretches }: DayRecord, at: number) => stretches.some(({ to }) => to === at);

/** A start inside an ended stretch takes over its end, which must have overtaken it on the way. */
export function withStart(record: DayRecord, at: number): DayRecord {
  const before = stretchBefore(record, at);
  const overtaken = before?.to && before.to > at ? before : undefined;
  const others = record.stretches.map((stretch) =>
    stretch === overtaken ? { ...stretch, to: null } : stretch,
  );
  const stretches = [...others, { from: at, to: overtaken?.to ?? null }].sort((a, b) => a.from - b.from);
  return { ...record, stretches };
}

/** Closes the stretch that holds this time; at the instant of a start, an unended one before it. Null if none does. */
export function withEnd(record: DayRecord, at: number): DayRecord | null {
  if (!isTracked(record, at)) return null;
  const earlier = stretchBefore(record, at - 1);
  const holder = earlier?.to === null ? earlier : stretchBefore(record, at);
  const stretches = record.stretches.map((stretch) =>
    stretch === holder ? { ...stretch, to: at } : stretch,
  );
  return { ...record, stretches };
}
