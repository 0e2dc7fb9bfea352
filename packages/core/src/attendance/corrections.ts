import { HOUR, localDate } from '../time';
import { LONGEST_DAY_HOURS, countedRuns, firstOf, lastOf, workAfter, type DayRecord } from './record';
import type { DatedRecord } from './starts-and-ends';

export interface CorrectedTimes {
  startAt?: number;
  endAt?: number;
}

export interface Neighbours {
  /** Where the day before stops counting, and where the day after starts. */
  previousUntil?: number;
  nextFrom?: number;
}

export function withCorrection(record: DayRecord, { startAt, endAt }: CorrectedTimes): DayRecord {
  const { stretches, correctedEnd: last } = record;
  const through = lastOf(stretches).from;
  const earlier = last && workAfter(stretches, last).length > 0 ? last : last?.earlier;
  return {
    ...record,
    ...(startAt !== undefined && { correctedStart: startAt }),
    ...(endAt !== undefined && { correctedEnd: { at: endAt, through, earlier } }),
  };
}

/** Why these times cannot stand, if they cannot. */
export function correctionProblem(
  { date, timeZone, record }: DatedRecord,
  { startAt, endAt }: CorrectedTimes,
  { previousUntil = -Infinity, nextFrom = Infinity }: Neighbours,
  now: number,
): { field: keyof CorrectedTimes; message: string } | null {
  const runs = countedRuns(record);
  const from = startAt ?? firstOf(runs).from;
  const to = endAt ?? lastOf(runs).to;
  const start = (message: string) => ({ field: 'startAt' as const, message });
  const end = (message: string) => ({ field: 'endAt' as const, message });

  if (startAt !== undefined) {
    if (startAt > now) return start('The start cannot be in the future.');
    if (localDate(startAt, timeZone) !== date) return start(`The start must stay on ${date}.`);
    if (startAt < previousUntil) return start('The work day before had not finished by then.');
    if (endAt === undefined && startAt >= (to ?? nextFrom)) return start('The start must be before the end.');
  }
  if (endAt !== undefined) {
    if (endAt > now) return end('The end cannot be in the future.');
    if (endAt <= from) return end('The end must be after the start.');
    if (endAt > nextFrom) return end('The next work day had started by then.');
    if (endAt - from > LONGEST_DAY_HOURS * HOUR)
      return end(`A day lasts at most ${LONGEST_DAY_HOURS} hours.`);
  }
  return null;
}
