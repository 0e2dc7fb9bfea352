import type { Ping } from './geo';
import { WORST_ACCURACY_M } from './thresholds';

/** What rules a ping out by itself, whatever its neighbours say. Phones write 0,0 when they have no fix. */
export function flawOf(ping: Ping): 'inaccurate' | 'nullIsland' | null {
  if (ping.lat === 0 && ping.lng === 0) return 'nullIsland';
  return ping.accuracyM !== null && ping.accuracyM > WORST_ACCURACY_M ? 'inaccurate' : null;
}
