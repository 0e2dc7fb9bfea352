import { expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, setNow, track, useServer } from './support';
import { workDay } from './support/days';

const server = useServer();
const [WEDNESDAY, THURSDAY] = ['2026-06-03', '2026-06-04'];

async function onNights() {
  const employee = await server.newEmployee();
  await employee.owner.patch('/company', { dayStart: '22:00', dayEnd: '06:00' });
  return employee;
}

/** Monday's shift was begun after midnight, so it has taken Tuesday's date. */
async function lateOnMonday() {
  const employee = await onNights();
  await employee.work([], at('00:10', TUESDAY), at('06:00', TUESDAY));
  return employee;
}

test('one start after midnight does not split every later night at its break', async () => {
  const employee = await lateOnMonday();
  for (const [evening, morning] of [
    [TUESDAY, WEDNESDAY],
    [WEDNESDAY, THURSDAY],
  ]) {
    await employee.work([], at('22:00', evening), at('01:00', morning));
    await employee.work([], at('01:30', morning), at('06:00', morning));
  }
  expect(await employee.owner.all(`/reports/attendance?from=${MONDAY}&to=${THURSDAY}`)).toMatchObject([
    { date: TUESDAY, activeMinutes: 350 + 450, veryLong: true },
    { date: WEDNESDAY, hours: '8:00', activeMinutes: 450, lateStart: false },
  ]);
});

test("a date's second shift has its own end of work, and counts though nobody ends it", async () => {
  setNow(at('22:05', TUESDAY));
  const employee = await lateOnMonday();
  expect(await employee.start(at('22:00', TUESDAY))).toMatchObject({ open: true, notEnded: false });
  await employee.owner.patch('/company', { graceMinutes: 10 });
  setNow(at('12:00', WEDNESDAY));
  await employee.send(track(at('22:00', TUESDAY), 300, 97, (index) => index * 500));
  expect(await workDay(employee, TUESDAY)).toMatchObject({
    activeMinutes: 350 + 480,
    distanceM: 48_000,
    notEnded: true,
  });
});

test('a start after midnight with no end before it continues the shift', async () => {
  const employee = await onNights();
  await employee.start(at('22:00'));
  const day = await employee.work([], at('02:00', TUESDAY), at('06:00', TUESDAY));
  expect(day.workDay).toMatchObject({ date: MONDAY, hours: '8:00', notEnded: false });
});

test.each([
  ['14:00', '05:50'],
  ['22:00', '14:00'],
  ['22:00', '21:55'],
])('a day left open from %s does not take in a start at %s on the next date', async (first, second) => {
  const employee = await onNights();
  await employee.start(at(first));
  expect((await employee.start(at(second, TUESDAY))).date).toBe(TUESDAY);
});
