import { DAY, toIso } from './units';

// A date is YYYY-MM-DD. JavaScript reads that as midnight UTC, where no clock ever changes.

export const addDays = (date: string, days: number) => toIso(Date.parse(date) + days * DAY).slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay();
