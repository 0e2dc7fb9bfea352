import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support';
import { allRoutes, apiRoutes, sendRequest, validRequest, withField } from '../support/requests';
import { rowReader } from '../support/tables';
import { tourApi } from '../support/tour';
import { newWorld } from '../support/world';

const server = useServer();
const ADMITTED = { member: ['manager', 'owner'], owner: ['owner'], device: ['device'] };

let theirs, readRows;
beforeAll(async () => {
  theirs = await newWorld(server, 'Confidential');
  readRows = await rowReader(server.app.db);
});

function expectNothingOfTheirs({ text }, label) {
  const marks = [theirs.word, theirs.email, theirs.companyId, ...Object.values(theirs.ids)];
  const leaked = marks.filter((mark) => text.includes(mark));
  expect.soft(leaked, label).toEqual([]);
}

test('only these routes are public, and these are for owners', () => {
  const named = (wanted) =>
    allRoutes(server.app)
      .filter(({ access, method }) => access === wanted && method !== 'HEAD')
      .map(({ name }) => name)
      .sort();
  expect(named('public')).toEqual([
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /health',
    'GET /openapi.json',
    'GET /server-info',
    'POST /auth/forgot',
    'POST /auth/join',
    'POST /auth/login',
    'POST /auth/register-company',
    'POST /auth/reset',
    'POST /companion/pair',
  ]);
  expect(named('owner')).toEqual([
    'DELETE /company',
    'DELETE /members/:id',
    'PATCH /members/:id',
    'POST /members/invites',
  ]);
  expect(named('device').filter((name) => !name.includes(' /companion/'))).toEqual([]);
});

test('every route refuses the callers that it is not for, and changes nothing', async () => {
  const ours = await newWorld(server);
  const before = await readRows();
  for (const route of allRoutes(server.app).filter(({ access }) => access !== 'public')) {
    for (const [who, caller] of Object.entries(ours.callers)) {
      if (ADMITTED[route.access].includes(who)) continue;
      const { status } = await sendRequest(caller, route, validRequest(route, ours));
      const wrongRole = who === 'manager' && route.access === 'owner';
      expect.soft(status, `${route.name} as ${who}`).toBe(wrongRole ? 403 : 401);
    }
  }
  expect(await readRows()).toEqual(before);
});

test("another company's id is refused in every path, filter and body, and changes nothing", async () => {
  const ours = await newWorld(server);
  const before = await readRows();
  const partsTried = new Set();
  for (const route of apiRoutes(server.app)) {
    const request = validRequest(route, ours);
    for (const field of route.fields.filter(({ kind }) => kind)) {
      const foreign = theirs.ids[field.kind];
      const value = field.name.endsWith('Ids') ? `${ours.ids[field.kind]},${foreign}` : foreign;
      for (const who of ADMITTED[route.access]) {
        const label = `${route.name} as ${who}, with their ${field.name}`;
        const answer = await sendRequest(ours.callers[who], route, withField(request, field, value));
        expect.soft([answer.status, answer.body?.code], label).toEqual([403, 'foreign_record']);
        expectNothingOfTheirs(answer, label);
      }
      partsTried.add(field.part);
    }
  }
  expect(partsTried).toEqual(new Set(['params', 'querystring', 'body']));
  expect(await readRows()).toEqual(before);
});

test('every route serves its own company, and shows and changes nothing of another', async () => {
  const before = await readRows('=', theirs.key);
  for (const answer of (await tourApi(server)).answers) expectNothingOfTheirs(answer, answer.route.name);
  expect(await readRows('=', theirs.key)).toEqual(before);
}, 180_000);
