import type { OnConflictBuilder } from 'kysely';
import { insertMany, isAnyOf } from '../../db/dialect';
import type { Database, Row, Tables } from '../../db/schema';
import { IS_LATEST, STORED_DAY_COLUMNS, toStoredDay } from '../day/stored-days';

// One commit serves the devices of many companies, so these take the unscoped database.

export async function loadLatestDays(db: Database, employeeKeys: number[]) {
  const rows = await db
    .selectFrom('workDays')
    .innerJoin('dayProgress', 'dayProgress.workDayKey', 'workDays.key')
    .select(STORED_DAY_COLUMNS)
    .selectAll('dayProgress')
    .where(isAnyOf(db, 'employeeKey', employeeKeys))
    .where(IS_LATEST)
    .execute();
  return new Map(rows.map((row) => [row.employeeKey, toStoredDay(row)]));
}

export const insertPings = (db: Database, rows: Row<'pings'>[]) =>
  insertMany(db, rows, (some) => db.insertInto('pings').values(some));

export function saveProgress(db: Database, rows: Row<'dayProgress'>[]) {
  const columns = Object.keys(rows[0] ?? {}).filter(
    (name) => !name.endsWith('Key'),
  ) as (keyof Row<'dayProgress'>)[];
  const overwrite = (conflict: OnConflictBuilder<Tables, 'dayProgress'>) =>
    conflict
      .column('workDayKey')
      .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)])));
  return insertMany(db, rows, (some) => db.insertInto('dayProgress').values(some).onConflict(overwrite));
}
