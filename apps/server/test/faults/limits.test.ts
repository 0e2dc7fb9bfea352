import { randomUUID } from 'node:crypto';
import { LIMITS } from '@field-team-tracker/core/contract';
import { DAY, MINUTE, toIso } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { at, onPostgres, setNow, useServer } from '../support';
import { apiRoutes, sendRequest, validRequest, withField } from '../support/requests';
import { newWorld } from '../support/world';

// The limits on files, customers and pings are tested with the imports and the pings.

const server = useServer({ LATE_DATA_DAYS: '14' });
const lenientServer = useServer();
const LIMIT_FIELD = { part: 'querystring', name: 'limit' };
const NOW = at('12:00');

function expectRefusal({ status, body }, message, expected = 422) {
  expect([status, body.message]).toEqual([expected, expect.stringContaining(message)]);
}

async function workingEmployee() {
  setNow(NOW);
  const employee = await server.newEmployee();
  await employee.start(at('09:00'));
  return { ...employee, shop: await employee.owner.post('/customers', { name: 'Shop' }) };
}

test("a device's time may be 5 minutes ahead or 14 days old, and no more", async () => {
  const { device, shop, start, end } = await workingEmployee();
  for (const [instant, message] of [
    [NOW + 5 * MINUTE + 1, '5 minutes ahead'],
    [NOW - 14 * DAY - 1, '14 days ago'],
  ]) {
    const time = toIso(instant);
    const visit = (times) => ['PUT', `/companion/visits/${randomUUID()}`, { customerId: shop.id, ...times }];
    for (const call of [
      ['POST', '/companion/day/start', { at: time, consent: true }],
      ['POST', '/companion/day/end', { at: time }],
      visit({ arriveAt: time }),
      visit({ arriveAt: toIso(NOW), leaveAt: time }),
    ]) {
      expectRefusal(await device.send(...call), message);
    }
  }
  expect((await start(NOW - 14 * DAY)).startAt).toBe(toIso(NOW - 14 * DAY));
  expect((await end(NOW + 5 * MINUTE)).endAt).toBe(toIso(NOW + 5 * MINUTE));
});

test.each(['/reports/attendance', '/reports/attendance.csv', '/visits'])(
  '%s spans 366 days',
  async (path) => {
    const owner = await server.newCompany();
    expect((await owner.send('GET', `${path}?from=2026-01-01&to=2027-01-01`)).status).toBe(200);
    expectRefusal(await owner.send('GET', `${path}?from=2026-01-01&to=2027-01-02`), '366 days');
  },
);

test('of several who are added at once, only one takes the last of 5,000 places', async () => {
  const owner = await server.newCompany();
  const rows = Array.from({ length: 4999 }, (_, index) => `Rep,+33123456789,R${index}`);
  await owner.post('/employees/import', `name,phone,code\n${rows.join('\n')}`, {
    'content-type': 'text/csv',
  });
  const add = (code) => owner.send('POST', '/employees', { name: 'Rep', phone: '+33123456789', code });

  const refusals = (await Promise.all(['A', 'B', 'C'].map(add))).filter(({ status }) => status !== 200);
  expect(refusals).toHaveLength(2);
  for (const refusal of refusals) expectRefusal(refusal, '5,000 employees');
});

test.skipIf(onPostgres())('a day takes 100 starts', async () => {
  const { device, start } = await workingEmployee();
  for (let count = 1; count < LIMITS.startsPerDay; count += 1) await start(at('09:00') + count * MINUTE);
  const oneMore = { at: toIso(NOW), consent: true };
  expectRefusal(await device.send('POST', '/companion/day/start', oneMore), '100 times');
});

test.skipIf(onPostgres())('a day takes 500 visits', async () => {
  const { visit, shop } = await workingEmployee();
  for (let count = 0; count < LIMITS.visitsPerDay; count += 1) await visit(shop.id, at('10:00'));
  await expect(visit(shop.id, at('11:00'))).rejects.toThrow(/422 .*500 visits/);
});

test('every list comes in pages of at most 500, but for those that the size of a team bounds', async () => {
  const world = await newWorld(lenientServer);
  const unpaged = [];
  for (const route of apiRoutes(lenientServer.app).filter(({ method }) => method === 'GET')) {
    const request = validRequest(route, world, { bare: true });
    const read = (limit) =>
      sendRequest(world.callers[route.usualCaller], route, withField(request, LIMIT_FIELD, limit));
    const { body } = await read(1);
    if (!body?.items) continue;
    if (body.nextCursor === undefined) unpaged.push(route.name);
    else {
      expect(body.items, route.name).toHaveLength(1);
      expectRefusal(await read(501), '500');
    }
  }
  expect(unpaged).toEqual(['GET /live']);
});

test('a JSON body holds 1 MB', async () => {
  const owner = await server.newCompany();
  expectRefusal(await owner.send('POST', '/customers', { name: 'x'.repeat(2 ** 20) }), '1 MB', 413);
});
