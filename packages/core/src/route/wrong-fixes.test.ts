import { describe, expect, test } from 'vitest';
import { analyseRoute } from './analyse';
import { along, at, plainSum, series, walk } from './tracks.fixture';

const metres = (pings) => Math.round(analyseRoute(pings).distanceM);
const expectAllCounted = (pings) => {
  const { distanceM, usable } = analyseRoute(pings);
  expect(usable).toEqual(pings);
  expect(distanceM).toBe(plainSum(pings));
};

/** Ten minutes at the gate, 90 in the air, and eight hours at the far end. */
function flight(seconds, reported) {
  let north = 0;
  return series(34_800 / seconds, (i) => {
    const airborne = i * seconds - 600;
    const mps = Math.max(0, Math.min(230, airborne * 2, (5400 - airborne) * 2));
    north += mps * seconds;
    return at(i * seconds, north, reported(mps));
  });
}

describe('pings that rule themselves out', () => {
  test('a fix at 0,0 is skipped, but the equator is a real place', () => {
    const nowhere = at(60, 0, { lat: 0, lng: 0 });
    expect(metres([at(0, 0), nowhere, at(120, 100)])).toBe(100);
    expect(analyseRoute([nowhere])).toMatchObject({ path: [], usable: [], skipped: { nullIsland: 1 } });
    expect(analyseRoute([at(0, 0, { lat: 0, lng: 32.5 })]).usable).toHaveLength(1);
  });

  test('accuracy worse than 100 m is skipped; exactly 100 m, or unknown, is kept', () => {
    const pings = [100, 100.1, null].map((accuracyM, i) => at(i * 60, i * 100, { accuracyM }));
    expect(analyseRoute(pings)).toMatchObject({ usable: [pings[0], pings[2]], skipped: { inaccurate: 1 } });
  });

  test.each([-1, null, 0])('a ping with speed %s is kept', (speedMps) => {
    expectAllCounted(along(60, [0, 100, 200, 300], { speedMps }));
  });
});

describe.each([10, 30, 60, 120].flatMap((seconds) => [1.4, 0].map((speedMps) => ({ seconds, speedMps }))))(
  'a 2 km walk with a ping every $seconds s at a reported $speedMps m/s',
  ({ seconds, speedMps }) => {
    const clean = walk(seconds, speedMps);
    const wrong = (index, east) => at(index * seconds, 1000, { east, speedMps });

    test.each([1, 2, 3])('loses %i fixes in a row that are 5 km off', (count) => {
      const pings = clean.map((ping, i) => (i >= 5 && i < 5 + count ? wrong(i, 5000) : ping));
      expect(metres(pings)).toBe(2000);
      expect(analyseRoute(pings).skipped.wrongFix).toBe(count);
    });

    test.each([5000, 500_000])('loses first and last fixes that are %i m off', (east) => {
      expect(analyseRoute([wrong(-1, east), ...clean]).usable).toEqual(clean);
      expect(analyseRoute([wrong(-2, east), wrong(-1, east), ...clean]).usable).toEqual(clean);
      expect(analyseRoute([...clean, wrong(clean.length, east)]).usable).toEqual(clean);
    });

    test('keeps its first and last pings when their neighbours are the wrong ones', () => {
      const pings = clean.map((ping, i) => (i === 1 || i === clean.length - 2 ? wrong(i, 5000) : ping));
      expect(metres(pings)).toBe(2000);
    });
  },
);

describe('wrong fixes', () => {
  test('a stale position repeated for the first minute does not anchor the day', () => {
    const stale = series(60, (i) => at(i - 60, 80_000));
    expect(analyseRoute([...stale, ...walk(10)]).usable).toEqual(walk(10));
  });

  test('a long run of fixes in another city adds nothing', () => {
    const pings = walk(10).map((ping, i) => (i > 20 && i < 110 ? at(i * 10, 0, { east: 100_000 }) : ping));
    expect(metres(pings)).toBe(2000);
  });

  test('a far fix on waking from a silence is dropped when the next is back at once', () => {
    expect(metres([at(0, 0), at(60, 0), at(3600, 3000), at(3605, 0), at(3660, 0)])).toBe(0);
  });

  test.each([60, 300].flatMap((seconds) => [300, 900, 6000].map((north) => [seconds, north])))(
    'a phone at rest that pings every %i s does not travel to one fix %i m off',
    (seconds, north) => {
      for (const speedMps of [0, null]) {
        const route = analyseRoute(along(seconds, [0, 5, 0, north, 5, 0, 5], { speedMps }));
        expect(route).toMatchObject({ distanceM: 0, stays: { length: 1 }, skipped: { wrongFix: 1 } });
      }
    },
  );

  test('a short jump at over 50 m/s is skipped', () => {
    expect(metres(series(20, (i) => at(i, i * 10, { east: i === 9 ? 60 : 0, speedMps: 10 })))).toBe(190);
  });

  test('one fix too far to reach is dropped even between two long silences', () => {
    expect(metres([at(0, 0), at(60, 0), at(3600, 500_000), at(7200, 0)])).toBe(0);
  });
});

describe.each(['reported', 'unknown'])('real travel, with its speed %s', (speed) => {
  const reported = (speedMps) => ({ speedMps: speed === 'reported' ? speedMps : 0 });

  test('a train', () => {
    const norths = series(11, (i) => i * 2400);
    expectAllCounted(along(60, norths, reported(40)));
  });

  test.each([1, 10, 60])(
    'a high-speed train counts up to the speed limit, with a ping every %i s',
    (seconds) => {
      let north = 0;
      const pings = series(3600 / seconds, (i) => {
        const mps = Math.max(1.4, Math.min(85, i * seconds * 0.4, (2400 - i * seconds) * 0.4));
        north += mps * seconds;
        return at(i * seconds, north, reported(mps));
      });
      const { distanceM, usable } = analyseRoute(pings);
      const hops = pings.slice(1).map((ping, i) => plainSum([pings[i], ping]));
      const underLimit = hops
        .filter((metres) => metres <= 50 * seconds)
        .reduce((sum, metres) => sum + metres);
      expect(distanceM).toBeCloseTo(underLimit, 0);
      expect(usable.length).toBeGreaterThan(pings.length * 0.98);
    },
  );

  test('the day goes on after a fast journey with no signal', () => {
    const after = series(10, (i) => at(4200 + i * 60, 300_000 + i * 84, reported(1.4)));
    const { distanceM, usable } = analyseRoute([...along(60, [0, 84, 168], reported(1.4)), ...after]);
    expect([Math.round(distanceM), usable.length]).toEqual([11 * 84, 13]);
  });

  test.each([10, 30, 60, 120, 300])('a drive out and back with a ping every %i s', (seconds) => {
    const norths = [0, 1, 2, 1, 0].map((hops) => hops * seconds * 15);
    expectAllCounted(along(seconds, norths, reported(15)));
  });

  test('a U-turn on a fast road', () => {
    expectAllCounted(along(30, [0, 200, 450, 1050, 450, 200], reported(20)));
  });

  test('an errand seen by two pings, five minutes from their neighbours', () => {
    expect(metres(along(300, [0, 0, 4000, 4000, 0, 0]))).toBe(8000);
  });

  test.each([12, 60, 300])('a flight with a ping every %i s loses none, and adds no distance', (seconds) => {
    const pings = flight(seconds, reported);
    const { distanceM, usable } = analyseRoute(pings);
    expect(usable).toEqual(pings);
    expect(distanceM).toBeLessThan(5000);
  });

  test('the day goes on after a flight whose signal is lost in the climb', () => {
    const pings = flight(60, reported).filter((_, i) => i <= 12 || i > 100);
    const { distanceM, usable } = analyseRoute(pings);
    expect(usable).toEqual(expect.arrayContaining(pings.slice(13)));
    expect(distanceM).toBeLessThan(5000);
  });

  test('an errand seen by one ping between two long silences', () => {
    expectAllCounted(along(1800, [0, 8000, 0], reported(1.4)));
  });

  test('a catch-up after a tunnel in which the position froze', () => {
    const pings = series(60, (i) => at(i * 10, (i > 20 && i < 30 ? 20 : i) * 200, reported(20)));
    expect(metres(pings)).toBe(11_800);
  });
});

test('a hop across the date line is short', () => {
  expect(metres([179.999, -179.999].map((lng, i) => at(i * 60, 0, { lat: -16.8, lng, speedMps: 3.5 })))).toBe(
    213,
  );
});
