import { localDate, localTime, toIso } from '@field-team-tracker/core/time';
import { serverNow, useCompany, useToday } from '@/api';
import { zoneNote } from '@/features/day/day-times';
import { dateLabel } from '@/i18n/dates';

/** "Wed 6 Jan, 10:42" in the company's zone. */
export function useDateAndTime(instant: string): string {
  const { timeZone } = useCompany();
  const today = useToday();
  const at = Date.parse(instant);
  return `${dateLabel(localDate(at, timeZone), today)}, ${localTime(at, timeZone)}`;
}

/** Names the company's zone, if this device's clock differs. */
export const useZoneNote = () => zoneNote({ startAt: toIso(serverNow()), timeZone: useCompany().timeZone });
