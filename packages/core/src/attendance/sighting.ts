import type { LatLng } from '../route';
import type { Sighting } from '../status';
import type { DayProgress } from './progress';
import { lastOf, type DayRecord } from './record';
import type { DayFigures } from './figures';

export type LastPing = Pick<DayProgress, 'seenAt' | 'lat' | 'lng' | 'speedMps' | 'movedAt'>;

/** What is known of someone now. A start is a sign of life too, and nothing carries over a break. */
export function sightingOf(
  record: DayRecord,
  { periods, open, countedUntil }: DayFigures,
  { seenAt, lat, lng, speedMps, movedAt }: LastPing,
  now: number,
): Sighting & { place: LatLng | null } {
  const heardAt = Math.max(seenAt ?? 0, lastOf(record.stretches).from);
  const current = open && seenAt !== null && seenAt >= (periods.at(-1)?.from ?? 0);
  return {
    lastSeenAt: Math.min(heardAt, countedUntil, now),
    lastSpeedMps: current ? speedMps : null,
    movedAt: current ? movedAt : null,
    place: current && lat !== null && lng !== null ? { lat, lng } : null,
  };
}
