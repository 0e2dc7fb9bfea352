import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY, MINUTE } from './units';

// Some phones know these zones only by their older names.
const OLDER_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

const portableName = (zone: string) => OLDER_NAMES[zone] ?? zone;

/** Today's name for a zone that a device reports by an older one. */
export const currentZoneName = (zone: string) =>
  Object.keys(OLDER_NAMES).find((name) => OLDER_NAMES[name] === zone) ?? zone;

export function isTimeZone(zone: string): boolean {
  // Newer engines also take "+05:30", which would never follow a clock change.
  if (!/^[A-Z][\w+/-]{1,63}$/.test(zone)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: portableName(zone) }).format(0);
    return true;
  } catch {
    return false;
  }
}

function lookUpOffset(instant: number, zone: string): number {
  const offset = Number(formatInTimeZone(instant, portableName(zone), 'xx'));
  return (Math.trunc(offset / 100) * 60 + (offset % 100)) * MINUTE;
}

const MAX_REMEMBERED_DAYS = 2000;
/** By zone and UTC day: the offset that holds all day, or null on a day when the clocks change. */
const steadyOffsets = new Map<string, Map<number, number | null>>();

/** How far the zone's clocks are ahead of UTC. Remembered, since a report asks tens of thousands of times. */
export function zoneOffset(instant: number, zone: string): number {
  let days = steadyOffsets.get(zone);
  if (!days || days.size > MAX_REMEMBERED_DAYS) steadyOffsets.set(zone, (days = new Map()));
  const day = Math.floor(instant / DAY);
  if (!days.has(day)) {
    const atMidnight = lookUpOffset(day * DAY, zone);
    days.set(day, atMidnight === lookUpOffset((day + 1) * DAY, zone) ? atMidnight : null);
  }
  return days.get(day) ?? lookUpOffset(instant, zone);
}
