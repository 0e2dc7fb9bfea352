import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SetupError } from '../../src/config';
import { MIGRATIONS } from '../../src/db/migrate';
import { postgresDialect } from '../../src/db/postgres';
import { sqliteFileIn } from '../../src/db/sqlite';
import { VERSION } from '../../src/version';
import { callerOf, emptyDatabase, onPostgres, openServer, setNow } from '../support';
import { scratchFolder } from '../support/folders';

const RELEASES = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));
const read = (release, file) => readFileSync(join(import.meta.dirname, release, file), 'utf8');

async function open(settings) {
  const app = await openServer(settings);
  onTestFinished(() => app.close());
  return app;
}

/** PostgreSQL's tables are made by the migrations that the release had. */
async function fillPostgres(url, lastMigration, rows) {
  const db = new Kysely({ dialect: postgresDialect(url) });
  await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo(lastMigration);
  await sql.raw(rows).execute(db);
  await sql`select setval(oid, 1000) from pg_class where relkind = 'S'`.execute(db);
  await db.destroy();
}

async function openRelease(release) {
  const { now, lastMigration, calls } = JSON.parse(read(release, 'answers.json'));
  const settings = await emptyDatabase(scratchFolder());
  const rows = read(release, 'rows.sql');
  if (onPostgres()) await fillPostgres(settings.DATABASE_URL, lastMigration, rows);
  else new Sqlite(sqliteFileIn(settings.DATA_DIR)).exec(read(release, 'sqlite-tables.sql') + rows).close();
  setNow(now);
  onTestFinished(() => vi.useRealTimers());
  return { app: await open(settings), calls };
}

test('this release has been recorded with record.ts', () => {
  expect(RELEASES).toContain(VERSION);
});

test.each(RELEASES)('a database of %s gives the same answers, and work goes on in it', async (release) => {
  const { app, calls } = await openRelease(release);
  for (const { token, method, url, body, headers, answer } of calls) {
    // A later release may add fields.
    expect(await callerOf(app, token).send(method, url, body, headers), url).toMatchObject(answer);
  }
});

test.skipIf(onPostgres()).each(RELEASES)(
  'a database of %s ends up with the tables of a new one',
  async (release) => {
    const tablesOf = async ({ db }) =>
      (await sql`select name, sql from sqlite_master order by name`.execute(db)).rows;
    const { app } = await openRelease(release);
    expect(await tablesOf(app)).toEqual(await tablesOf(await open({ DATA_DIR: ':memory:' })));
  },
);

test('a database of a newer release is refused', async () => {
  const settings = await emptyDatabase(scratchFolder());
  const { db } = await open(settings);
  await db
    .insertInto('kysely_migration')
    .values({ name: '9999-later', timestamp: '2999-01-01T00:00:00Z' })
    .execute();
  const refusal = new SetupError(
    'The database was made by a newer release. Upgrade this program to open it.',
  );
  await expect(open(settings)).rejects.toEqual(refusal);
});
