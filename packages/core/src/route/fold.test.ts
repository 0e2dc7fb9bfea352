import { expect, test } from 'vitest';
import { addPing, readRoute, startRoute } from './fold';
import { NINE, along, at, series, walk } from './tracks.fixture';

function read(pings) {
  const fold = startRoute();
  for (const ping of pings) addPing(fold, ping);
  return readRoute(fold);
}
const placeOf = ({ lat, lng, t }) => ({ lat, lng, t });

test('with no usable ping there is no position', () => {
  expect(read([at(0, 0, { accuracyM: 900 })])).toEqual({
    distanceM: 0,
    position: null,
    speedMps: null,
    movedAt: null,
  });
});

test('the position is the newest ping', () => {
  const { distanceM, position } = read(along(60, [0, 100, 200, 300], { speedMps: 1.7 }));
  expect(distanceM).toBeCloseTo(300, 1);
  expect(position).toEqual(placeOf(at(180, 300)));
});

test('a wrong fix moves neither the position nor the distance, even while it is the newest', () => {
  const still = along(30, [0, 0, 0, 0]);
  expect(read([...still, at(120, 5000)])).toEqual(read(still));
});

test('a wrong first fix gives way as soon as two pings agree', () => {
  const pings = walk(30).slice(0, 2);
  expect(read([at(-30, 500_000), ...pings])).toEqual(read(pings));
});

test('movement is over 50 m in a straight line within five minutes', () => {
  expect(read(along(120, [0, 40, 80])).movedAt).toBe(NINE);
  expect(read(along(60, [0, 40, 0, 40, 0])).movedAt).toBeNull();
  expect(read(along(300, [0, 80])).movedAt).toBe(NINE);
  expect(read(along(301, [0, 80])).movedAt).toBeNull();
});

test.each([1, 10])('an arrival is remembered for five minutes, with a ping every %i s', (seconds) => {
  const after = (stoodFor) =>
    read(series((300 + stoodFor) / seconds + 1, (i) => at(i * seconds, Math.min(300, i * seconds) * 1.4)));
  const fiftyMetresBack = NINE + (300 - 50 / 1.4) * 1000;
  expect(fiftyMetresBack - after(200).movedAt).toBeLessThan(20_000);
  expect(after(200).movedAt).toBeLessThan(fiftyMetresBack);
  expect(after(270).movedAt).toBeNull();
});

test('a slow crawl counts as movement however often the phone pings', () => {
  expect(read(series(900, (i) => at(i, i * 0.25))).movedAt).not.toBeNull();
});

test('crossing the date line by a few metres is not movement', () => {
  expect(read([179.9999, -179.9999].map((lng, i) => at(i * 60, 0, { lng }))).movedAt).toBeNull();
});
