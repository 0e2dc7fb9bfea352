import simplify from 'simplify-js';
import { METRES_PER_DEGREE, parallelScale, wrapLongitude, type LatLng } from './geo';
import { DRAWING_TOLERANCE_M } from './thresholds';

/** Across the date line, `east` is over 180. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Fewer of the same points, for drawing only. The first and the last are always kept. */
export function simplifyPath<P extends LatLng>(path: readonly P[], maxPoints: number): P[] {
  const [first] = path;
  if (!first) return [];
  const scale = parallelScale(first.lat);
  let lng = first.lng;
  let projected = path.map((point) => {
    lng += wrapLongitude(point.lng - lng);
    return { x: lng * scale * METRES_PER_DEGREE, y: point.lat * METRES_PER_DEGREE, point };
  });
  let tolerance = DRAWING_TOLERANCE_M;
  do {
    // It gives back some of the objects that it was given.
    projected = simplify(projected, tolerance) as typeof projected;
    tolerance *= 2;
  } while (projected.length > Math.max(2, maxPoints));
  return projected.map(({ point }) => point);
}

/** The narrowest box around the points: it leaves out the widest empty span of longitude. */
export function boundsOf(points: readonly LatLng[]): Bounds | null {
  const longitudes = Float64Array.from(points, (point) => point.lng).sort();
  let west = longitudes[0];
  let east = longitudes.at(-1);
  if (west === undefined || east === undefined) return null;
  let widestGap = 360 - (east - west);
  let previous = west;
  for (const lng of longitudes) {
    if (lng - previous > widestGap) {
      widestGap = lng - previous;
      west = lng;
      east = previous + 360;
    }
    previous = lng;
  }
  const south = points.reduce((least, point) => Math.min(least, point.lat), Infinity);
  const north = points.reduce((most, point) => Math.max(most, point.lat), -Infinity);
  return { south, north, west, east };
}
