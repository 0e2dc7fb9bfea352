import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { HOUR } from '@field-team-tracker/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../../src/db/sqlite';
import { callerOf, emptyDatabase, onPostgres, openServer, place } from '../support';
import { scratchFolder } from '../support/folders';
import { findPostgres } from '../support/postgres';
import { companyOfOne, run } from './program';

const PATH = [findPostgres(), process.env.PATH].join(delimiter);

async function open(settings) {
  const app = await openServer(settings);
  onTestFinished(() => app.close());
  return app;
}

/** The steps of docs/operations.md. */
async function restore(file) {
  const settings = await emptyDatabase(scratchFolder());
  if (onPostgres()) {
    const flags = ['--no-owner', '--single-transaction', `--dbname=${settings.DATABASE_URL}`];
    execFileSync('pg_restore', [...flags, file], { env: { PATH } });
  } else {
    copyFileSync(file, sqliteFileIn(settings.DATA_DIR));
  }
  return open(settings);
}

test('a backup taken while pings arrive restores with all that came before it', async () => {
  const settings = await emptyDatabase(scratchFolder());
  const url = await (await open(settings)).listen({ host: '127.0.0.1', port: 0 });
  const { office, id } = await companyOfOne(url);
  const phone = await office.pair(id);
  const startAt = Date.now() - 5 * HOUR;
  const { date } = await phone.startDay(startAt);
  let sent = 0;
  const sendOne = () => phone.sendPings([{ t: startAt + sent * 500, ...place(5 * sent++), speedMps: 10 }]);
  while (sent < 50) await sendOne();

  const file = join(scratchFolder(), 'backup');
  let result;
  void run(['backup', file], { ...settings, PATH }).then((ended) => (result = ended));
  while (!result && sent < 30_000) await sendOne();
  await expect.poll(() => result, { timeout: 30_000 }).toMatchObject({ code: 0, stderr: '' });
  expect(statSync(file).mode & 0o077).toBe(0);

  const { pings, workDay } = await callerOf(await restore(file), office.token).get(
    `/employees/${id}/days/${date}`,
  );
  expect(pings.total).toBeGreaterThanOrEqual(50);
  expect(Math.abs(workDay.distanceM - 5 * (pings.total - 1))).toBeLessThan(2);
});

test('an existing file is never overwritten', async () => {
  const file = join(scratchFolder(), 'backup');
  writeFileSync(file, 'precious');
  const { code, stderr } = await run(['backup', file], { ...(await emptyDatabase()), PATH });
  expect([code, stderr]).toEqual([1, `${file} already exists. Give the name of a new file.\n`]);
  expect(readFileSync(file, 'utf8')).toBe('precious');
});

test('a database that is not there is told in one line, and leaves no file', async () => {
  const folder = scratchFolder();
  const { DATABASE_URL } = await emptyDatabase();
  const settings = DATABASE_URL ? { DATABASE_URL: `${DATABASE_URL}_missing` } : { DATA_DIR: folder };
  const { code, stderr } = await run(['backup', join(folder, 'backup')], { ...settings, PATH });
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot back up to .*(no database at|does not exist).*\n$/);
  expect(readdirSync(folder)).toEqual([]);
});
