import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { FROM_SOURCE, startServer } from '../../../../scripts/lib/start-server.js';
import { officeOf } from '../../src/simulator/office';
import { emptyDatabase } from '../support';
import { scratchFolder } from '../support/folders';
import { companyOfOne, run } from './program';

async function serve(settings) {
  const server = await startServer([...FROM_SOURCE, 'serve'], settings);
  onTestFinished(server.stop);
  return server;
}

test('what was saved is there after a restart', async () => {
  const settings = await emptyDatabase(scratchFolder());
  const first = await serve(settings);
  const { office, id } = await companyOfOne(first.url);
  await first.stop();

  const second = await serve(settings);
  expect(await officeOf(second.url, office).call('GET', `/employees/${id}`)).toMatchObject({ code: 'T1' });
});

test("only the server's user can read the database and its log", async () => {
  const DATA_DIR = scratchFolder();
  await serve({ DATA_DIR });
  const modes = readdirSync(DATA_DIR).map((file) => statSync(join(DATA_DIR, file)).mode & 0o777);
  expect(modes).toEqual([0o600, 0o600, 0o600]);
});

test('a port in use is told in one line', async () => {
  const settings = await emptyDatabase();
  const { port } = new URL((await serve(settings)).url);
  expect(await run(['serve'], { ...settings, PORT: port })).toEqual({
    code: 1,
    stdout: '',
    stderr: `Port ${port} is in use. Set PORT to another.\n`,
  });
});

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number from 0 to 65535.\n$/],
  [{ TRUST_PROXY: 'yes' }, /^TRUST_PROXY must be .*\n$/],
  [{ TLS_CERT: 'package.json', TLS_KEY: 'package.json' }, /^Cannot read TLS_CERT or TLS_KEY: .*\n$/],
])('the bad setting %o is told in one line', async (setting, message) => {
  const result = await run(['serve'], { ...(await emptyDatabase()), PORT: '0', ...setting });
  expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
});

test('a folder that cannot be made is told in one line', async () => {
  const file = join(scratchFolder(), 'a-file');
  writeFileSync(file, '');
  const { code, stderr } = await run(['serve'], { DATA_DIR: join(file, 'data'), PORT: '0' });
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot open the database in .*a-file.*\n$/);
});
