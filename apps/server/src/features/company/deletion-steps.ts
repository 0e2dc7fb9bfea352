import { sql } from 'kysely';
import { CompanyDb } from '../../db/company-db';
import type { CompanyTable, Database } from '../../db/schema';
import { inTransaction } from '../../db/transaction';

// Each is a few milliseconds of work.
const ROWS = 250;
const DAYS = 25;
const PINGS = 10_000;

/** Erases a bounded part of one table, and tells whether there was any. */
type Eraser = (db: CompanyDb) => Promise<boolean>;

/** `columns` tell the company's rows apart. */
const rowsOf =
  (table: CompanyTable, ...columns: string[]): Eraser =>
  async (db) => {
    const identity = sql.join(columns.map((column) => sql.ref(column)));
    const some = sql`select ${identity} from ${sql.table(table)} where "companyKey" = ${db.companyKey} limit ${ROWS}`;
    const erased = db.delete(table).where(sql<boolean>`(${identity}) in (${some})`);
    return (await erased.executeTakeFirstOrThrow()).numDeletedRows > 0;
  };

/** Pings are indexed by day alone. A day takes its progress, and the last of its pings, with it. */
const daysAndPings: Eraser = async (db) => {
  const days = await db.select('workDays').select('key').orderBy('key').limit(DAYS).execute();
  const keys = days.map(({ key }) => key);
  const cut = await db
    .select('pings')
    .select(['workDayKey', 't'])
    .where(db.isAnyOf('workDayKey', keys))
    .orderBy('workDayKey')
    .orderBy('t')
    .offset(PINGS)
    .limit(1)
    .executeTakeFirst();
  if (cut) await db.delete('pings').where('workDayKey', '=', cut.workDayKey).where('t', '<', cut.t).execute();
  const whole = keys.filter((key) => !cut || key < cut.workDayKey);
  await db.delete('workDays').where(db.isAnyOf('key', whole)).execute();
  return keys.length > 0;
};

/** Rows go before those that they refer to. */
const ERASERS = Object.values({
  tokens: rowsOf('tokens', 'hash'),
  alerts: rowsOf('alerts', 'memberKey', 'subject'),
  imports: rowsOf('imports', 'kind', 'importId'),
  notes: rowsOf('notes', 'key'),
  visits: rowsOf('visits', 'key'),
  corrections: rowsOf('corrections', 'key'),
  customers: rowsOf('customers', 'key'),
  workDays: daysAndPings,
  employees: rowsOf('employees', 'key'),
  members: rowsOf('members', 'key'),
} satisfies Record<Exclude<CompanyTable, 'pings' | 'dayProgress'>, Eraser>);

/**
 * Erases a few of a company's records, and tells whether there were any. Each step starts from the first table,
 * since a request that was already under way may have added a row.
 */
export const eraseStep = (database: Database, companyKey: number) =>
  inTransaction(database, async (unscoped) => {
    const db = new CompanyDb(unscoped, companyKey);
    await db.lockCompany();
    for (const erase of ERASERS) if (await erase(db)) return true;
    return false;
  });

export const dropCompany = (database: Database, companyKey: number) =>
  inTransaction(database, async (db) => {
    while (await eraseStep(db, companyKey));
    await db.deleteFrom('companies').where('key', '=', companyKey).execute();
  });
