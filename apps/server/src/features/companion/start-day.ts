import {
  dayForStart,
  firstOf,
  hasStart,
  hoursFor,
  lastOf,
  startProgress,
  withStart,
  type DatedRecord,
  type DayRecord,
} from '@field-team-tracker/core/attendance';
import { LIMITS, type Company, type WorkDay } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { toFlag } from '../../db/schema';
import { notPaired, refused } from '../../http/errors';
import { readWorkDay } from '../attendance/work-days';
import { keepApart, reworkDay } from '../day/rework-day';
import {
  IS_LATEST,
  loadDay,
  loadDayAfter,
  loadDaysBefore,
  progressRow,
  recordColumns,
  type StoredDay,
} from '../day/stored-days';
import type { DeviceCaller } from './devices';

/** The start's own time is kept as the time of the employee's consent. */
export const startDay = (
  { db: scope, employeeKey }: DeviceCaller,
  at: number,
  now: number,
): Promise<WorkDay> =>
  scope.transaction(async (db) => {
    await db.lock('employees', employeeKey);
    const employee = await db
      .select('employees')
      .select('id')
      .where('key', '=', employeeKey)
      .where('active', '=', 1)
      .executeTakeFirstOrThrow(notPaired);
    const [previous] = await loadDaysBefore(db, employeeKey, at);
    if (previous && hasStart(previous.record, at)) return readWorkDay(db, previous.key, now);

    const company = await db.company();
    const next = await loadDayAfter(db, employeeKey, at);
    const home = dayForStart(at, company.timeZone, { previous, next });
    const cutShortAt = next && next !== home ? firstOf(next.record.stretches).from : undefined;
    const day =
      'record' in home
        ? await continueDay(
            db,
            home as StoredDay,
            continued(home, company, at, home === next, cutShortAt),
            now,
          )
        : await insertDay(
            db,
            { ...home, record: opened(home, company, at, cutShortAt) },
            employeeKey,
            employee.id,
            now,
          );
    if (previous && previous !== home) {
      await handOver(db, previous, day, at, now);
      await keepApart(db, previous, day, now);
    }
    if (next && next !== home) await keepApart(db, day, next, now);
    return readWorkDay(db, day.key, now);
  });

function opened(
  { timeZone }: { timeZone: string },
  company: Company,
  at: number,
  cutShortAt?: number,
): DayRecord {
  return { stretches: [{ from: at, to: null }], ...hoursFor({ ...company, timeZone }, at), cutShortAt };
}

function continued(
  day: DatedRecord,
  company: Company,
  at: number,
  isFirst: boolean,
  cutShortAt?: number,
): DayRecord {
  if (day.record.stretches.length >= LIMITS.startsPerDay) {
    throw refused('limit', `A day can be started at most ${LIMITS.startsPerDay} times.`);
  }
  const record = withStart(day.record, at);
  if (isFirst) return { ...record, ...hoursFor({ ...company, timeZone: day.timeZone }, at) };
  // Someone who was deactivated and has come back is working again.
  return lastOf(record.stretches).from === at ? { ...record, cutShortAt } : record;
}

async function continueDay(
  db: CompanyDb,
  day: StoredDay,
  record: DayRecord,
  now: number,
): Promise<StoredDay> {
  await reworkDay(db, day, record, now);
  return day;
}

async function insertDay(
  db: CompanyDb,
  day: DatedRecord,
  employeeKey: number,
  employeeId: string,
  now: number,
) {
  const latest = day.record.cutShortAt === undefined;
  if (latest) {
    await db
      .update('workDays')
      .set({ latest: 0 })
      .where('employeeKey', '=', employeeKey)
      .where(IS_LATEST)
      .execute();
  }
  const progress = startProgress();
  const { key } = await db
    .insert('workDays', {
      id: `${employeeId}_${day.date}`,
      employeeKey,
      date: day.date,
      timeZone: day.timeZone,
      latest: toFlag(latest),
      createdAt: now,
      ...recordColumns({ ...day, progress }, now),
    })
    .returning('key')
    .executeTakeFirstOrThrow();
  await db.insert('dayProgress', progressRow(key, progress, now)).execute();
  return loadDay(db, key);
}

/** An unended day stops at the next one's start. What it has taken in since then is the new day's. */
async function handOver(
  db: CompanyDb,
  previous: StoredDay,
  day: StoredDay,
  at: number,
  now: number,
): Promise<void> {
  if (lastOf(previous.record.stretches).to !== null) return;
  await db
    .update('pings')
    .set({ workDayKey: day.key, delayMs: null, dayDistanceM: null })
    .where('workDayKey', '=', previous.key)
    .where('t', '>=', at)
    .execute();
  await db
    .update('visits')
    .set({ workDayKey: day.key, date: day.date })
    .where('workDayKey', '=', previous.key)
    .where('arriveAt', '>=', at)
    .execute();
  const cutShortAt = Math.min(at, previous.record.cutShortAt ?? at);
  await reworkDay(db, previous, { ...previous.record, cutShortAt }, now);
  await reworkDay(db, day, day.record, now);
}
