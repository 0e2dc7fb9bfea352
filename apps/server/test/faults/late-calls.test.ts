import { toIso } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, ping, useServer } from '../support';

// A manager corrects a day while the phone is out of reach, and the phone's own calls arrive afterwards.

const server = useServer();

async function startedAt(time) {
  const employee = await server.newEmployee();
  await employee.start(at(time));
  const correct = (date, field, instant) =>
    employee.owner.post(`/work-days/${employee.id}_${date}/corrections`, {
      [field]: toIso(instant),
      reason: 'Asked',
    });
  return { ...employee, correct, monday: async () => (await employee.day(MONDAY)).workDay };
}

test('an end from before the corrected start leaves no hours, never fewer', async () => {
  const { correct, end } = await startedAt('09:00');
  await correct(MONDAY, 'startAt', at('11:00'));
  expect(await end(at('10:00'))).toMatchObject({ minutes: 0, hours: '0:00', endAt: toIso(at('11:00')) });
});

test.each(['16:00', '19:00'])('a corrected end stands over a late break and an end at %s', async (time) => {
  const { correct, start, end } = await startedAt('09:00');
  await correct(MONDAY, 'endAt', at('17:00'));
  await end(at('12:00'));
  await start(at('13:00'));
  expect(await end(at(time))).toMatchObject({ hours: '8:00', breakMinutes: 60 });
});

test("a corrected end gives way to the next day's start", async () => {
  const { correct, start, monday } = await startedAt('18:00');
  await correct(MONDAY, 'endAt', at('08:00', TUESDAY));
  await start(at('06:00', TUESDAY));
  expect(await monday()).toMatchObject({ hours: '12:00', endAt: toIso(at('06:00', TUESDAY)) });
});

test("late pings and a late end count only up to the next day's corrected start", async () => {
  const { correct, start, send, end, monday } = await startedAt('22:00');
  await start(at('09:00', TUESDAY));
  await correct(TUESDAY, 'startAt', at('05:00', TUESDAY));

  await send([
    ping(at('03:00', TUESDAY), 0),
    ping(at('04:00', TUESDAY), 1000),
    ping(at('06:00', TUESDAY), 3000),
  ]);
  expect(await monday()).toMatchObject({ hours: '6:00', distanceM: 1000 });
  await end(at('07:00', TUESDAY));
  expect(await monday()).toMatchObject({ hours: '7:00', distanceM: 1000 });

  await correct(TUESDAY, 'startAt', at('09:00', TUESDAY));
  expect(await monday()).toMatchObject({ hours: '9:00', distanceM: 3000 });
});
