import type { Status } from '../contract';
import { MINUTE } from '../time';

const MOVING_SPEED_MPS = 1;
const RECENT_MOVE = 5 * MINUTE;

export interface Sighting {
  lastSeenAt: number;
  lastSpeedMps: number | null;
  /** When the person was last over 50 m from where they are now. */
  movedAt: number | null;
}

export const isOffline = (lastSeenAt: number, now: number, offlineMinutes: number) =>
  now - lastSeenAt > offlineMinutes * MINUTE;

/** The status of someone whose day is open. */
export function workingStatus(sighting: Sighting, now: number, offlineMinutes: number): Status {
  const { lastSeenAt, lastSpeedMps, movedAt } = sighting;
  if (isOffline(lastSeenAt, now, offlineMinutes)) return 'offline';
  const movedRecently = movedAt !== null && now - movedAt <= RECENT_MOVE;
  return movedRecently || (lastSpeedMps ?? 0) >= MOVING_SPEED_MPS ? 'moving' : 'stationary';
}
