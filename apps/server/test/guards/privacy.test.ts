import dgram from 'node:dgram';
import dns from 'node:dns';
import { Socket } from 'node:net';
import { MINUTE } from '@field-team-tracker/core/time';
import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD, callerOf, emptyDatabase, onPostgres, openServer, place } from '../support';
import { newCompany } from '../support/company';
import { apiRoutes, sendRequest, validRequest } from '../support/requests';
import { tableNames } from '../support/tables';
import { tourApi } from '../support/tour';
import { newWorld } from '../support/world';

const WORD = 'Confidential';

async function loggingServer(settings) {
  const log = [];
  const app = await openServer(settings, { logStream: { write: (line) => log.push(line) } });
  onTestFinished(() => app.close());
  const server = { app, log, caller: (token) => callerOf(app, token), newCompany: () => newCompany(server) };
  await app.ready();
  return server;
}

/** Lists every attempt to reach anything but the database, and lets none through. */
function blockNetwork(databaseUrl) {
  const attempts = [];
  const block = (target) => {
    attempts.push(JSON.stringify(target));
    throw new Error('The test blocks the network.');
  };
  const { connect } = Socket.prototype;
  vi.spyOn(Socket.prototype, 'connect').mockImplementation(function (target, ...rest) {
    const isDatabase = databaseUrl?.includes(`@${rest[0]}:${target}/`);
    return isDatabase ? connect.call(this, target, ...rest) : block(target);
  });
  vi.spyOn(dgram.Socket.prototype, 'bind').mockImplementation(block);
  vi.spyOn(dns, 'lookup').mockImplementation(block);
  vi.spyOn(globalThis, 'fetch').mockImplementation(block);
  return attempts;
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

function expectNoSecrets(log, worlds) {
  const secrets = worlds.flatMap(({ tokens, email, callers }) => [
    ...Object.values(tokens),
    callers.manager.token,
    email,
  ]);
  // The tour's only place, as it is sent and as it is stored.
  const coordinates = [`"lat"`, `${place(0).lat * 1e7}`, `${place(0).lng * 1e7}`];
  const text = log.join('');
  expect([WORD, PASSWORD, ...secrets, ...coordinates].filter((secret) => text.includes(secret))).toEqual([]);
}

test('with default settings, a tour of the API opens no connection and logs no secret', async () => {
  const settings = await emptyDatabase();
  const attempts = blockNetwork(settings.DATABASE_URL);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await loggingServer(settings);

  const { worlds } = await tourApi(server, WORD);
  // Closing waits for the chores and for mail.
  vi.advanceTimersByTime(MINUTE);
  await server.app.close();

  expect(attempts).toEqual([]);
  expectNoSecrets(server.log, worlds);
}, 180_000);

/** PostgreSQL's error quotes the row that it refused. */
async function refuseWrites(db) {
  for (const name of await tableNames(db)) {
    const statements = onPostgres()
      ? [`alter table "${name}" add check (false) not valid`]
      : ['insert', 'update'].map(
          (kind) =>
            `create trigger "${kind} ${name}" before ${kind} on "${name}" begin select raise(abort, 'No'); end`,
        );
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
}

test('a request that is unreadable, or that fails inside, logs and answers no secret', async () => {
  const server = await loggingServer(await emptyDatabase());
  const world = await newWorld(server, WORD);
  await refuseWrites(server.app.db);

  const failures = [];
  for (const route of apiRoutes(server.app)) {
    if (route.method === 'DELETE' || route.url === '/auth/logout') continue;
    const caller = world.callers[route.usualCaller];
    const request = validRequest(route, world);
    const cutShort = JSON.stringify(request.body ?? {}).slice(0, -1);
    await sendRequest(caller, route, {
      ...request,
      body: cutShort,
      headers: { 'content-type': 'application/json' },
    });
    const { status, text } = await sendRequest(caller, route, request);
    if (status >= 500) failures.push(text);
  }
  await server.caller().send('GET', `/app/reset-password?token=${world.tokens.reset}`);

  expect(failures.length).toBeGreaterThan(10);
  expect(server.log.length).toBeGreaterThanOrEqual(failures.length);
  expectNoSecrets([...server.log, ...failures], [world]);
});
