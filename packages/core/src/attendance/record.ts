import { DAY, HOUR } from '../time';

export const LONGEST_DAY_HOURS = 48;
/** A second shift on one date must not lapse while it is being worked. */
const LEAST_AFTER_A_START = 12 * HOUR;

/** From a start to its end, both included. `to` is null until an end is reported. */
export interface Stretch {
  from: number;
  to: number | null;
}

export interface CorrectedEnd {
  at: number;
  /** The last start at the time. Work that began after both is not cut off. */
  through: number;
  /** A corrected end that such work has turned into a break. */
  earlier?: CorrectedEnd;
}

/** What a work day's figures are worked out from, besides its pings. Plain JSON data. */
export interface DayRecord {
  /** One for each start that the device reported, in time order. Never empty. */
  stretches: Stretch[];
  /** The company's hours as they stood for this day. Nobody is late on a day off. */
  lateAfter: number | null;
  notEndedAfter: number;
  /** When a later day started or the employee was deactivated: an unended day is over by then. */
  cutShortAt?: number;
  correctedStart?: number;
  correctedEnd?: CorrectedEnd;
  /** The next day's counted start, where a correction could make the two overlap. Nothing later counts here. */
  nextStartAt?: number;
}

export const firstOf = (stretches: readonly Stretch[]) => stretches[0] as Stretch;
export const lastOf = (stretches: readonly Stretch[]) => stretches.at(-1) as Stretch;

/** When a day that nobody ends stops counting up. */
export const lapsesAt = ({ stretches, cutShortAt = Infinity }: DayRecord) =>
  Math.min(Math.max(firstOf(stretches).from + DAY, lastOf(stretches).from + LEAST_AFTER_A_START), cutShortAt);

/** Until when an unended day keeps what its device reports, since a real end or a correction may yet cover it. */
export const trackedUntil = ({ stretches, cutShortAt = Infinity }: DayRecord) =>
  Math.min(firstOf(stretches).from + LONGEST_DAY_HOURS * HOUR, cutShortAt);

/** The last stretch to have started by this time. */
export const stretchBefore = ({ stretches }: DayRecord, at: number) =>
  stretches.findLast(({ from }) => from <= at);

/** Whether the employee had tracking switched on at this time. Corrections do not change that. */
export function isTracked(record: DayRecord, at: number): boolean {
  const stretch = stretchBefore(record, at);
  return stretch !== undefined && at <= (stretch.to ?? trackedUntil(record));
}

/** The unbroken runs of work that the device reported: a start with no end before it makes no break. */
export function joined(stretches: readonly Stretch[]): Stretch[] {
  const runs: Stretch[] = [];
  for (const { from, to } of stretches) {
    const run = runs.at(-1);
    if (!run || (run.to !== null && run.to < from)) runs.push({ from, to });
    else run.to = to;
  }
  return runs;
}

/** The unbroken runs of work that count, with corrections applied. Only the last can be unended. */
export function countedRuns(record: DayRecord): Stretch[] {
  const { nextStartAt = Infinity } = record;
  // A call that arrives after a correction may fall on the wrong side of it.
  return correctedRuns(record)
    .filter(({ from }, index) => index === 0 || from < nextStartAt)
    .map(({ from, to }) => ({ from, to: to === null ? null : Math.max(from, Math.min(to, nextStartAt)) }));
}

function correctedRuns({ stretches, correctedStart, correctedEnd }: DayRecord): Stretch[] {
  const runs = joined(correctedEnd ? endingAt(stretches, correctedEnd) : stretches);
  if (correctedStart === undefined) return runs;
  const [first = lastOf(runs), ...rest] = runs.filter(({ to }) => to === null || to > correctedStart);
  return [{ from: correctedStart, to: first.to }, ...rest];
}

export const workAfter = (stretches: readonly Stretch[], { at, through }: CorrectedEnd) =>
  stretches.filter(({ from }) => from > through && from >= at);

function endingAt(reported: readonly Stretch[], end: CorrectedEnd): Stretch[] {
  const stretches = end.earlier ? endingAt(reported, end.earlier) : reported;
  const kept = stretches.filter(({ from }) => from < end.at);
  const last = kept.pop();
  return [...kept, { from: last?.from ?? end.at, to: end.at }, ...workAfter(stretches, end)];
}
