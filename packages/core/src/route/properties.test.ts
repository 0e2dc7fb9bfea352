import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyseRoute } from './analyse';
import { addPing, readRoute, startRoute } from './fold';
import { distanceBetween } from './geo';
import { at, plainSum } from './tracks.fixture';

const holds = (property) => fc.assert(property, { seed: 20260601, numRuns: 150 });
const between = (min, max) => fc.integer({ min, max });

const legs = (fields) =>
  fc.array(fc.record({ count: between(1, 40), ...fields }), { minLength: 1, maxLength: 10 });

function travel(plan) {
  let [seconds, north, east] = [0, 0, 0];
  return plan.flatMap(({ count, everyS, mps, heading, reported, accuracyM = 10, errors = [0] }) =>
    Array.from({ length: count }, (_, i) => {
      seconds += everyS;
      north += mps * everyS * Math.cos((heading * Math.PI) / 180);
      east += mps * everyS * Math.sin((heading * Math.PI) / 180);
      const error = errors[i % errors.length];
      return at(seconds, north + error, { east, accuracyM, speedMps: reported ? mps : 0 });
    }),
  );
}

const messyDays = legs({
  everyS: fc.constantFrom(1, 10, 30, 120, 700),
  mps: fc.constantFrom(0, 0, 0.3, 1.4, 15, 70),
  heading: between(0, 359),
  reported: fc.boolean(),
  accuracyM: fc.constantFrom(5, 65, null, 400),
  errors: fc.array(fc.oneof(between(-20, 20), between(-90, 90), fc.constantFrom(0, 0, 400, 5000, 90_000)), {
    minLength: 1,
  }),
}).map(travel);

const cleanDays = legs({
  everyS: fc.constantFrom(1, 10, 30, 120, 700),
  mps: fc.constantFrom(1, 1.4, 5, 15, 30, 45),
  heading: between(-60, 60),
  reported: fc.constant(true),
}).map(travel);

function foldOf(pings) {
  const fold = startRoute();
  for (const ping of pings) addPing(fold, ping);
  return fold;
}

test('a fold saved and read at every ping equals one run from scratch, wherever it is cut', () => {
  holds(
    fc.property(messyDays, fc.nat(), (day, cut) => {
      const pings = day.slice(0, 1 + (cut % day.length));
      let checkpoint = JSON.stringify(startRoute());
      for (const ping of pings) {
        const fold = JSON.parse(checkpoint);
        addPing(fold, ping);
        readRoute(fold);
        checkpoint = JSON.stringify(fold);
      }
      expect(JSON.parse(checkpoint)).toStrictEqual(foldOf(pings));
      const { distanceM, position } = readRoute(JSON.parse(checkpoint));
      const whole = analyseRoute(pings);
      expect([distanceM, position?.t]).toEqual([whole.distanceM, whole.usable.at(-1)?.t]);
    }),
  );
});

test('the fold stays small', () => {
  holds(
    fc.property(messyDays, (pings) => {
      const fold = startRoute();
      const sizes = pings.map((ping) => {
        addPing(fold, ping);
        return JSON.stringify(fold).length;
      });
      expect(Math.max(...sizes)).toBeLessThan(1300);
    }),
  );
});

test('a clean moving track gives exactly the plain sum', () => {
  holds(fc.property(cleanDays, (pings) => void expect(analyseRoute(pings).distanceM).toBe(plainSum(pings))));
});

test('the path runs forward in time, sums to the distance, and accounts for every ping', () => {
  holds(
    fc.property(messyDays, (pings) => {
      const { distanceM, path, leaps, stays, skipped } = analyseRoute(pings);
      const hops = path.map((point, i) =>
        i === 0 || leaps.has(i) ? 0 : distanceBetween(path[i - 1], point),
      );
      expect(hops.reduce((sum, metres) => sum + metres, 0)).toBeCloseTo(distanceM, 3);
      expect(path.every((point, i) => i === 0 || point.t > path[i - 1].t)).toBe(true);
      const leftOut = Object.values(skipped).reduce((sum, count) => sum + count);
      expect(path.length - stays.length + leftOut).toBe(pings.length);
    }),
  );
});

test('nothing is added beyond moving a stay to its centre', () => {
  holds(
    fc.property(messyDays, (pings) => {
      const { distanceM, usable, stays } = analyseRoute(pings);
      // A stay's last ping lies within 60 m of its centre: one step aside, and one back.
      expect(distanceM).toBeLessThanOrEqual(plainSum(usable) + stays.length * 120 + 1e-6);
    }),
  );
});

test('movement is only ever shown by a usable ping of the last five minutes that is over 50 m away', () => {
  holds(
    fc.property(messyDays, (pings) => {
      const { position, movedAt } = readRoute(foldOf(pings));
      const recent = analyseRoute(pings).usable.filter((ping) => position.t - ping.t <= 300_000);
      const far = recent.filter((ping) => distanceBetween(ping, position) > 50).map((ping) => ping.t);
      expect(recent.length <= 11 ? [far.at(-1) ?? null] : [...far, null]).toContain(movedAt);
    }),
  );
});
