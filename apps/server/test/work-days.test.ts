import { DAY, HOUR, MINUTE, toIso } from '@field-team-tracker/core/time';
import { describe, expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, ping, setNow, track, useServer } from './support';

const server = useServer();
const workDay = async (employee, date = MONDAY) => (await employee.day(date)).workDay;
const storedPings = (employee, date = MONDAY) =>
  employee.owner.all(`/work-days/${employee.id}_${date}/pings`);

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

describe('a day that nobody ends', () => {
  const allNight = track(at('09:00'), 300, 280, (index) => index * 100);

  test('counts up to now, and is flagged two hours past the end of work', async () => {
    const employee = await server.newEmployee();
    setNow(at('20:00'));
    expect(await employee.start(at('09:00'))).toMatchObject({ hours: '11:00', open: true, notEnded: false });
    setNow(at('20:01'));
    expect(await workDay(employee)).toMatchObject({
      hours: '11:01',
      open: true,
      notEnded: true,
      endAt: null,
    });
  });

  test('closes at its last ping when the next day starts', async () => {
    const employee = await server.newEmployee();
    setNow(at('08:00', TUESDAY));
    await employee.start(at('09:00'));
    await employee.send([ping(at('17:40'), 0)]);
    expect((await employee.start(at('08:00', TUESDAY))).date).toBe(TUESDAY);
    expect(await workDay(employee)).toMatchObject({
      hours: '8:40',
      open: false,
      notEnded: true,
      endAt: null,
    });
  });

  test('closes at its start after 24 hours with no ping', async () => {
    const employee = await server.newEmployee();
    setNow(at('09:00') + DAY - 1);
    expect((await employee.start(at('09:00'))).hours).toBe('23:59');
    setNow(at('09:00') + DAY);
    expect(await workDay(employee)).toMatchObject({ hours: '0:00', open: false, notEnded: true });
  });

  test("earns no night's hours or distance, until a real end covers them", async () => {
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.send(allNight);
    await employee.start(at('09:00', TUESDAY));
    const day = await employee.day(MONDAY);
    expect(day.workDay).toMatchObject({ hours: '11:00', distanceM: 13_200, notEnded: true });
    expect(day.pings.total).toBe(133);
    await employee.end(at('22:00'));
    expect(await workDay(employee)).toMatchObject({ hours: '13:00', distanceM: 15_600, notEnded: false });
  });

  test('hands the pings that came after a late start to the new day', async () => {
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.send(track(at('07:59', TUESDAY), 60, 3, (index) => index * 100));
    await employee.start(at('08:00', TUESDAY));
    expect([(await storedPings(employee)).length, (await workDay(employee, TUESDAY)).distanceM]).toEqual([
      1, 100,
    ]);
  });

  test('that is ended next morning does not swallow the new day', async () => {
    const employee = await server.newEmployee();
    await employee.work([], at('09:00'), at('08:58', TUESDAY));
    expect((await employee.start(at('09:00', TUESDAY))).date).toBe(TUESDAY);
    expect(await workDay(employee)).toMatchObject({ hours: '23:58', veryLong: true });
  });

  test('keeps its ended hours when only a late evening start is left open', async () => {
    const employee = await server.newEmployee();
    await employee.work([ping(at('20:30'), 0), ping(at('20:31'), 100)], at('09:00'), at('21:00'));
    await employee.start(at('23:00'));
    await employee.send([ping(at('23:01'), 0), ping(at('23:02'), 100)]);
    expect(await workDay(employee)).toMatchObject({ hours: '12:00', distanceM: 100, notEnded: true });
  });

  test('follows a change of working hours while it is open, and not afterwards', async () => {
    const employee = await server.newEmployee();
    setNow(at('08:30', TUESDAY));
    await employee.start(at('09:00'));
    await employee.send(allNight);
    await employee.owner.patch('/company', { dayEnd: '17:00' });
    setNow(at('09:00') + DAY + HOUR);
    await employee.owner.patch('/company', { dayEnd: '12:00' });
    expect(await workDay(employee)).toMatchObject({ hours: '10:00', distanceM: 12_000 });
  });
});

describe('deactivating', () => {
  test('ends an open day, unpairs the phone and keeps the history', async () => {
    setNow(at('12:00'));
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.owner.delete(`/employees/${employee.id}`);
    expect(await employee.owner.get(`/employees/${employee.id}`)).toMatchObject({
      active: false,
      paired: false,
    });
    expect((await employee.device.send('POST', '/companion/pings', { pings: [] })).status).toBe(401);
    setNow(at('12:00') + 30 * MINUTE);
    expect(await employee.owner.all(`/reports/attendance?from=${MONDAY}&to=${MONDAY}`)).toMatchObject([
      { hours: '3:00', endAt: toIso(at('12:00')) },
    ]);
  });

  test('pays nothing for the night of a forgotten end', async () => {
    setNow(at('08:00', TUESDAY));
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.send([ping(at('17:00'), 0)]);
    await employee.owner.patch(`/employees/${employee.id}`, { active: false });
    expect(await workDay(employee)).toMatchObject({ hours: '8:00', open: false, notEnded: true });
  });
});
