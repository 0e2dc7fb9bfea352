import {
  dayForStart,
  firstOf,
  followingShift,
  hasStart,
  hoursFor,
  lastOf,
  startProgress,
  withStart,
  type DatedRecord,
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

interface Start {
  at: number;
  now: number;
  company: Company;
  employee: { key: number; id: string };
  /** The employee's days on either side of this time. */
  previous?: StoredDay;
  next?: StoredDay;
}

/** The start's own time is kept as the time of the employee's consent. */
export const startDay = (device: DeviceCaller, at: number, now: number): Promise<WorkDay> =>
  device.db.transaction(async (db) => {
    await db.lock('employees', device.employeeKey);
    const employee = await db
      .select('employees')
      .select(['key', 'id'])
      .where('key', '=', device.employeeKey)
      .where('active', '=', 1)
      .executeTakeFirstOrThrow(notPaired);
    const [previous] = await loadDaysBefore(db, employee.key, at);
    if (previous && hasStart(previous.record, at)) return readWorkDay(db, previous.key, now);

    const next = await loadDayAfter(db, employee.key, at);
    const start: Start = { at, now, company: await db.company(), employee, previous, next };
    const home = dayForStart(at, start.company, start);
    const day = 'record' in home ? await continueDay(db, home, start) : await insertDay(db, home, start);
    if (previous && previous !== day) {
      await handOver(db, previous, day, start);
      await keepApart(db, previous, day, now);
    }
    if (next && next !== day) await keepApart(db, day, next, now);
    return readWorkDay(db, day.key, now);
  });

const startOf = (day: StoredDay | undefined) => day && firstOf(day.record.stretches).from;

async function continueDay(db: CompanyDb, day: StoredDay, { at, now, company, next }: Start) {
  if (day.record.stretches.length >= LIMITS.startsPerDay) {
    throw refused('limit', `A day can be started at most ${LIMITS.startsPerDay} times.`);
  }
  const record = followingShift(
    { ...company, timeZone: day.timeZone },
    day.record,
    withStart(day.record, at),
  );
  // Someone who was deactivated and has come back is working again.
  if (lastOf(record.stretches).from === at) record.cutShortAt = startOf(next);
  await reworkDay(db, day, record, now);
  return day;
}

async function insertDay(db: CompanyDb, { date, timeZone }: Omit<DatedRecord, 'record'>, start: Start) {
  const { at, now, company, employee, next } = start;
  if (!next) {
    await db
      .update('workDays')
      .set({ latest: 0 })
      .where('employeeKey', '=', employee.key)
      .where(IS_LATEST)
      .execute();
  }
  const hours = hoursFor({ ...company, timeZone }, at);
  const record = { stretches: [{ from: at, to: null }], ...hours, cutShortAt: startOf(next) };
  const progress = startProgress();
  const { key } = await db
    .insert('workDays', {
      id: `${employee.id}_${date}`,
      employeeKey: employee.key,
      date,
      timeZone,
      latest: toFlag(!next),
      createdAt: now,
      ...recordColumns({ record, progress }, now),
    })
    .returning('key')
    .executeTakeFirstOrThrow();
  await db.insert('dayProgress', progressRow(key, progress, now)).execute();
  return loadDay(db, key);
}

/** An unended day stops at the next one's start. What it has taken in since then is the new day's. */
async function handOver(db: CompanyDb, previous: StoredDay, day: StoredDay, { at, now }: Start) {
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
