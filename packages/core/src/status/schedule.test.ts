import { expect, test } from 'vitest';
import { dueShiftDate, notEndedAfter } from './schedule';

const NIGHTS = {
  timeZone: 'Asia/Kolkata',
  workingDays: [1, 2, 3, 4, 5],
  holidays: ['2026-06-03'],
  dayStart: '23:45',
  dayEnd: '06:00',
  graceMinutes: 30,
};

test.each([
  ['2026-06-02T00:15', null],
  ['2026-06-02T00:16', '2026-06-01'],
  ['2026-06-02T06:00', null],
  ['2026-06-04T01:00', null],
  ['2026-06-06T01:00', '2026-06-05'],
  ['2026-06-08T01:00', null],
])('at %s, the night shift that is due is that of %s', (now, date) => {
  expect(dueShiftDate(NIGHTS, Date.parse(`${now}+05:30`))).toBe(date);
});

test.each([
  ['2026-06-01T09:00+02:00', '18:00', '2026-06-01T20:00+02:00'],
  ['2026-06-01T18:00+02:00', '18:00', '2026-06-02T20:00+02:00'],
  ['2026-03-28T22:00+01:00', '06:00', '2026-03-29T08:00+02:00'],
  ['2026-10-24T17:00+02:00', '01:30', '2026-10-25T02:30+01:00'],
])('a day from %s, where work ends at %s, is not ended after %s', (start, dayEnd, flagged) => {
  expect(notEndedAfter(Date.parse(start), dayEnd, 'Europe/Berlin')).toBe(Date.parse(flagged));
});
