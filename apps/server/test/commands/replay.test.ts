import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE, SECOND, localDate, toIso } from '@field-team-tracker/core/time';
import { beforeAll, expect, test } from 'vitest';
import { pairPhone } from '../../src/simulator/phone';
import { place, useServer } from '../support';
import { scratchFolder } from '../support/folders';
import { freePort } from '../support/postgres';
import { companyOfOne, run } from './program';

const SAMPLE = 'examples/sample-day.csv';
const RECORDED_AT = Date.parse('2020-02-02T10:00:00Z');

const server = useServer();
let url;
beforeAll(async () => {
  url = await server.app.listen({ host: '127.0.0.1', port: 0 });
});

async function driver() {
  const { office, id } = await companyOfOne(url);
  return {
    office,
    id,
    live: async () => (await office.live()).items[0],
    replay: async (file, ...flags) =>
      run(['replay', file, '--server', `${url}/app/`, '--code', await office.pairingCode(id), ...flags]),
  };
}

function fileOf(name, text) {
  const file = join(scratchFolder(), name);
  writeFileSync(file, text);
  return file;
}

/** Points due north, `metres` and `apart` from each other. */
function gpx(count, metres, apart) {
  const points = Array.from({ length: count }, (_, index) => {
    const { lat, lng } = place(index * metres);
    return `<trkpt lat="${lat}" lon="${lng}"><time>${toIso(RECORDED_AT + index * apart)}</time></trkpt>`;
  });
  return fileOf('walk.GPX', `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
}

test('the sample ends now, with the day open and the figure that Team shows', async () => {
  const { id, replay, live } = await driver();
  const before = Date.now();
  const { code, stdout } = await replay(SAMPLE);
  const row = await live();

  expect(code).toBe(0);
  expect(row.status).toBe('moving');
  expect(Date.parse(row.lastSeenAt)).toBeGreaterThanOrEqual(before);
  expect(stdout).toContain(`${(row.distanceTodayM / 1000).toFixed(2)} km`);
  expect(stdout).toContain(`${url}/app/day/${id}?date=${row.date}`);
});

test('a long recording that began yesterday is one ended day, under that date', async () => {
  const { id, office, replay } = await driver();
  const { stdout } = await replay(gpx(1440, 100, MINUTE), '--end');
  const [, date] = /date=(\S+)/.exec(stdout);
  const { workDay, pings } = await office.call('GET', `/employees/${id}/days/${date}`);

  expect(date).toBe(localDate(Date.parse(workDay.endAt) - 1439 * MINUTE, 'Europe/London'));
  expect(workDay).toMatchObject({ hours: '23:59', open: false });
  expect(workDay.distanceM).toBeCloseTo(143_900, -2);
  expect(pings.total).toBe(1440);
});

test('--live starts now and keeps the pace', async () => {
  const { replay, live } = await driver();
  const before = Date.now();
  expect((await replay(gpx(3, 10, SECOND), '--live')).stdout).toContain('Sent 3 pings');
  const lastSeenAt = Date.parse((await live()).lastSeenAt);
  expect(lastSeenAt).toBeGreaterThanOrEqual(before + 2 * SECOND);
  expect(lastSeenAt).toBeLessThanOrEqual(Date.now());
});

test('a second replay does not lay one track over another', async () => {
  const { replay, live } = await driver();
  await replay(SAMPLE);
  const { distanceTodayM } = await live();
  expect(await replay(SAMPLE)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has work days'),
  });
  expect(await live()).toMatchObject({ distanceTodayM });
});

test.each([
  ['a bad row', () => fileOf('bad.csv', 't,lat,lng\nnoon,1,2'), /^Cannot replay .*Row 2.*\n$/],
  ['a recording of over a day', () => gpx(26, 100, 60 * MINUTE), /^Cannot replay .*24 hours.*\n$/],
])('%s is told in one line, and leaves the code unused', async (_, makeFile, message) => {
  const { replay, live } = await driver();
  expect((await replay(makeFile())).stderr).toMatch(message);
  expect(await live()).toMatchObject({ paired: false });
});

test('a used code says where to get another', async () => {
  const { office, id } = await driver();
  const code = await office.pairingCode(id);
  await pairPhone(url, code);
  const { stderr } = await run(['replay', SAMPLE, '--server', url, '--code', code]);
  expect(stderr).toMatch(/^.*More → Employees.\n$/);
});

test('a server that is not running is told in one line', async () => {
  const { code, stderr } = await run([
    'replay',
    SAMPLE,
    '--server',
    `127.0.0.1:${await freePort()}`,
    '--code',
    'A',
  ]);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot reach http:\/\/127.0.0.1:\d+ .*\n$/);
});
