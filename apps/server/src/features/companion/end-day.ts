import { figuresOf, firstOf, hasEnd, lastOf, withEnd } from '@field-team-tracker/core/attendance';
import type { WorkDay } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { invalid } from '../../http/errors';
import { readWorkDay } from '../attendance/work-days';
import { reworkDay } from '../day/rework-day';
import { loadDaysBefore, type StoredDay } from '../day/stored-days';
import type { DeviceCaller } from './devices';

const isUnended = ({ record }: StoredDay) => lastOf(record.stretches).to === null;

/** An end that no stretch holds changes nothing, and is not an error, so that a device's queue moves on. */
export const endDay = ({ db: scope, employeeKey }: DeviceCaller, at: number, now: number): Promise<WorkDay> =>
  scope.transaction(async (db) => {
    await db.lock('employees', employeeKey);
    // One day can end at the very instant when the next starts.
    const days = await loadDaysBefore(db, employeeKey, at, 2);
    const repeated = days.find(({ record }) => hasEnd(record, at));
    const endsAtNextStart =
      days[0] && days[1] && firstOf(days[0].record.stretches).from === at && isUnended(days[1]);
    const day = repeated ?? days[endsAtNextStart ? 1 : 0];
    if (!day) throw invalid('at', 'No work day had started by this time.');
    if (!repeated) await closeStretch(db, day, at, now);
    return readWorkDay(db, day.key, now);
  });

/** For an employee who is being deactivated. A day that is already "not ended" earns no more hours by it. */
export async function endOpenDay(db: CompanyDb, employeeKey: number, now: number): Promise<void> {
  const [day] = await loadDaysBefore(db, employeeKey, Number.MAX_SAFE_INTEGER);
  if (!day || !isUnended(day)) return;
  const { record, progress } = day;
  const { open, notEnded } = figuresOf(record, progress, now);
  // The phone's clock may be ahead, and the end must come after everything that it has sent.
  const at = Math.max(now, lastOf(record.stretches).from + 1, progress.lastPingAt ?? 0);
  if (open && !notEnded) await closeStretch(db, day, at, now);
  else await reworkDay(db, day, { cutShortAt: now, ...record }, now);
}

async function closeStretch(db: CompanyDb, day: StoredDay, at: number, now: number): Promise<void> {
  const record = withEnd(day.record, at);
  if (!record) return;
  const nextStart =
    record.stretches.find(({ from, to }) => from >= at && to !== at)?.from ?? Number.MAX_SAFE_INTEGER;
  await db
    .delete('pings')
    .where('workDayKey', '=', day.key)
    .where('t', '>', at)
    .where('t', '<', nextStart)
    .execute();
  await reworkDay(db, day, record, now);
}
