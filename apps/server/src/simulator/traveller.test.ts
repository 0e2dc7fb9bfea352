import { analyseRoute, distanceBetween } from '@field-team-tracker/core/route';
import { MINUTE } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { seededRandom } from './random';
import { wayBetween } from './streets';
import { Traveller } from './traveller';

const TOWN = { lat: 52.48, lng: -1.9 };
const CENTRE = { column: 0, row: 0 };

function errand(seed: number) {
  const traveller = new Traveller(TOWN, seededRandom(seed), CENTRE, Date.UTC(2026, 5, 1, 9));
  return [
    ...traveller.driveTo({ column: 8, row: -8 }),
    ...traveller.restUntil(traveller.now + 30 * MINUTE),
    ...traveller.driveTo(CENTRE),
  ].map(({ t, lat, lng, accuracyM, speedMps }) => ({
    t,
    lat,
    lng,
    accuracyM: accuracyM ?? null,
    speedMps: speedMps ?? null,
  }));
}

test('a way goes one block at a time and arrives', () => {
  const way = [CENTRE, ...wayBetween(CENTRE, { column: -7, row: 12 }, seededRandom(1))];
  const steps = way
    .slice(1)
    .map((to, at) => Math.abs(to.column - way[at].column) + Math.abs(to.row - way[at].row));
  expect(steps).toEqual(Array(19).fill(1));
  expect(way.at(-1)).toEqual({ column: -7, row: 12 });
});

test.each([1, 2, 3, 4, 5])('an errand reads as two drives and one stop (seed %i)', (seed) => {
  const pings = errand(seed);
  const route = analyseRoute(pings);
  expect(pings.every((ping, at) => Number.isInteger(ping.t) && ping.t > (pings[at - 1]?.t ?? 0))).toBe(true);
  expect(route.stays).toHaveLength(1);
  expect(route.distanceM).toBeGreaterThan(6000);
  expect(route.distanceM).toBeLessThan(9500);
  expect(distanceBetween(pings[0], pings.at(-1))).toBeLessThan(500);
});

test('the same seed gives the same track', () => {
  expect(errand(7)).toEqual(errand(7));
});
