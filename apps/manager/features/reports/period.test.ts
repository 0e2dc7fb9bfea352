import { rangeLabel, rangeOf } from './period';

const WEEKDAYS = [1, 2, 3, 4, 5];

test.each([
  ['today', '2027-01-06', WEEKDAYS, '2027-01-06', '2027-01-06'],
  ['thisWeek', '2027-01-04', WEEKDAYS, '2027-01-04', '2027-01-04'],
  ['thisWeek', '2027-01-10', WEEKDAYS, '2027-01-04', '2027-01-10'],
  ['thisWeek', '2027-01-06', [0, 1, 2, 3, 4], '2027-01-03', '2027-01-06'],
  ['thisWeek', '2027-01-06', [6, 0, 1, 2, 3, 4], '2027-01-02', '2027-01-06'],
  ['thisWeek', '2027-01-06', [0, 1, 2, 3, 4, 5, 6], '2027-01-04', '2027-01-06'],
  ['lastWeek', '2027-01-06', WEEKDAYS, '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-31', WEEKDAYS, '2027-01-01', '2027-01-31'],
  ['lastMonth', '2027-01-06', WEEKDAYS, '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', WEEKDAYS, '2028-02-01', '2028-02-29'],
])('%s on %s, working on days %j', (preset, today, workingDays, from, to) => {
  expect(rangeOf(preset, today, workingDays)).toEqual({ from, to });
});

test.each([
  ['2027-01-06', '2027-01-06', '6 Jan 2027'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan 2027'],
  ['2027-01-25', '2027-02-01', '25 Jan – 1 Feb 2027'],
  ['2026-01-04', '2027-01-03', '4 Jan 2026 – 3 Jan 2027'],
])('%s to %s reads "%s"', (from, to, label) => {
  expect(rangeLabel({ from, to })).toBe(label);
});
