import { DAY, HOUR, MINUTE, toIso } from '@field-team-tracker/core/time';
import { describe, expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, ping, setNow, track, useServer } from './support';
import { storedPings, workDay } from './support/days';

const server = useServer();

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

  test('closes 24 hours after its first start, also when it had a break', async () => {
    const employee = await server.newEmployee();
    setNow(at('09:00', TUESDAY));
    await employee.work([], at('09:00'), at('12:00'));
    await employee.start(at('13:00'));
    await employee.send([ping(at('17:40'), 0)]);
    expect(await workDay(employee)).toMatchObject({ hours: '8:40', activeMinutes: 460, open: false });
  });

  test("stays open through a second shift that starts late on the day's date", async () => {
    const employee = await server.newEmployee();
    setNow(at('05:00', TUESDAY));
    await employee.work([], at('00:10'), at('06:00'));
    expect(await employee.start(at('22:00'))).toMatchObject({ date: MONDAY, open: true, activeMinutes: 770 });
  });

  test('keeps what comes after 24 hours, which counts once a real end covers it', async () => {
    const employee = await server.newEmployee();
    await employee.start(at('19:00'));
    const receipt = await employee.send(track(at('19:00'), 3600, 27, (index) => index * 1000));
    expect(receipt.accepted).toBe(27);
    expect(await workDay(employee)).toMatchObject({ hours: '24:00', distanceM: 24_000, notEnded: true });
    const ended = await employee.end(at('21:00', TUESDAY));
    expect(ended).toMatchObject({ hours: '26:00', distanceM: 26_000, notEnded: false, veryLong: true });
  });

  test('takes no ping and no end after 48 hours', async () => {
    const employee = await server.newEmployee();
    const tooLate = at('09:01') + 2 * DAY;
    await employee.start(at('09:00'));
    expect((await employee.send([ping(at('17:00'), 0), ping(tooLate, 0)])).accepted).toBe(1);
    expect(await employee.end(tooLate)).toMatchObject({ hours: '8:00', notEnded: true });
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

  test.each([
    ['09:00', '23:58'],
    ['14:00', '18:58'],
  ])('from %s, ended next morning, does not swallow the new day', async (start, hours) => {
    const employee = await server.newEmployee();
    await employee.work([], at(start), at('08:58', TUESDAY));
    expect((await employee.start(at('09:00', TUESDAY))).date).toBe(TUESDAY);
    expect(await workDay(employee)).toMatchObject({ hours, veryLong: true });
  });

  test.each([
    ['20:00', '12:30', '07:55'],
    ['22:00', '14:00', '06:05'],
  ])('does not swallow the new day where work goes on to %s', async (dayEnd, start, morning) => {
    const employee = await server.newEmployee();
    await employee.owner.patch('/company', { dayEnd });
    await employee.work([], at(start), at(morning, TUESDAY));
    expect((await employee.start(at(morning, TUESDAY) + MINUTE)).date).toBe(TUESDAY);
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

  test('ends a day that was started again by a clock that is ahead', async () => {
    setNow(at('12:00'));
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.start(at('12:03'));
    await employee.owner.patch(`/employees/${employee.id}`, { active: false });
    expect(await workDay(employee)).toMatchObject({ hours: '3:03', open: false });
  });

  test('is a break for someone who is back on the same date', async () => {
    setNow(at('12:00'));
    const { id, owner, start } = await server.newEmployee();
    await start(at('09:00'));
    for (const active of [false, true]) await owner.patch(`/employees/${id}`, { active });
    const { code } = await owner.post(`/employees/${id}/pairing-code`, {});
    const device = server.caller((await server.caller().post('/companion/pair', { code })).token);
    setNow(at('15:00'));
    const day = await device.post('/companion/day/start', { at: toIso(at('14:00')), consent: true });
    expect(day).toMatchObject({ hours: '6:00', activeMinutes: 240, open: true });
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
