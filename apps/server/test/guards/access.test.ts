import { expect, onTestFinished, test } from 'vitest';
import { FEATURES } from '../../src/features';
import { PASSWORD, openServer, useServer } from '../support';
import { join } from '../support/members';
import { newWorld } from '../support/world';

const server = useServer();

test('a route that does not say who may call it stops the server', async () => {
  FEATURES.push((app) => app.get('/forgotten', () => 'secret'));
  onTestFinished(() => FEATURES.pop());
  await expect(openServer({ DATA_DIR: ':memory:' })).rejects.toThrow('GET /forgotten does not declare');
});

test('each token works for its own purpose only, and is stored only as a hash', async () => {
  const { tokens, key } = await newWorld(server);
  const stored = await server.app.db.selectFrom('tokens').selectAll().where('companyKey', '=', key).execute();
  expect(new Set(stored.map(({ purpose }) => purpose))).toEqual(new Set(Object.keys(tokens)));

  const nobody = server.caller();
  const uses = {
    session: (token) => server.caller(token).send('GET', '/account'),
    device: (token) => server.caller(token).send('GET', '/companion/notes'),
    invite: (code) => join(server, code),
    pairing: (code) => nobody.send('POST', '/companion/pair', { code }),
    reset: (token) => nobody.send('POST', '/auth/reset', { token, newPassword: PASSWORD }),
  };
  for (const [purpose, token] of Object.entries(tokens)) {
    // A typed code is hashed without its dash.
    for (const form of [token, token.replace('-', '')]) {
      expect(JSON.stringify(stored)).not.toContain(form);
      for (const [use, attempt] of Object.entries(uses).filter(([use]) => use !== purpose)) {
        expect.soft([401, 422], `${purpose} as ${use}`).toContain((await attempt(form)).status);
      }
    }
  }
  for (const [use, attempt] of Object.entries(uses)) {
    expect((await attempt(tokens[use])).status, use).toBeLessThan(300);
  }
});
