import type { CompanyDb } from '../../db/company-db';
import type { StoredDay } from './stored-days';

// The last ping of each commit is marked with the day's distance then, so that an export can match an earlier screen.

/** For a distance that changed without a newer ping to carry its mark. */
export async function markNewestPing(
  db: CompanyDb,
  { key, progress }: StoredDay,
  now: number,
): Promise<void> {
  const { lastPingAt, distanceM } = progress;
  if (lastPingAt === null) return;
  await db
    .update('pings')
    .set({ delayMs: now - lastPingAt, dayDistanceM: distanceM })
    .where('workDayKey', '=', key)
    .where('t', '=', lastPingAt)
    .execute();
}

/** For marks that were made under other times than the day now has. */
export async function clearMarks(db: CompanyDb, { key }: StoredDay): Promise<void> {
  await db
    .update('pings')
    .set({ delayMs: null, dayDistanceM: null })
    .where('workDayKey', '=', key)
    .where('delayMs', 'is not', null)
    .execute();
}
