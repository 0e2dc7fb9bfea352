import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, inject, vi } from 'vitest';
import { readConfig } from '../../src/config';
import { createServer } from '../../src/server';
import { callerOf } from './caller';
import { newCompany } from './company';

export const onPostgres = () => Boolean(inject('postgresUrl'));

/** The settings for an empty database of the kind that this run tests. */
export async function emptyDatabase(dataDir = ':memory:') {
  if (!onPostgres()) return { DATA_DIR: dataDir };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(inject('postgresUrl'));
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { DATABASE_URL: `${inject('postgresUrl')}/${name}` };
}

/** Fails on an answer that lacks a field of its schema, or has one more. */
const serializerCompiler =
  ({ schema }) =>
  (answer) => {
    const text = JSON.stringify(answer);
    const declared = JSON.stringify(schema.parse(answer));
    if (declared.length !== text.length) throw new Error(`The answer has undeclared fields: ${text}`);
    return text;
  };

export const openServer = (settings, options) =>
  createServer(readConfig({ LATE_DATA_DAYS: '4000', RATE_LIMIT_SCALE: '1000', ...settings }), {
    serializerCompiler,
    ...options,
  });

/** Sets the server's clock, which then stands still until the test ends. */
export function setNow(instant) {
  vi.setSystemTime(instant);
}

/** The real server on its own database, for the tests of one file. `settings` may be a function that gives them. */
export function useServer(settings = {}, options = {}) {
  const server = {
    caller: (token) => callerOf(server.app, token),
    newCompany: (timeZone) => newCompany(server, timeZone),
    newEmployee: async (timeZone) => (await server.newCompany(timeZone)).hire(),
  };
  beforeAll(async () => {
    server.settings = {
      ...(await emptyDatabase()),
      ...(typeof settings === 'function' ? await settings() : settings),
    };
    server.app = await openServer(server.settings, options);
  });
  afterEach(() => void vi.useRealTimers());
  afterAll(() => server.app?.close());
  return server;
}
