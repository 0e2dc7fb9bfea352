import { figuresOf, recordAsOf, type DayRecord } from '@field-team-tracker/core/attendance';
import type { WorkDay } from '@field-team-tracker/core/contract';
import { formatHours, toIso, toIsoOrNull } from '@field-team-tracker/core/time';
import { sql, type InferResult } from 'kysely';
import type { CompanyDb } from '../../db/company-db';

export const selectWorkDays = (db: CompanyDb) =>
  db
    .select('workDays')
    .innerJoin('dayProgress', 'dayProgress.workDayKey', 'workDays.key')
    .innerJoin('employees', 'employees.key', 'workDays.employeeKey');

export type WorkDayQuery = ReturnType<typeof selectWorkDays>;

/** The day's distance as it stood at that time, if pings have come since. An unchanged day with no mark had none. */
const distanceAsOf = (asOf: number) => sql<number>`
  case when "updatedAt" <= ${asOf} then "distanceM" else coalesce((
    select "dayDistanceM" from pings
    where pings."workDayKey" = "workDays".key and t + "delayMs" <= ${asOf} order by t desc limit 1
  ), case when "changedAt" <= ${asOf} then 0 else "distanceM" end) end`;

/** What `figuresOfRow` needs. Without `asOf`, the newest distance. */
export const withFigures = (days: WorkDayQuery, asOf?: number) =>
  days.select([
    'record',
    'changedAt',
    'cappedM',
    'cappedAt',
    (asOf === undefined ? sql.ref<number>('distanceM') : distanceAsOf(asOf)).as('distanceM'),
  ]);

/** What `toWorkDay` needs. */
export const withDetails = (days: WorkDayQuery, asOf?: number) =>
  withFigures(days, asOf).select([
    'workDays.key',
    'date',
    'timeZone',
    'employees.id as employeeId',
    'name',
    'sortName',
    'code',
  ]);

export type FiguresRow = InferResult<ReturnType<typeof withFigures>>[number];
export type WorkDayRow = InferResult<ReturnType<typeof withDetails>>[number];

export function figuresOfRow(row: FiguresRow, asOf: number) {
  const record = JSON.parse(row.record) as DayRecord;
  const corrected = record.correctedStart !== undefined || record.correctedEnd !== undefined;
  return {
    corrected,
    figures: figuresOf(row.changedAt > asOf ? recordAsOf(record, asOf) : record, row, asOf),
  };
}

export function toWorkDay(row: WorkDayRow, companyId: string, asOf: number): WorkDay {
  const { corrected, figures } = figuresOfRow(row, asOf);
  return {
    id: `${row.employeeId}_${row.date}`,
    companyId,
    employeeId: row.employeeId,
    employeeName: row.name,
    employeeCode: row.code,
    date: row.date,
    timeZone: row.timeZone,
    startAt: toIso(figures.startAt),
    endAt: toIsoOrNull(figures.endAt),
    countedUntil: toIso(figures.countedUntil),
    distanceM: figures.distanceM,
    minutes: figures.minutes,
    hours: formatHours(figures.minutes),
    activeMinutes: figures.activeMinutes,
    breakMinutes: figures.minutes - figures.activeMinutes,
    open: figures.open,
    notEnded: figures.notEnded,
    lateStart: figures.lateStart,
    veryLong: figures.veryLong,
    corrected,
  };
}

export async function readWorkDay(db: CompanyDb, key: number, now: number): Promise<WorkDay> {
  const row = await withDetails(selectWorkDays(db)).where('workDays.key', '=', key).executeTakeFirstOrThrow();
  return toWorkDay(row, (await db.company()).id, Math.max(now, row.changedAt));
}
