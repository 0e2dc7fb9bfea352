import { SECOND } from '@field-team-tracker/core/time';
import { placeAt } from '../../apps/server/src/simulator/geometry';

const ORIGIN = { lat: 10, lng: 20 };
const PING_EVERY = 30 * SECOND;

/** The place this many metres north of a fixed point. */
export const north = (metres: number) => placeAt(ORIGIN, { east: 0, north: metres });

/** Clean pings along a straight line, from `north(fromM)` to `north(toM)`, with one at each end. */
export function walk({
  from,
  to,
  fromM = 0,
  toM,
}: {
  from: number;
  to: number;
  fromM?: number;
  toM: number;
}) {
  const steps = Math.max(1, Math.round((to - from) / PING_EVERY));
  return Array.from({ length: steps + 1 }, (_, step) => ({
    t: Math.round(from + ((to - from) * step) / steps),
    ...north(fromM + ((toM - fromM) * step) / steps),
    accuracyM: 10,
    speedMps: Math.abs(toM - fromM) / ((to - from) / SECOND),
  }));
}

export const stay = ({ from, to, atM = 0 }: { from: number; to: number; atM?: number }) =>
  walk({ from, to, fromM: atM, toM: atM });
