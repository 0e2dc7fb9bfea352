import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../../src/db/sqlite';
import { clientOf, useProgram } from '../faults/processes';
import { onPostgres } from '../support';
import { scratchFolder } from '../support/folders';

describe.skipIf(onPostgres())('the whole program, with default settings', () => {
  const launch = useProgram();

  async function connectionsWith(settings) {
    const ATTEMPTS = join(scratchFolder(), 'attempts');
    writeFileSync(ATTEMPTS, '');
    const NODE_OPTIONS = `--import=${new URL('block-network.js', import.meta.url)}`;
    const server = await launch({ DATA_DIR: scratchFolder(), NODE_OPTIONS, ATTEMPTS, ...settings });
    const owner = await clientOf(server).newCompany();
    await owner.post('/geocode', { address: server.url });
    await owner.put('/account/push-token', { pushToken: server.url });
    await owner.post('/alerts/collect');
    expect(await server.stop()).toBe(0);
    return readFileSync(ATTEMPTS, 'utf8');
  }

  test('opens no connection as it loads, starts or stops, nor to a URL that a user gave', async () => {
    expect(await connectionsWith({})).toBe('');
    const standIn = await launch({ DATA_DIR: ':memory:' });
    expect(await connectionsWith({ GEOCODER_URL: standIn.url })).toContain('blocks the network');
  });

  test('makes no account or token of its own', async () => {
    const DATA_DIR = scratchFolder();
    await (await launch({ DATA_DIR })).stop();
    const file = new Sqlite(sqliteFileIn(DATA_DIR));
    onTestFinished(() => file.close());
    expect(file.prepare('select email from members union select hash from tokens').all()).toEqual([]);
  });
});
