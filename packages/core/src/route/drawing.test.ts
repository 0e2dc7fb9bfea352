import { expect, test } from 'vitest';
import { boundsOf, simplifyPath } from './drawing';
import { at, series, walk } from './tracks.fixture';

test('a straight line is drawn by its ends, and a corner is kept', () => {
  const north = walk(10);
  const east = series(50, (i) => at(2000 + i, 2000, { east: (i + 1) * 20 }));
  expect(simplifyPath([...north, ...east], 1000)).toEqual([north[0], north.at(-1), east.at(-1)]);
});

test('the far end of an out-and-back route is kept', () => {
  const path = [0, 500, 1000, 500, 0].map((north, i) => at(i, north));
  expect(simplifyPath(path, 1000)).toEqual([path[0], path[2], path[4]]);
});

test('a winding route is coarsened until it fits', () => {
  const path = series(5000, (i) => at(i, i * 10, { east: (i / 10) * Math.sin(i / 20) }));
  const drawn = simplifyPath(path, 100);
  expect(drawn.length).toBeLessThanOrEqual(100);
  expect(drawn.length).toBeGreaterThan(50);
  expect(simplifyPath(path, 0)).toEqual([path[0], path.at(-1)]);
});

test('a straight line across the date line is drawn by its ends', () => {
  const path = [179.998, 179.999, -180, -179.999].map((lng, i) => ({ lat: i / 1000, lng }));
  expect(simplifyPath(path, 10)).toEqual([path[0], path[3]]);
});

test('no points have no drawing and no bounds', () => {
  expect(simplifyPath([], 10)).toEqual([]);
  expect(boundsOf([])).toBeNull();
});

test('bounds take the narrowest span', () => {
  const boundsAt = (...longitudes) => boundsOf(longitudes.map((lng, lat) => ({ lat, lng })));
  expect(boundsAt(20)).toEqual({ south: 0, north: 0, west: 20, east: 20 });
  expect(boundsAt(3, -2, 1)).toEqual({ south: 0, north: 2, west: -2, east: 3 });
  expect(boundsAt(179.5, -179.5, 179.75)).toEqual({ south: 0, north: 2, west: 179.5, east: 180.5 });
});
