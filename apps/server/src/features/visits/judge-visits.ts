import { figuresOf, joined, trackedUntil, type Stretch } from '@field-team-tracker/core/attendance';
import { VISIT_MARGIN, measureVisit, verdictOf, type VisitMeasure } from '@field-team-tracker/core/visits';
import type { CompanyDb } from '../../db/company-db';
import type { Row } from '../../db/schema';
import type { StoredDay } from '../day/stored-days';
import { loadPings } from '../day/stored-pings';

interface Options {
  /** Only the visits that lasted until this time or later. */
  from?: number;
  /** Only this visit. */
  visitKey?: number;
  /** The day has lapsed, and its device is not expected to say any more. */
  abandoned?: boolean;
}

/** Brings the end and the verdict of a day's visits in line with its record and its pings. */
export async function judgeVisits(db: CompanyDb, day: StoredDay, options: Options = {}): Promise<void> {
  const { from = 0, visitKey, abandoned = day.record.cutShortAt !== undefined } = options;
  const visits = await db.select('visits').selectAll().where('workDayKey', '=', day.key).execute();
  let visitsUntil: number | null = null;
  for (const visit of visits) {
    if ((visitKey ?? visit.key) === visit.key && (visit.leaveAt ?? Infinity) >= from) {
      await judge(db, day, visit, abandoned);
    }
    if (visit.leaveAt !== null) visitsUntil = Math.max(visitsUntil ?? 0, visit.leaveAt);
  }
  if (visitsUntil === day.visitsUntil) return;
  day.visitsUntil = visitsUntil;
  await db.update('workDays').set({ visitsUntil }).where('key', '=', day.key).execute();
}

async function judge(db: CompanyDb, day: StoredDay, visit: Row<'visits'>, abandoned: boolean): Promise<void> {
  const run = joined(day.record.stretches).findLast(({ from }) => from <= visit.arriveAt);
  const leaveAt = leaveOf(visit, day, run, abandoned);
  visit.leaveAt = leaveAt === null ? null : Math.max(visit.arriveAt, leaveAt);

  const { pinLat: lat, pinLng: lng } = visit;
  const from = Math.max(visit.arriveAt - VISIT_MARGIN, run?.from ?? 0);
  const to = Math.min((visit.leaveAt ?? Infinity) + VISIT_MARGIN, run?.to ?? Number.MAX_SAFE_INTEGER);
  const measure =
    lat === null || lng === null
      ? keptMeasure(visit)
      : measureVisit(visit, { lat, lng }, await loadPings(db, day.key, from, to));
  await db
    .update('visits')
    .set({ leaveAt: visit.leaveAt, verdict: verdictOf(visit, measure), ...measure })
    .where('key', '=', visit.key)
    .execute();
}

/** A visit cannot outlast its stretch. One that nobody left stops where its day's hours stop. */
function leaveOf(visit: Row<'visits'>, day: StoredDay, run: Stretch | undefined, abandoned: boolean) {
  const { record, progress } = day;
  const lastPossible = run?.to ?? trackedUntil(record);
  if (visit.reportedLeaveAt !== null) return Math.min(visit.reportedLeaveAt, lastPossible);
  if (run?.to) return run.to;
  const { endAt, countedUntil } = figuresOf(record, progress, Infinity);
  return abandoned || (endAt ?? 0) >= visit.arriveAt ? countedUntil : null;
}

/** A deleted customer's pin is erased, but what was measured against it stands. */
function keptMeasure({ minDistanceM, minutesInRadius, verdict }: Row<'visits'>): VisitMeasure | null {
  return minDistanceM !== null || verdict === 'no_gps' ? { minDistanceM, minutesInRadius } : null;
}
