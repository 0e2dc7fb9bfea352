import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  HOUR,
  MINUTE,
  addDays,
  formatHours,
  instantAt,
  isTimeZone,
  localDate,
  localTime,
  toIso,
  weekdayOf,
} from '.';

const ZONES = [
  'Africa/Casablanca',
  'America/Havana',
  'America/Nuuk',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Marquesas',
];
const FROM = Date.parse('2026-01-01');

const clockOf = (timeZone) =>
  new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
const shown = (instant, zone) => `${localDate(instant, zone)} ${localTime(instant, zone)}`;

test.each(ZONES)("dates and times in %s are the engine's own, at every hour of a year", (zone) => {
  const clock = clockOf(zone);
  const hours = Array.from({ length: 365 * 24 }, (_, hour) => FROM + hour * HOUR);
  const instants = hours.flatMap((instant) => [instant - 1, instant, instant + 30 * MINUTE]);
  expect(instants.filter((instant) => shown(instant, zone) !== clock.format(instant)).map(toIso)).toEqual([]);
});

test('a date and time lead back to the first instant that shows them', () => {
  const minutes = fc.integer({ min: 0, max: 5 * 365 * 24 * 60 });
  const property = fc.property(fc.constantFrom(...ZONES), minutes, (zone, minute) => {
    const instant = FROM + minute * MINUTE;
    const found = instantAt(localDate(instant, zone), localTime(instant, zone), zone);
    expect(shown(found, zone)).toBe(shown(instant, zone));
    expect(found).toBeLessThanOrEqual(instant);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['2026-03-29', '02:30', 'Europe/Berlin', '2026-03-29T03:30+02:00'],
  ['2026-10-25', '02:30', 'Europe/Berlin', '2026-10-25T02:30+02:00'],
  ['2026-09-06', '00:00', 'America/Santiago', '2026-09-06T01:00-03:00'],
  ['2026-10-04', '02:15', 'Australia/Lord_Howe', '2026-10-04T02:45+11:00'],
])('%s %s in %s, which is skipped or repeated, is %s', (date, time, zone, instant) => {
  expect(instantAt(date, time, zone)).toBe(Date.parse(instant));
});

test('the calendar knows leap days, and that 0 is Sunday', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual(['2028-02-29', '2026-12-31']);
  expect(weekdayOf('2026-06-07')).toBe(0);
});

test('hours go on past 24', () => {
  expect([0, 485, 6001].map(formatHours)).toEqual(['0:00', '8:05', '100:01']);
});

test('a zone is a name, not an offset', () => {
  expect(['Asia/Kolkata', 'UTC', '+05:30', 'Mars/Base'].map(isTimeZone)).toEqual([true, true, false, false]);
});
