import { HOUR, toIso } from '@field-team-tracker/core/time';
import { describe, expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, ping, setNow, track, useServer } from './support';
import { storedPings, workDay } from './support/days';

const server = useServer();

describe('starts and ends', () => {
  test('a day starts only with consent', async () => {
    const employee = await server.newEmployee();
    const { status, body } = await employee.device.send('POST', '/companion/day/start', {
      at: toIso(at('09:00')),
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['consent']]);
    expect(await workDay(employee)).toBeNull();
  });

  test('hours are the difference of the times as shown', async () => {
    const day = await (await server.newEmployee()).work([], at('09:00:59'), at('17:05:01'));
    expect(day.workDay).toMatchObject({ hours: '8:05', activeMinutes: 485, open: false, notEnded: false });
  });

  test('a second start makes a break, with no distance across it', async () => {
    const employee = await server.newEmployee();
    await employee.work([ping(at('11:59'), 0)], at('09:00'), at('12:00'));
    const day = await employee.work([ping(at('13:01'), 5000)], at('13:00'), at('17:00'));
    expect(day.workDay).toMatchObject({ hours: '8:00', activeMinutes: 420, breakMinutes: 60, distanceM: 0 });
    expect(day.timeline.filter(({ kind }) => kind === 'break')).toMatchObject([
      { from: toIso(at('12:00')), to: toIso(at('13:00')) },
    ]);
  });

  test('a second start with no end before it makes no break', async () => {
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.send([ping(at('10:59'), 0)]);
    const day = await employee.work([ping(at('11:01'), 300)], at('11:00'), at('17:00'));
    expect(day.workDay).toMatchObject({ hours: '8:00', breakMinutes: 0, distanceM: 300 });
  });

  test('calls that are sent again, in any order, change nothing', async () => {
    const employee = await server.newEmployee();
    const calls = [
      () => employee.start(at('09:00')),
      () => employee.end(at('12:00')),
      () => employee.start(at('12:00')),
      () => employee.send([ping(at('13:00'), 0), ping(at('13:01'), 100)]),
      () => employee.end(at('17:00')),
    ];
    for (const call of calls) await call();
    const first = await workDay(employee);
    for (const call of calls.toReversed()) await call();
    await Promise.all(calls.map((call) => call()));
    expect(await workDay(employee)).toEqual(first);
    expect(first).toMatchObject({ hours: '8:00', distanceM: 100 });
  });

  test("a late end deletes its own stretch's later pings, and not the next stretch's", async () => {
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.start(at('13:00'));
    await employee.send(['12:00', '12:30', '13:00'].map((time) => ping(at(time), 0)));
    await employee.end(at('12:00'));
    expect((await storedPings(employee)).map(({ t }) => t)).toEqual([toIso(at('12:00')), toIso(at('13:00'))]);
  });

  test.each([
    ['the same day', at('12:00'), '4:00'],
    ['the next day', at('08:00', TUESDAY), '1:00'],
    ['a day long after', at('08:00', '2026-06-05'), '1:00'],
  ])('an end at the instant of a start on %s leaves the new work alone', async (_, instant, hours) => {
    const employee = await server.newEmployee();
    setNow(instant + HOUR);
    await employee.start(at('09:00'));
    const { date } = await employee.start(instant);
    await employee.send(track(instant, 60, 3, (index) => index * 100));
    await employee.end(instant);
    await employee.end(instant);
    expect(await workDay(employee, date)).toMatchObject({ open: true, hours, distanceM: 200 });
  });

  test('an end that overtakes a start still ends the day', async () => {
    const employee = await server.newEmployee();
    await employee.work([], at('09:00'), at('17:00'));
    await employee.start(at('13:00'));
    await employee.end(at('12:00'));
    expect(await workDay(employee)).toMatchObject({ hours: '8:00', activeMinutes: 420 });
  });

  test('an earlier start of the same date joins its day', async () => {
    const employee = await server.newEmployee();
    await employee.work([], at('13:00'), at('17:00'));
    const day = await employee.work([], at('09:00'), at('12:00'));
    expect(day.workDay).toMatchObject({ hours: '8:00', activeMinutes: 420, lateStart: false });
  });

  test('an end before any start is refused', async () => {
    const { device } = await server.newEmployee();
    expect((await device.send('POST', '/companion/day/end', { at: toIso(at('17:00')) })).status).toBe(422);
  });

  test('days may arrive in any order', async () => {
    const employee = await server.newEmployee();
    setNow(at('10:00', TUESDAY));
    await employee.start(at('09:00', TUESDAY));
    await employee.work([ping(at('10:00'), 0), ping(at('10:01'), 200)], at('09:00'), at('17:00'));
    expect(await workDay(employee)).toMatchObject({ hours: '8:00', distanceM: 200 });
    expect(await employee.live()).toMatchObject({ date: TUESDAY, status: 'offline', distanceTodayM: 0 });
  });

  test('a start is late once the grace period has passed, on working days only', async () => {
    const employee = await server.newEmployee();
    const late = async (time, date) => (await employee.start(at(time, date))).lateStart;
    const marks = [
      await late('09:30:59', MONDAY),
      await late('09:31', TUESDAY),
      await late('11:00', '2026-06-06'),
    ];
    expect(marks).toEqual([false, true, false]);
  });
});

describe('nights and zones', () => {
  test.each([[[]], [['01:00', '01:30']]])('a night shift is one row, with a break at %j', async (pause) => {
    const employee = await server.newEmployee();
    await employee.start(at('22:00'));
    if (pause.length) {
      await employee.end(at(pause[0], TUESDAY));
      await employee.start(at(pause[1], TUESDAY));
    }
    await employee.end(at('06:00', TUESDAY));
    await employee.work([], at('14:00', TUESDAY), at('16:00', TUESDAY));
    expect([(await workDay(employee)).hours, (await workDay(employee, TUESDAY)).hours]).toEqual([
      '8:00',
      '2:00',
    ]);
  });

  test.each([
    ['2026-10-24T22:00+02:00', '2026-10-25T06:00+01:00', '9:00'],
    ['2026-03-28T22:00+01:00', '2026-03-29T06:00+02:00', '7:00'],
  ])('hours are real time when the clocks change after %s', async (from, to, hours) => {
    const employee = await server.newEmployee('Europe/Berlin');
    expect((await employee.work([], Date.parse(from), Date.parse(to))).workDay.hours).toBe(hours);
  });

  test("a day has its company's date, and keeps its zone when that changes", async () => {
    const employee = await server.newEmployee('Asia/Kolkata');
    await employee.work([], at('23:30', '2026-03-01'), at('23:50', '2026-03-01'));
    await employee.owner.patch('/company', { timeZone: 'America/Denver' });
    const file = await employee.owner.get('/reports/attendance.csv?from=2026-03-02&to=2026-03-02');
    expect(file).toContain(',2026-03-02,05:00,05:20,0:20,');
  });

  test("a zone moved west does not merge tomorrow's work into today", async () => {
    const employee = await server.newEmployee('Asia/Tokyo');
    await employee.work([], at('00:00'), at('08:00'));
    await employee.owner.patch('/company', { timeZone: 'America/Denver' });
    const day = await employee.work([], at('00:00', TUESDAY), at('08:00', TUESDAY));
    expect([day.workDay.date, day.workDay.hours, (await workDay(employee)).hours]).toEqual([
      TUESDAY,
      '8:00',
      '8:00',
    ]);
  });
});
