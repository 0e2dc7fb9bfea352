import { localDate, localTime } from '@field-team-tracker/core/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { serverNow } from '@/api';

/** "10:42" in the company's zone, with the date in front if it was not today. */
export function describeMoment(instant: number, zone: string): string {
  const date = localDate(instant, zone);
  const time = localTime(instant, zone);
  return date === localDate(serverNow(), zone) ? time : `${format(parseISO(date), 'd MMM')}, ${time}`;
}
