import { expect, test } from 'vitest';
import { analyseRoute } from './analyse';
import { NINE, along, at, plainSum, series } from './tracks.fixture';

const every = (seconds, count, north, extra?) => along(seconds, series(count, north), extra);

test('drift at rest is one stay and no distance', () => {
  const { distanceM, stays, path, usable, skipped } = analyseRoute(every(30, 121, (i) => (i % 2) * 20));
  expect(distanceM).toBe(0);
  expect(stays).toMatchObject([{ from: NINE, to: NINE + 3_600_000 }]);
  expect(path).toEqual(stays.flatMap(({ lat, lng, from, to }) => [from, to].map((t) => ({ lat, lng, t }))));
  expect([usable.length, skipped.drift]).toEqual([121, 120]);
});

test('a stay takes five minutes', () => {
  expect(analyseRoute([at(0, 0), at(299, 10)]).stays).toHaveLength(0);
  expect(analyseRoute([at(0, 0), at(300, 10)]).stays).toHaveLength(1);
});

test('a short excursion is forgiven, and a longer one is travel', () => {
  const away = (seconds) => analyseRoute(every(10, 150, (i) => (i > 60 && i < 60 + seconds / 10 ? 90 : 0)));
  expect(away(120)).toMatchObject({ distanceM: 0, stays: { length: 1 } });
  expect(away(130).stays).toHaveLength(2);
  expect(away(130).distanceM).toBeCloseTo(180, 1);
});

test('a vague fix that could be at the stay does not split it, however sparse the pings', () => {
  const pings = along(300, [0, 0, 110, 0, 0], { accuracyM: 65 });
  expect(analyseRoute(pings)).toMatchObject({ distanceM: 0, stays: { length: 1 } });
});

test.each([15, 60, 300])('a desk phone with vague fixes every %i s goes nowhere', (seconds) => {
  // A spiral of fixes up to 125 m out, of which two thirds are within the 90 m that they claim.
  const pings = series(96, (i) => {
    const metres = (i * 47) % 126;
    return at(i * seconds, metres * Math.sin(i * 2.4), { east: metres * Math.cos(i * 2.4), accuracyM: 90 });
  });
  expect(analyseRoute(pings)).toMatchObject({ distanceM: 0, stays: { length: 1 } });
});

test('a quick drive out and back is travel', () => {
  const north = (i) => Math.max(0, 5 - Math.abs(i - 65)) * 90;
  const { distanceM, stays } = analyseRoute(
    series(130, (i) => at(i * 10, north(i), { speedMps: north(i) ? 9 : 0 })),
  );
  expect(distanceM).toBeCloseTo(900, 0);
  expect(stays).toHaveLength(2);
});

test.each([10, 90])('a traffic jam is travel at an accuracy of %i m', (accuracyM) => {
  const { distanceM, stays } = analyseRoute(every(30, 41, (i) => i * 15, { speedMps: 0.5, accuracyM }));
  expect(distanceM).toBeCloseTo(600, 1);
  expect(stays).toEqual([]);
});

test('there and back is three stays', () => {
  const { distanceM, stays } = analyseRoute(every(30, 90, (i) => (i >= 30 && i < 60 ? 600 : 0)));
  expect(distanceM).toBeCloseTo(1200, 1);
  expect(stays).toHaveLength(3);
});

test.each([10, 65])('shops 120 m apart are separate stays at an accuracy of %i m', (accuracyM) => {
  const north = (i) => Math.floor(i / 70) * 120 + Math.max(0, (i % 70) - 60) * 12;
  const { distanceM, stays } = analyseRoute(every(10, 270, north, { accuracyM }));
  expect(stays).toHaveLength(4);
  expect(Math.abs(distanceM - 360)).toBeLessThan(10);
});

test.each([300, 400, 800])('laps of %i m on foot are travel', (lapM) => {
  const radius = lapM / 2 / Math.PI;
  const pings = series(360, (i) => {
    const angle = (i * 14) / radius;
    return at(i * 10, radius * Math.sin(angle), { east: radius * Math.cos(angle), speedMps: 1.4 });
  });
  expect(analyseRoute(pings)).toMatchObject({ distanceM: plainSum(pings), stays: [] });
});

test('a stay on the date line is centred on it', () => {
  const pings = series(20, (i) => at(i * 30, 0, { lng: i % 2 ? 179.9999 : -179.9999 }));
  const { distanceM, stays } = analyseRoute(pings);
  expect(distanceM).toBe(0);
  expect(Math.abs(stays[0].lng)).toBeCloseTo(180, 5);
});
