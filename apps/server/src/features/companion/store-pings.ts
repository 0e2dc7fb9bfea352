import { firstOf, isTracked } from '@field-team-tracker/core/attendance';
import { LIMITS, type PingReceipt } from '@field-team-tracker/core/contract';
import { batched } from '../../db/batched';
import { CompanyDb } from '../../db/company-db';
import { lockRows } from '../../db/dialect';
import type { Database, Row } from '../../db/schema';
import { inTransaction } from '../../db/transaction';
import { markNewestPing } from '../day/distance-marks';
import { saveRecord } from '../day/rework-day';
import { loadDaysBefore, progressRow, type StoredDay } from '../day/stored-days';
import { judgeVisits } from '../visits/judge-visits';
import { addPings } from './add-pings';
import { insertPings, loadLatestDays, saveProgress } from './ping-queries';
import type { ArrivedPing, ReadPings } from './read-pings';

export interface PingRequest extends ReadPings {
  companyKey: number;
  employeeKey: number;
}

/** Answers each request once its pings are on disk. Requests that arrive together share one commit. */
export const pingStore = (database: Database) =>
  batched((requests: PingRequest[]) => inTransaction(database, (db) => storePings(db, requests)), {
    weigh: ({ pings }) => 4 + pings.length,
    batchWeight: LIMITS.pingsPerRequest,
    queueWeight: 200 * LIMITS.pingsPerRequest,
    // Requests whose device is still being looked up are a turn behind, and would cost a sync of their own.
    patience: 3,
  });

async function storePings(db: Database, requests: PingRequest[]): Promise<PingReceipt[]> {
  const employeeKeys = requests.map(({ employeeKey }) => employeeKey);
  await lockRows(db, 'employees', employeeKeys);
  const { receipts, arrivals } = await sortIntoDays(db, requests, await loadLatestDays(db, employeeKeys));

  const now = Date.now();
  const pings: Row<'pings'>[] = [];
  const progress: Row<'dayProgress'>[] = [];
  const toJudge: [CompanyDb, StoredDay, number][] = [];
  for (const { scope, day, arrived } of arrivals) {
    const { fresh, changedFrom } = await addPings(scope, day, arrived);
    if (fresh.length === 0) continue;
    const { companyKey } = scope;
    for (const ping of fresh) {
      const isLast = ping === fresh.at(-1);
      const delayMs = isLast ? now - ping.packed.t : null;
      const dayDistanceM = isLast ? day.progress.distanceM : null;
      pings.push({ workDayKey: day.key, companyKey, delayMs, dayDistanceM, ...ping.packed });
    }
    if (fresh.at(-1)?.packed.t !== day.progress.lastPingAt) {
      // Late pings change the day's past, as a correction does.
      await saveRecord(scope, day, day.record, now);
      await markNewestPing(scope, day, now);
    }
    progress.push({ companyKey, ...progressRow(day.key, day.progress, now) });
    if (changedFrom <= (day.visitsUntil ?? -1)) toJudge.push([scope, day, changedFrom]);
  }
  await insertPings(db, pings);
  await saveProgress(db, progress);
  for (const [scope, day, from] of toJudge) await judgeVisits(scope, day, { from });

  for (const { refused } of receipts) refused.sort((a, b) => a.index - b.index);
  return receipts;
}

/** Gives each ping to the day whose stretch holds it, and refuses the rest. */
async function sortIntoDays(db: Database, requests: PingRequest[], latestDays: Map<number, StoredDay>) {
  const arrivals = new Map<number, { scope: CompanyDb; day: StoredDay; arrived: ArrivedPing[] }>();
  const receipts: PingReceipt[] = [];
  for (const { companyKey, employeeKey, pings, refused } of requests) {
    const receipt: PingReceipt = { accepted: 0, duplicates: 0, refused: [...refused] };
    receipts.push(receipt);
    const scope = new CompanyDb(db, companyKey);
    let day = latestDays.get(employeeKey);
    // Newest first, so that each earlier day is looked up once.
    for (const ping of pings.toSorted((a, b) => b.packed.t - a.packed.t)) {
      const { t } = ping.packed;
      if (day && t < firstOf(day.record.stretches).from) [day] = await loadDaysBefore(scope, employeeKey, t);
      if (!day || !isTracked(day.record, t)) {
        receipt.refused.push({ index: ping.index, reason: 'This time is outside a started work day.' });
        continue;
      }
      const arrival = arrivals.get(day.key) ?? { scope, day, arrived: [] };
      arrivals.set(day.key, arrival);
      arrival.arrived.push({ index: ping.index, receipt, packed: ping.packed, batteryPct: ping.batteryPct });
    }
  }
  return { receipts, arrivals: arrivals.values() };
}
