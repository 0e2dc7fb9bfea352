import { distanceBetween, type Ping } from './geo';
import { SPEED, WRONG_FIX } from './thresholds';

/** The straight line between two pings. `pace`, below, is the speed of a hop next to it. */
export interface Hop {
  from: Ping;
  to: Ping;
  metres: number;
  ms: number;
  mps: number;
}

export function hopBetween(from: Ping, to: Ping): Hop {
  const metres = distanceBetween(from, to);
  const ms = to.t - from.t;
  return { from, to, metres, ms, mps: (metres * 1000) / ms };
}

export function isTooFast(hop: Hop, pace: number): boolean {
  if (hop.mps <= SPEED.limitMps) return false;
  return pace < SPEED.fastTrainFromMps || hop.mps > Math.min(pace * WRONG_FIX.speedFactor, SPEED.airlinerMps);
}

/** A jump that neither the phone's reported speed nor the pace accounts for. It may still be real. */
export function isUnexplained(hop: Hop, pace: number): boolean {
  if (isTooFast(hop, pace)) return true;
  const expected = Math.max(pace, hop.from.speedMps ?? 0, hop.to.speedMps ?? 0);
  return hop.metres > WRONG_FIX.jumpM && hop.mps > expected * WRONG_FIX.speedFactor;
}

/** An unexplained jump that an unseen drive between the two pings cannot account for either. */
export function isImplausible(hop: Hop, pace: number): boolean {
  if (isTooFast(hop, pace)) return true;
  if (hop.ms > WRONG_FIX.silenceMs || !isUnexplained(hop, pace)) return false;
  return isOnFoot(hop) || hop.mps > fastestDrive(hop.ms, pace);
}

function isOnFoot({ from, to, ms }: Hop): boolean {
  const slower = Math.min(from.speedMps ?? 0, to.speedMps ?? 0);
  const faster = Math.max(from.speedMps ?? 0, to.speedMps ?? 0);
  const witness = ms <= WRONG_FIX.onFootMs ? faster : slower;
  return witness >= SPEED.knownFromMps && faster <= SPEED.onFootMps;
}

/** The best average speed of a car. From a standstill it speeds up for half of the time and brakes for the rest. */
function fastestDrive(ms: number, pace: number): number {
  const rolling = pace > SPEED.onFootMps ? pace : 0;
  return Math.min(SPEED.carMps, rolling + (SPEED.carAccelerationMps2 * (ms / 1000)) / 4);
}
