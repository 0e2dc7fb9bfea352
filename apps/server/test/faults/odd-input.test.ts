import { errorSchema } from '@field-team-tracker/core/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MONDAY, onPostgres, useServer } from '../support';
import { apiRoutes, sendRequest, validRequest } from '../support/requests';
import { rowReader } from '../support/tables';
import { newWorld } from '../support/world';
import { anyFile, spoilersOf } from './odd-input';

const server = useServer();

/** An odd value that was accepted must not break the screens that show it. */
async function expectReadable({ callers: { owner }, ids }, label) {
  const paths = ['/live', '/attention', '/customers', `/employees/${ids.employees}/days/${MONDAY}`];
  for (const path of [...paths, `/reports/attendance.csv?from=${MONDAY}&to=${MONDAY}`]) {
    expect.soft((await owner.send('GET', path)).status, `${path} after ${label}`).toBeLessThan(500);
  }
}

async function tryRoute(route, readRows) {
  let world = await newWorld(server);
  // Later keys too, since a refused sign-up must leave no company behind.
  const snapshot = () => readRows('>=', world.key);
  let before = await snapshot();
  const isReading = route.method === 'GET';

  for (const spoil of spoilersOf(route, validRequest(route, world))) {
    const request = spoil(validRequest(route, world));
    const label = `${route.name} ${JSON.stringify(request).slice(0, 600)}`;
    const { status, body } = await sendRequest(world.callers[route.usualCaller], route, request);
    expect.soft(status, label).toBeLessThan(500);
    if (status >= 400) expect.soft(errorSchema.safeParse(body).error, label).toBeUndefined();
    if (isReading) continue;

    if (status >= 300) expect(await snapshot(), label).toEqual(before);
    else {
      if (route.access !== 'public' && !onPostgres()) await expectReadable(world, label);
      const isUsedUp = route.method === 'DELETE' || /logout|password|join|reset|\/pair$/.test(route.url);
      if (isUsedUp) world = await newWorld(server);
      before = await snapshot();
    }
  }
  expect(await snapshot(), route.name).toEqual(before);
  if (!isReading) await expectReadable(world, route.name);
}

test.each(['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])(
  'no odd %s request gives a 500, and one that is refused changes nothing',
  async (method) => {
    const readRows = await rowReader(server.app.db);
    const routes = apiRoutes(server.app).filter((route) => route.method === method);
    expect(routes).not.toEqual([]);
    for (const route of routes) await tryRoute(route, readRows);
  },
  300_000,
);

test('a path that cannot be decoded is refused in the usual form', async () => {
  const owner = await server.newCompany();
  for (const path of ['/customers/%', '/customers/%ed%a0%80', '/customers/%00', '/app/%ff', '//', '/live/']) {
    const { status, body } = await owner.send('GET', path);
    expect([404, 422], path).toContain(status);
    errorSchema.parse(body);
  }
});

test.each(['customers', 'employees'])('any bytes import as many %s as the answer says', async (kind) => {
  const owner = await server.newCompany();
  let imported = 0;
  const property = fc.asyncProperty(anyFile, async (file) => {
    const { status, body } = await owner.send('POST', `/${kind}/import`, file, {
      'content-type': 'text/csv',
    });
    expect([200, 422]).toContain(status);
    imported += body.imported ?? 0;
    expect(await owner.all(`/${kind}`)).toHaveLength(imported);
  });
  await fc.assert(property, { seed: 1, numRuns: 120, endOnFailure: true });
  expect(imported).toBeGreaterThan(0);
});
