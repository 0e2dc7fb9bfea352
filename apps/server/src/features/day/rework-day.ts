import {
  advanceProgress,
  countedRuns,
  firstOf,
  startProgress,
  type DayPing,
  type DayRecord,
} from '@field-team-tracker/core/attendance';
import type { CompanyDb } from '../../db/company-db';
import { judgeVisits } from '../visits/judge-visits';
import { clearMarks, markNewestPing } from './distance-marks';
import { progressRow, recordColumns, type StoredDay } from './stored-days';
import { loadPings } from './stored-pings';

/** Works the day's progress out afresh from all its pings. */
export function refold(day: StoredDay, pings: readonly DayPing[]): void {
  // Pings are stored without the battery's level.
  day.progress = { ...startProgress(), batteryPct: day.progress.batteryPct };
  advanceProgress(day.progress, day.record, pings);
}

export async function saveRecord(
  db: CompanyDb,
  day: StoredDay,
  record: DayRecord,
  now: number,
): Promise<void> {
  day.record = record;
  await db.update('workDays').set(recordColumns(day, now)).where('key', '=', day.key).execute();
}

/** Stores the day's new times, and everything that follows from them. */
export async function reworkDay(
  db: CompanyDb,
  day: StoredDay,
  record: DayRecord,
  now: number,
): Promise<void> {
  const { distanceM } = day.progress;
  await saveRecord(db, day, record, now);
  refold(day, await loadPings(db, day.key));
  await db
    .update('dayProgress')
    .set(progressRow(day.key, day.progress, now))
    .where('workDayKey', '=', day.key)
    .execute();
  if (day.progress.distanceM !== distanceM) {
    await clearMarks(db, day);
    await markNewestPing(db, day, now);
  }
  await judgeVisits(db, day);
}

/** Where a correction could make two days overlap, the earlier one stops at the start of the later. */
export async function keepApart(
  db: CompanyDb,
  earlier: StoredDay,
  later: StoredDay,
  now: number,
): Promise<void> {
  const { record } = earlier;
  const mayOverlap = record.correctedEnd !== undefined || later.record.correctedStart !== undefined;
  const nextStartAt = mayOverlap ? firstOf(countedRuns(later.record)).from : undefined;
  if (nextStartAt !== record.nextStartAt) await reworkDay(db, earlier, { ...record, nextStartAt }, now);
}
