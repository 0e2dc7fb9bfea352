import { expect, test } from 'vitest';
import { analyseRoute } from './analyse';
import { restsAndGaps } from './timeline';
import { NINE, along, at, series } from './tracks.fixture';

const instant = (minutes) => NINE + minutes * 60_000;
const stillFor = (minutes) => series(minutes + 1, (i) => at(i * 60, 0));

function rows(pings, from, to, visits = []) {
  return restsAndGaps({
    from: instant(from),
    to: instant(to),
    pingTimes: pings.map((ping) => ping.t),
    stays: analyseRoute(pings).stays,
    visits: visits.map((visit) => ({ from: instant(visit[0]), to: instant(visit[1]) })),
    offlineMinutes: 15,
  });
}
const summary = (...stretch) =>
  rows(...stretch).map(({ kind, from, to }) => `${kind} ${(from - NINE) / 60_000}-${(to - NINE) / 60_000}`);

test('pings exactly the offline time apart leave no gap', () => {
  const norths = series(13, (i) => (i % 2) * 5);
  expect(summary(along(900, norths), 0, 180)).toEqual(['idle 0-180']);
});

test('a silence is a gap, and its straight line still counts', () => {
  const pings = [at(0, 0), at(7200, 3000)];
  expect(summary(pings, 0, 120)).toEqual(['gap 0-120']);
  expect(analyseRoute(pings).distanceM).toBeCloseTo(3000, 1);
});

test('a silence at one place is never idle', () => {
  const pings = stillFor(80).filter((_, i) => i <= 10 || i >= 70);
  expect(summary(pings, 0, 80)).toEqual(['idle 0-10', 'gap 10-70', 'idle 70-80']);
  expect(rows(pings, 0, 80).map((row) => row.place)).toEqual([
    { lat: 10, lng: 20 },
    null,
    { lat: 10, lng: 20 },
  ]);
});

test('silence before the first ping and after the last is a gap', () => {
  expect(summary(stillFor(1), -16, 17)).toEqual(['gap -16-0', 'gap 1-17']);
  expect(summary([], 0, 16)).toEqual(['gap 0-16']);
  expect(summary([], 0, 15)).toEqual([]);
});

test('unusable pings still show that the phone had a signal', () => {
  const pings = stillFor(60).map((ping) => ({ ...ping, accuracyM: 500 }));
  expect(summary(pings, 0, 60)).toEqual([]);
});

test('visits are cut out of a stay, and leftovers under five minutes are dropped', () => {
  const visits = [
    [30, 55],
    [4, 15],
    [10, 20],
  ];
  expect(summary(stillFor(60), 0, 60, visits)).toEqual(['idle 20-30', 'idle 55-60']);
});
