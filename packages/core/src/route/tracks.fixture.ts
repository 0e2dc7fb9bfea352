import {
  METRES_PER_DEGREE,
  UNITS_PER_DEGREE,
  distanceBetween,
  parallelScale,
  type LatLng,
  type Ping,
} from './geo';

export const NINE = Date.parse('2026-06-01T09:00:00Z');

type Extra = Partial<Ping> & { east?: number };

const stored = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

/** A ping so many seconds after nine, and so many metres north (and east) of 10°N 20°E. */
export function at(seconds: number, north: number, { east = 0, ...fields }: Extra = {}): Ping {
  return {
    t: NINE + seconds * 1000,
    lat: stored(10 + north / METRES_PER_DEGREE),
    lng: stored(20 + east / METRES_PER_DEGREE / parallelScale(10)),
    accuracyM: 10,
    speedMps: 0,
    ...fields,
  };
}

/** One ping every `seconds`, at each of these distances north. */
export function along(seconds: number, norths: number[], extra?: Extra): Ping[] {
  return norths.map((north, i) => at(i * seconds, north, extra));
}

export function series<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Two kilometres north on foot. */
export function walk(seconds: number, speedMps: number | null = 1.4): Ping[] {
  const hops = Math.round(2000 / 1.4 / seconds);
  return series(hops + 1, (i) => at(i * seconds, (2000 * i) / hops, { speedMps }));
}

export function plainSum(points: readonly LatLng[]): number {
  return points.reduce((sum, point, i) => sum + distanceBetween(points[i - 1] ?? point, point), 0);
}
