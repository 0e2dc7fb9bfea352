import {
  figuresOf,
  firstOf,
  type DatedRecord,
  type DayProgress,
  type DayRecord,
} from '@field-team-tracker/core/attendance';
import { sql, type InferResult, type SqlBool } from 'kysely';
import type { CompanyDb } from '../../db/company-db';
import { toFlag, type Row } from '../../db/schema';

/** A work day, loaded to be read whole or changed. To change it, lock its employee first. */
export interface StoredDay extends DatedRecord {
  key: number;
  employeeKey: number;
  visitsUntil: number | null;
  progress: DayProgress;
}

/** Spelled out, since a partial index cannot serve a parameter. */
export const IS_LATEST = sql<SqlBool>`latest = 1`;

export const STORED_DAY_COLUMNS = [
  'key',
  'employeeKey',
  'date',
  'timeZone',
  'record',
  'visitsUntil',
] as const;

const selectDays = (db: CompanyDb) =>
  db
    .select('workDays')
    .innerJoin('dayProgress', 'dayProgress.workDayKey', 'workDays.key')
    .select(STORED_DAY_COLUMNS)
    .selectAll('dayProgress');

type DayQuery = ReturnType<typeof selectDays>;

export const toStoredDay = (row: InferResult<DayQuery>[number]): StoredDay => ({
  key: row.key,
  employeeKey: row.employeeKey,
  date: row.date,
  timeZone: row.timeZone,
  record: JSON.parse(row.record) as DayRecord,
  visitsUntil: row.visitsUntil,
  progress: {
    pingCount: row.pingCount,
    lastPingAt: row.lastPingAt,
    distanceM: row.distanceM,
    cappedM: row.cappedM,
    cappedAt: row.cappedAt,
    seenAt: row.seenAt,
    lat: row.lat,
    lng: row.lng,
    speedMps: row.speedMps,
    movedAt: row.movedAt,
    batteryPct: row.batteryPct,
    mocked: row.mocked === 1,
    checkpoint: JSON.parse(row.checkpoint ?? 'null') as DayProgress['checkpoint'],
  },
});

export const loadDays = async (db: CompanyDb, narrow: (days: DayQuery) => DayQuery) =>
  (await narrow(selectDays(db)).execute()).map(toStoredDay);

export async function loadDay(db: CompanyDb, key: number): Promise<StoredDay> {
  return toStoredDay(await selectDays(db).where('workDays.key', '=', key).executeTakeFirstOrThrow());
}

/** The employee's last days to have started by this time, newest first. */
export const loadDaysBefore = (db: CompanyDb, employeeKey: number, at: number, count = 1) =>
  loadDays(db, (days) =>
    days
      .where('employeeKey', '=', employeeKey)
      .where('firstStartAt', '<=', at)
      .orderBy('firstStartAt', 'desc')
      .limit(count),
  );

export const loadDayAfter = async (db: CompanyDb, employeeKey: number, at: number) =>
  (
    await loadDays(db, (days) =>
      days
        .where('employeeKey', '=', employeeKey)
        .where('firstStartAt', '>', at)
        .orderBy('firstStartAt')
        .limit(1),
    )
  )[0];

export const progressRow = (workDayKey: number, progress: DayProgress, updatedAt: number) =>
  ({
    workDayKey,
    ...progress,
    mocked: toFlag(progress.mocked),
    checkpoint: progress.checkpoint && JSON.stringify(progress.checkpoint),
    updatedAt,
  }) satisfies Omit<Row<'dayProgress'>, 'companyKey'>;

export function recordColumns({ record, progress }: Pick<StoredDay, 'record' | 'progress'>, now: number) {
  const { endAt, minutes, activeMinutes } = figuresOf(record, progress, now);
  return {
    record: JSON.stringify(record),
    firstStartAt: firstOf(record.stretches).from,
    minutes: endAt === null ? null : minutes,
    activeMinutes: endAt === null ? null : activeMinutes,
    changedAt: now,
  };
}
