import type { Schedule } from '../status';
import { HOUR, localDate } from '../time';
import { VERY_LONG } from './figures';
import { isTracked, lastOf, stretchBefore, type DayRecord } from './record';
import { LONGEST_NIGHT_BREAK, lastShiftStart, shiftHolding } from './shifts';

/** Past this age, an end just before a start is yesterday's forgotten end and not a break. */
const OLDEST_SHIFT_TO_CONTINUE = 20 * HOUR;
/** So is an end this long after the day became "not ended": the next morning. */
const OVERNIGHT = 10 * HOUR;

export interface DatedRecord {
  date: string;
  timeZone: string;
  record: DayRecord;
}

/** The day that a start belongs to: one of the two around it, or else the date and zone of a new one. */
export function dayForStart<Day extends DatedRecord>(
  at: number,
  schedule: Schedule,
  { previous, next }: { previous?: Day; next?: Day },
): Day | Omit<DatedRecord, 'record'> {
  if (previous && carriesOn(previous.record, at, schedule)) return previous;
  // Just after the company has moved its zone west, the new zone's date may be taken already.
  const fresh = [schedule.timeZone, previous?.timeZone ?? schedule.timeZone]
    .map((timeZone) => ({ date: localDate(at, timeZone), timeZone }))
    .find(({ date }) => !previous || date > previous.date);
  if (!fresh) return previous as Day;
  return next && next.date <= fresh.date ? next : fresh;
}

function carriesOn(
  { stretches, notEndedAfter: flaggedAt }: DayRecord,
  at: number,
  schedule: Schedule,
): boolean {
  const { from, to } = lastOf(stretches);
  if (at < (to ?? from)) return true;
  if (to === null) return inOneNightShift(schedule, from, at);
  const wasForgotten =
    to - from > VERY_LONG ||
    to - flaggedAt > OVERNIGHT ||
    at - lastShiftStart(stretches) > OLDEST_SHIFT_TO_CONTINUE;
  return !wasForgotten && at - to <= LONGEST_NIGHT_BREAK;
}

/** A phone that is restarted or replaced after midnight starts again without having ended. */
function inOneNightShift(schedule: Schedule, first: number, second: number): boolean {
  const shift = schedule.dayEnd < schedule.dayStart && shiftHolding(schedule, first);
  return Boolean(shift) && shift === shiftHolding(schedule, second);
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
