import { execFileSync, spawnSync } from 'node:child_process';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { onPostgres, openServer, useServer } from '../support';
import { scratchFolder } from '../support/folders';
import { startPostgres } from '../support/postgres';
import { clientOf, useProgram } from './processes';
import { newWorkload } from './workload';

const launch = useProgram();
const server = useServer({}, { logStream: { write() {} } });
const canLimitFiles = spawnSync('prlimit', ['--version']).status === 0;

function expectUnavailable(answers) {
  for (const { status, headers, body } of answers) {
    expect([status, body?.code, headers?.['retry-after']]).toEqual([503, 'unavailable', '5']);
  }
}

async function expectRecovery(workload) {
  expect(new Set((await workload.writeOnce()).map(({ status }) => status))).toEqual(new Set([200]));
  await workload.expectNothingLost();
}

test.runIf(onPostgres())(
  'while PostgreSQL is down the answer is 503, and the same process recovers',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const client = clientOf(await launch({ DATABASE_URL: postgres.url }));
    const owner = await client.newCompany();
    const workload = await newWorkload(owner);

    expectUnavailable(await workload.writeThrough(20, postgres.stop));
    expectUnavailable([await owner.send('GET', '/live'), await owner.send('GET', '/health')]);
    postgres.start();
    await expectRecovery(workload);

    // Holds the writers inside their transactions, the pings already inserted, until the database stops.
    const blocker = new pg.Client(postgres.url).on('error', () => {});
    await blocker.connect();
    await blocker.query('begin; lock table "dayProgress", customers in share mode');
    const writing = workload.writeOnce();
    const waiting = 'select distinct relation from pg_locks where not granted and relation is not null';
    await expect.poll(async () => (await blocker.query(waiting)).rowCount, { timeout: 60_000 }).toBe(2);
    postgres.stop();
    expectUnavailable(await writing);
    postgres.start();
    await expectRecovery(workload);
  },
  180_000,
);

// A kill leaves the system's cache to be written, so only a power cut would show this.
test.skipIf(onPostgres())('SQLite syncs every commit', async () => {
  const app = await openServer({ DATA_DIR: scratchFolder() });
  onTestFinished(() => app.close());
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(app.db)).rows).toEqual([{ synchronous: FULL }]);
});

test.skipIf(onPostgres())('a full database gives 503, can still be read, and recovers', async () => {
  const owner = await server.newCompany();
  const workload = await newWorkload(owner);
  await workload.writeOnce();

  // SQLite raises a limit below the current size to that size.
  await sql`pragma max_page_count = 1`.execute(server.app.db);
  expectUnavailable(await workload.writeThrough());
  await workload.expectNothingLost();
  await sql`pragma max_page_count = 1000000`.execute(server.app.db);
  await expectRecovery(workload);
});

test.runIf(canLimitFiles && !onPostgres())('a disk that refuses writes gives 503, and recovers', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const running = await launch(settings);
  const client = clientOf(running);
  const workload = await newWorkload(await client.newCompany());
  await workload.writeOnce();
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${running.pid}`, `--fsize=${bytes}:`]);

  expectUnavailable(await workload.writeThrough(10, () => limitFiles(4096)));
  limitFiles('unlimited');
  await expectRecovery(workload);

  await running.stop('SIGKILL');
  client.url = (await launch(settings)).url;
  await workload.expectNothingLost();
});
