import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { sqliteFileIn } from '../../src/db/sqlite';
import { emptyDatabase, onPostgres, openServer } from '../support';
import { scratchFolder } from '../support/folders';
import { clientOf, useProgram } from './processes';
import { expectWholeDay, hireWorkers, zigzag } from './workload';

const launch = useProgram();

async function openConnection(url) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  onTestFinished(() => socket.destroy());
  await once(socket, 'connect');
  return socket.on('error', () => {});
}

const isListening = (url) =>
  openConnection(url).then(
    (socket) => Boolean(socket.destroy()),
    () => false,
  );

test('SIGTERM finishes a request under way, and waits for no connection that is kept open', async () => {
  const settings = await emptyDatabase(scratchFolder());
  const server = await launch(settings);
  const client = clientOf(server);
  // A browser opens connections before it needs them, and keeps those that it has used.
  const unused = await openConnection(server.url);
  const [employee] = await hireWorkers(await client.newCompany(), 1);

  const upload = request(`${server.url}/companion/pings`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${employee.device.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  const exited = server.stop('SIGTERM');
  await once(unused.resume(), 'close');
  await expect.poll(() => isListening(server.url), { timeout: 30_000 }).toBe(false);

  const pings = zigzag(0, 100);
  const [answer] = await once(upload.end(JSON.stringify({ pings })), 'response');
  expect(await json(answer)).toMatchObject({ accepted: 100 });
  expect(await exited).toBe(0);

  client.url = (await launch(settings)).url;
  await expectWholeDay(employee, pings);
});

test('processes start together on an empty database, and share the pings of the same employees', async () => {
  const settings = await emptyDatabase(scratchFolder());
  const clients = (await Promise.all([1, 2, 3].map(() => launch(settings)))).map(clientOf);
  const employees = await hireWorkers(await clients[0].newCompany(), 3);

  const work = async (employee) => {
    const send = (client, first) =>
      client.caller(employee.device.token).post('/companion/pings', { pings: zigzag(first, 3) });
    for (let sent = 0; sent < 90; sent += 9) {
      const sending = clients.map((client, index) => send(client, sent + index * 3));
      const receipts = await Promise.all([...sending, send(clients[1], sent)]);
      expect(receipts.map(({ accepted }) => accepted).reduce((all, some) => all + some)).toBe(9);
      // Checked each round, since a late ping in the next would work the day out afresh.
      expect(await expectWholeDay(employee, zigzag(0, sent + 9))).toHaveLength(sent + 9);
    }
  };
  await Promise.all(employees.map(work));
});

test.skipIf(onPostgres())('a server waits for another that is just making the SQLite file', async () => {
  const DATA_DIR = scratchFolder();
  const holdBriefly = `
    const { parentPort, workerData } = require('node:worker_threads');
    const file = require('better-sqlite3')(workerData).exec('begin immediate');
    parentPort.postMessage('held');
    setTimeout(() => file.close(), 300);`;
  await once(new Worker(holdBriefly, { eval: true, workerData: sqliteFileIn(DATA_DIR) }), 'message');
  const app = await openServer({ DATA_DIR });
  onTestFinished(() => app.close());
  expect((await app.inject('/health')).statusCode).toBe(200);
});

test.runIf(onPostgres())('servers that make the tables at the very same moment all open them', async () => {
  const settings = await emptyDatabase();
  for (const db of await Promise.all([1, 2, 3, 4, 5, 6].map(() => openDatabase(settings)))) {
    onTestFinished(() => db.destroy());
    expect(await db.selectFrom('companies').selectAll().execute()).toEqual([]);
  }
});
