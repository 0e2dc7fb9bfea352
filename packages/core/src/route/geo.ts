export interface LatLng {
  lat: number;
  lng: number;
}

/** A place at an instant, in epoch milliseconds. */
export interface TimedPoint extends LatLng {
  t: number;
}

export interface Ping extends TimedPoint {
  accuracyM: number | null;
  speedMps: number | null;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Coordinates are stored in whole units of 1e-7 degrees, about a centimetre. */
export const UNITS_PER_DEGREE = 1e7;

/** Haversine metres. */
export function distanceBetween(a: LatLng, b: LatLng): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const half = north * north + parallelScale(a.lat) * parallelScale(b.lat) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, half)));
}

/** The length of a degree of longitude at this latitude, as a share of one at the equator. */
export function parallelScale(lat: number): number {
  return Math.cos(lat * RADIANS);
}

/** Brings a longitude, or the difference of two, within ±180°, so that the date line is no barrier. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
