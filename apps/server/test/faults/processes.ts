import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../../scripts/lib/build.js';
import { inRoot } from '../../../../scripts/lib/run.js';
import { spawnServer } from '../../../../scripts/lib/start-server.js';
import { callerOf } from '../support';
import { newCompany } from '../support/company';

/** Gives `launch`, which starts the real program. A bundle starts several times faster than the source. */
export function useProgram() {
  const bundle = inRoot('node_modules/.cache', `server-${randomUUID()}.mjs`);
  beforeAll(() => bundleServer(bundle));
  afterAll(() => rmSync(bundle, { force: true }));

  return async function launch(settings, wrapper = []) {
    const command = [...wrapper, process.execPath, bundle, 'serve'];
    const { listening, pid, stop } = spawnServer(command, { LATE_DATA_DAYS: '4000', ...settings });
    onTestFinished(() => stop('SIGKILL'));
    return { url: await listening, pid, stop };
  };
}

/** The usual test callers, over HTTP. Setting `url` sends those already made to another process. */
export function clientOf({ url }) {
  async function inject({ method, url: path, payload, headers }) {
    const isJson = typeof payload === 'object';
    const answer = await fetch(client.url + path, {
      method,
      body: isJson ? JSON.stringify(payload) : payload,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    });
    const body = await answer.text();
    const json = () => JSON.parse(body);
    return { statusCode: answer.status, headers: Object.fromEntries(answer.headers), body, json };
  }
  const client = {
    url,
    caller: (token) => callerOf({ inject }, token),
    newCompany: () => newCompany(client),
  };
  return client;
}
