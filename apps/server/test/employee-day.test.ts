import { toIso } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { MONDAY, at, ping, place, setNow, track, useServer } from './support';

const server = useServer();
const dayOf = async (...work) => (await server.newEmployee()).work(...work);
const kinds = ({ timeline }) => timeline.map(({ kind }) => kind);

test('a day with no start is empty', async () => {
  expect(await (await server.newEmployee()).day(MONDAY)).toMatchObject({
    workDay: null,
    timeline: [],
    route: [],
  });
});

test('an outlier is left out of the distance and the drawing, stays stored, and is reported', async () => {
  const pings = track(at('09:00'), 30, 51, (index) => index * 40, { speedMps: 1.4 });
  pings[20] = ping(Date.parse(pings[20].t), 800, { east: 5000 });
  const employee = await server.newEmployee();
  const day = await employee.work(pings);
  expect(day.workDay.distanceM).toBe(2000);
  expect(day.pings).toMatchObject({ total: 51, skipped: { wrongFix: 1, drift: 0 } });
  expect(day.route).toEqual([
    {
      kind: 'tracked',
      points: [
        [10, 20],
        [10.01799, 20],
      ],
    },
  ]);
  expect(await employee.owner.all(`/work-days/${day.workDay.id}/pings`, 20)).toHaveLength(51);
});

test('a day with only a fix at 0,0 has no route', async () => {
  const day = await dayOf([ping(at('09:01'), 0, { lat: 0, lng: 0 })], at('09:00'), at('09:10'));
  expect(day).toMatchObject({
    route: [],
    minutes: { travelling: 0, gap: 10 },
    pings: { skipped: { nullIsland: 1 } },
  });
});

test('a silence is a dashed line and a row, and its distance counts', async () => {
  const day = await dayOf([ping(at('09:00'), 0), ping(at('11:00'), 3000)]);
  expect([day.workDay.distanceM, kinds(day)]).toEqual([3000, ['start', 'gap', 'end']]);
  expect(day.route.filter(({ kind }) => kind === 'gap')).toHaveLength(1);
});

test('the timeline and the split of minutes tell the whole day', async () => {
  const employee = await server.newEmployee();
  const shop = await employee.owner.post('/customers', { name: 'Shop', ...place(3000) });
  await employee.start(at('09:00'));
  await employee.send([
    ...track(at('09:00'), 60, 10, (index) => index * 300, { speedMps: 5 }),
    ...track(at('09:10'), 60, 21, () => 3000),
    ...track(at('09:31'), 60, 9, (index) => 3300 + index * 300, { speedMps: 5 }),
    ...track(at('09:40'), 60, 21, () => 6000),
  ]);
  await employee.visit(shop.id, at('09:10'), at('09:30'));
  await employee.end(at('10:00'));
  const day = await employee.work([], at('11:00'), at('11:30'));
  expect(kinds(day)).toEqual(['start', 'visit', 'idle', 'break', 'gap', 'end']);
  expect(day.timeline[1]).toMatchObject({
    number: 1,
    place: place(3000),
    visit: { minutes: 20, verified: true },
  });
  expect(day.minutes).toEqual({ travelling: 20, stopped: 40, break: 60, gap: 30 });
});

test('a phone at rest does not travel before its first ping or after its last', async () => {
  const day = await dayOf(
    track(at('09:05'), 300, 12, () => 0),
    at('09:00'),
    at('10:14'),
  );
  expect(day.minutes).toEqual({ travelling: 0, stopped: 74, break: 0, gap: 0 });
});

test.each([
  ['no signal, if none is usable again', [], { travelling: 10, stopped: 0, gap: 170 }],
  [
    'stopped, if it is then at the same place',
    [ping(at('12:00'), 5000)],
    { travelling: 10, stopped: 170, gap: 0 },
  ],
])('hours of inaccurate pings are not travel but %s', async (_, afterwards, minutes) => {
  const drive = track(at('09:00'), 60, 11, (index) => index * 500, { speedMps: 8 });
  const indoors = track(at('09:15'), 300, 33, () => 5000, { accuracyM: 400 });
  const day = await dayOf([...drive, ...indoors, ...afterwards], at('09:00'), at('12:00'));
  expect(day.minutes).toMatchObject(minutes);
});

test('an open day has a live position and a silence that runs to now', async () => {
  setNow(at('10:00'));
  const employee = await server.newEmployee();
  await employee.start(at('09:00'));
  await employee.send([ping(at('09:05'), 0)]);
  const day = await employee.day(MONDAY);
  expect(day.live).toEqual({ status: 'offline', lastSeenAt: toIso(at('09:05')), place: place(0) });
  expect(day.timeline.at(-1)).toMatchObject({ kind: 'gap', to: toIso(at('10:00')) });
});

test('Team, the day, the report and its file show one distance', async () => {
  setNow(at('12:00'));
  const employee = await server.newEmployee();
  await employee.start(at('09:00'));
  const pings = track(
    at('09:00'),
    15,
    400,
    (index) => Math.min(index, 100) * 37 + Math.max(0, index - 250) * 53 + (index % 3) * 9,
  );
  for (let sent = 0; sent < pings.length; sent += 37) await employee.send(pings.slice(sent, sent + 37));
  const range = `from=${MONDAY}&to=${MONDAY}`;
  const { distanceTodayM } = await employee.live();
  expect(distanceTodayM).toBeGreaterThan(11_000);
  expect((await employee.day(MONDAY)).workDay.distanceM).toBe(distanceTodayM);
  expect((await employee.owner.get(`/reports/attendance?${range}`)).totals.distanceM).toBe(distanceTodayM);
  expect(await employee.owner.get(`/reports/attendance.csv?${range}`)).toContain(
    `,3:00,${(distanceTodayM / 1000).toFixed(2)}\r\n`,
  );
});
