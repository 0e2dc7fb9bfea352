import { METRES_PER_DEGREE, UNITS_PER_DEGREE, parallelScale, wrapLongitude, type TimedPoint } from './geo';
import { MOVEMENT } from './thresholds';

/** An earlier ping as seen from the newest one, in whole milliseconds and coordinate units: short in JSON. */
type Crumb = [age: number, north: number, east: number];

/** Recent usable pings, newest first. Where there are too many, those that say least are dropped. */
export type Trail = Crumb[];

const HERE: Crumb = [0, 0, 0];
const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

export function extendTrail(trail: Trail, previous: TimedPoint, position: TimedPoint): Trail {
  const elapsed = position.t - previous.t;
  const north = Math.round((position.lat - previous.lat) * UNITS_PER_DEGREE);
  const east = Math.round(wrapLongitude(position.lng - previous.lng) * UNITS_PER_DEGREE);
  const scale = parallelScale(position.lat);
  const extended: Trail = [];
  for (const old of [HERE, ...trail]) {
    const crumb: Crumb = [old[0] + elapsed, old[1] - north, old[2] - east];
    if (crumb[0] > MOVEMENT.withinMs) break;
    extended.push(crumb);
    // No place is near both this crumb and the position, so an older one can never be the answer.
    if (metresApart(crumb, HERE, scale) > 2 * MOVEMENT.overM) break;
  }
  if (extended.length > MOVEMENT.crumbs) extended.splice(leastTelling(extended, scale), 1);
  return extended;
}

/** The time of the newest remembered ping that lies far enough from the position to count as movement. */
export function lastMovedAt(trail: Trail, position: TimedPoint): number | null {
  const scale = parallelScale(position.lat);
  const crumb = trail.find((candidate) => metresApart(candidate, HERE, scale) > MOVEMENT.overM);
  return crumb ? position.t - crumb[0] : null;
}

/** The crumb closest to its two neighbours. The oldest is spared, since it marks how far back the trail goes. */
function leastTelling(trail: Trail, scale: number): number {
  let best = 0;
  let smallest = Infinity;
  trail.forEach((crumb, index) => {
    const older = trail[index + 1];
    if (!older) return;
    const newer = index > 0 ? trail[index - 1] : undefined;
    const span = metresApart(newer ?? HERE, crumb, scale) + metresApart(crumb, older, scale);
    if (span >= smallest) return;
    best = index;
    smallest = span;
  });
  return best;
}

function metresApart(a: Crumb, b: Crumb, scale: number): number {
  const north = a[1] - b[1];
  const east = (a[2] - b[2]) * scale;
  return Math.sqrt(north * north + east * east) * METRES_PER_UNIT;
}
