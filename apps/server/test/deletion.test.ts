import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@field-team-tracker/core/time';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../src/db/sqlite';
import { findSession } from '../src/features/account/sessions';
import { sweep } from '../src/features/account/sweep';
import { closeCompany, companyEraser } from '../src/features/company/deletion';
import { eraseStep } from '../src/features/company/deletion-steps';
import { MONDAY, PASSWORD, TUESDAY, at, onPostgres, openServer, track, useServer } from './support';
import { useFolder } from './support/folders';
import { keyOfCompany, makeHistory, rowsOfCompany } from './support/history';
import { isSignedIn, newEmail, newMember, signIn } from './support/members';

const folder = useFolder();
const server = useServer({ DATA_DIR: folder });

async function busyCompany(word) {
  const owner = await server.newCompany();
  await owner.patch('/company', { name: `${word} Ltd` });
  const manager = await newMember(server, owner);
  const history = await makeHistory(owner, word, manager);
  const key = await keyOfCompany(server.app.db, owner.id);
  const rows = () => rowsOfCompany(server.app.db, key);
  const tablesHolding = async () => Object.entries(await rows()).filter(([, count]) => count > 0);
  const remove = () => owner.delete('/company', { name: `${word} Ltd` });
  return { owner, manager, key, rows, tablesHolding, remove, ...history };
}

const filesHolding = (text) =>
  readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(text));

test('only an owner who types its name deletes a company', async () => {
  const { owner, manager } = await busyCompany('Café');
  expect((await manager.send('DELETE', '/company', { name: 'Café Ltd' })).status).toBe(403);
  expect((await owner.send('DELETE', '/company', { name: 'Café' })).body.fields).toHaveProperty('name');
  expect((await owner.send('DELETE', '/company', { name: ' cafe ltd' })).status).toBe(204);
});

test('a deleted company leaves no row in any table, and its neighbour keeps all', async () => {
  const [doomed, neighbour] = [await busyCompany('doomed'), await busyCompany('kept')];
  const kept = await neighbour.rows();
  expect(Object.entries(await doomed.rows()).filter(([, count]) => count === 0)).toEqual([]);
  await doomed.remove();
  expect(await doomed.tablesHolding()).toEqual([]);
  expect(await neighbour.rows()).toEqual(kept);
  expect((await signIn(server, doomed.owner.email)).status).toBe(401);
});

/** Pads the file past the size that is rewritten whole, as years of pings would. */
async function growFile() {
  await sql`create table padding as select 0 as companyKey, zeroblob(70000000)`.execute(server.app.db);
  onTestFinished(() => sql`drop table padding`.execute(server.app.db));
}

async function crashAfterLastRow({ owner, key }) {
  const { db } = server.app;
  await closeCompany(await findSession(db, owner.token, Date.now()), 'vanishing Ltd', Date.now());
  while (await eraseStep(db, key));
  await companyEraser(db).resume();
}

test.skipIf(onPostgres()).each([
  ['small', 'at once', ({ remove }) => remove()],
  ['small', 'after a crash', crashAfterLastRow],
  ['large', 'at once', ({ remove }) => remove()],
])('a %s SQLite file and its log keep none of its text, %s', async (size, _, erase) => {
  if (size === 'large') await growFile();
  const [doomed, neighbour] = [await busyCompany('vanishing'), await busyCompany('staying')];
  const companies = [
    { ...doomed, word: 'vanishing ' },
    { ...neighbour, word: 'staying ' },
  ];
  // Rows that grow and shrink are moved between pages, which leaves stale copies of them.
  await server.app.db.transaction().execute(async (db) => {
    for (let row = 0; row < 6000; row += 1) {
      const { key: companyKey, word } = companies[row % 2];
      const name = `${(row * 7919) % 10_007} ${word}`;
      const text = (salt) => ({ address: word.repeat(salt % 23), searchText: word.repeat(salt % 17) });
      await db
        .insertInto('customers')
        .values({ id: `${doomed.key}/${row}`, companyKey, name, sortName: name, tag: 'lead', ...text(row) })
        .execute();
      await db
        .updateTable('customers')
        .set(text(row * 31))
        .where('id', '=', `${doomed.key}/${row - 2 * (row % 499)}`)
        .execute();
    }
  });
  expect(filesHolding('vanishing')).not.toEqual([]);
  const kept = await neighbour.rows();
  await erase(doomed);
  expect(await neighbour.rows()).toEqual(kept);
  for (const text of ['vanishing', doomed.owner.email, doomed.manager.email])
    expect(filesHolding(text)).toEqual([]);
  expect(filesHolding('staying')).not.toEqual([]);
});

test.skipIf(onPostgres())(
  'a backup that is reading puts off emptying the log, and holds nothing up',
  async () => {
    const { remove } = await busyCompany('lingering');
    const backup = new Sqlite(sqliteFileIn(folder));
    backup.exec('begin; select count(*) from customers');
    await remove();
    backup.close();
    await companyEraser(server.app.db).resume();
    expect(filesHolding('lingering')).toEqual([]);
  },
);

test('an erasure goes in bounded steps, and the next start finishes one that was cut short', async () => {
  const { db } = server.app;
  const { owner, manager, employee, key, rows, tablesHolding } = await busyCompany('large');
  await employee.work(track(at('00:00', TUESDAY), 5, 12_000, () => 0));
  await closeCompany(await findSession(db, owner.token, Date.now()), 'large Ltd', Date.now());

  expect([await isSignedIn(owner), await isSignedIn(manager)]).toEqual([false, false]);
  expect((await employee.device.send('GET', '/companion/customers')).status).toBe(401);
  expect((await signIn(server, owner.email)).status).toBe(401);
  const { email } = owner;
  const form = { companyName: 'New', ownerName: 'Owner', email, password: PASSWORD, timeZone: 'UTC' };
  await server.caller().post('/auth/register-company', form);

  while ((await rows()).pings === 12_040) await eraseStep(db, key);
  expect((await rows()).pings).toBe(2040);
  const restarted = await (await openServer(server.settings)).ready();
  onTestFinished(() => restarted.close());
  await expect.poll(tablesHolding, { timeout: 20_000 }).toEqual([]);
  expect((await signIn(server, email)).status).toBe(200);
});

test('writes that race a deletion get no server error and leave no row', async () => {
  const { manager, tablesHolding, remove } = await busyCompany('racing');
  async function keepWriting(send) {
    let answer;
    do answer = await send();
    while (answer.status < 300);
    return answer.status;
  }
  const [, ...statuses] = await Promise.all([
    remove(),
    keepWriting(() => manager.send('POST', '/customers', { name: 'Late' })),
    keepWriting(() => signIn(server, manager.email)),
  ]);
  expect(statuses).toEqual([401, 401]);
  expect(await tablesHolding()).toEqual([]);
});

test.each([
  ['leaves', ({ manager }) => manager.delete('/account', { password: PASSWORD })],
  ['is removed', ({ owner, manager }) => owner.delete(`/members/${manager.member.uid}`)],
])('replies and corrections stay without an author who %s', async (_, act) => {
  const company = await busyCompany('former');
  await act(company);
  expect(await company.owner.all('/notes')).toMatchObject([
    { reply: 'former reply', repliedBy: null, repliedByName: null },
  ]);
  const { corrections } = await company.employee.day(MONDAY);
  expect(corrections).toMatchObject([{ reason: 'former reason', authorName: null }]);
});

test('the sweep takes what has expired and nothing else', async () => {
  const { db } = server.app;
  const { rows } = await busyCompany('swept');
  await signIn(server, newEmail());
  const attempts = () => db.selectFrom('attempts').selectAll().execute();
  const before = await rows();
  await sweep(db, Date.now());
  expect([await rows(), await attempts()]).toEqual([before, expect.arrayContaining([expect.anything()])]);
  await sweep(db, Date.now() + 31 * DAY);
  // A phone's token does not expire.
  expect([await rows(), await attempts()]).toEqual([{ ...before, tokens: 1, alerts: 0, imports: 0 }, []]);
});
