import { DAY, HOUR, MINUTE, toIso } from './units';
import { zoneOffset } from './zone-offset';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** YYYY-MM-DD on the zone's calendar. */
export const localDate = (instant: number, zone: string) =>
  toIso(instant + zoneOffset(instant, zone)).slice(0, 10);

/** HH:mm on the zone's clocks. */
export function localTime(instant: number, zone: string): string {
  const sinceMidnight = (instant + zoneOffset(instant, zone)) % DAY;
  return `${twoDigits(Math.floor(sinceMidnight / HOUR))}:${twoDigits(Math.floor(sinceMidnight / MINUTE) % 60)}`;
}

/** When the zone's clocks show this date and time: the first of a repeated hour, and just past a skipped one. */
export function instantAt(date: string, time: string, zone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const byEarlierOffset = wallClock - zoneOffset(wallClock - DAY, zone);
  const byLaterOffset = wallClock - zoneOffset(wallClock + DAY, zone);
  const fits = (instant: number) => instant + zoneOffset(instant, zone) === wallClock;
  return !fits(byEarlierOffset) && fits(byLaterOffset) ? byLaterOffset : byEarlierOffset;
}

/** 485 as "8:05". */
export const formatHours = (minutes: number) => `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
