import { localDate, localTime } from '@field-team-tracker/core/time';
import { serverNow } from '@/api';
import { formatDate } from '@/i18n/dates';

/** "10:42" in the company's zone, with the date in front if it was not today. */
export function describeMoment(instant: number, zone: string): string {
  const date = localDate(instant, zone);
  const time = localTime(instant, zone);
  return date === localDate(serverNow(), zone) ? time : `${formatDate(date, 'd MMM')}, ${time}`;
}
