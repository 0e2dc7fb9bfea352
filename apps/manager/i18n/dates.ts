import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';

/** Writes a YYYY-MM-DD date. It is read at noon, since the device's zone may skip midnight. */
export const formatDate = (date: string, pattern: string) => format(parseISO(`${date}T12:00`), pattern);

/** "Wed 6 Jan 2027". */
export const fullDateLabel = (date: string) => formatDate(date, 'EEE d MMM yyyy');

/** "Wed 6 Jan", with the year when it is not that of `today`. */
export const dateLabel = (date: string, today: string) =>
  date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'EEE d MMM') : fullDateLabel(date);

/** "Sun" for 0. */
export const weekdayLabel = (weekday: number) => format(setDay(0, weekday), 'EEE');
