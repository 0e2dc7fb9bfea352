import { randomUUID } from 'node:crypto';
import { toIso } from '@field-team-tracker/core/time';
import { describe, expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, ping, setNow, track, useServer } from './support';
import { WEEK, exported } from './support/days';

const server = useServer();

describe('a correction', () => {
  const reason = 'Confirmed by phone';
  const steady = track(at('09:00'), 600, 49, (index) => index * 1000);
  const correct = (employee, times, fields) =>
    employee.owner.send('POST', `/work-days/${employee.id}_${MONDAY}/corrections`, {
      reason,
      ...Object.fromEntries(Object.entries(times).map(([name, instant]) => [name, toIso(instant)])),
      ...fields,
    });

  test('moves the hours and the distance, keeps every ping, and leaves a trail', async () => {
    const employee = await server.newEmployee();
    const { workDay } = await employee.work(steady);
    const id = randomUUID();
    for (let sent = 0; sent < 2; sent += 1)
      await correct(employee, { startAt: at('10:00'), endAt: at('16:00') }, { id });
    expect(await exported(employee.owner)).toEqual(['Employee 1,E1,2026-06-01,10:00,16:00,6:00,36.00']);
    expect((await employee.owner.get(`/reports/attendance?${WEEK}`)).totals).toMatchObject({
      hours: '6:00',
      distanceM: 36_000,
    });
    expect((await employee.day(MONDAY)).corrections).toMatchObject([
      {
        field: 'start',
        originalAt: toIso(at('09:00')),
        correctedAt: toIso(at('10:00')),
        reason,
        authorName: 'Owner',
      },
      { field: 'end', originalAt: toIso(at('17:00')) },
    ]);
    expect(await employee.owner.all(`/work-days/${workDay.id}/pings`)).toHaveLength(49);
    expect((await correct(employee, { endAt: at('17:30') })).body).toMatchObject({
      hours: '7:30',
      distanceM: 42_000,
      corrected: true,
    });
  });

  test('ends a forgotten day, and counts the pings that it covers', async () => {
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.send(track(at('19:00'), 600, 20, (index) => index * 1000));
    const { body } = await correct(employee, { endAt: at('21:00') });
    expect(body).toMatchObject({ hours: '12:00', distanceM: 12_000, notEnded: false });
  });

  test('does not cut off work that starts afterwards', async () => {
    setNow(at('13:00'));
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await correct(employee, { endAt: at('12:00') });
    expect((await employee.live()).status).toBe('ended');
    setNow(at('18:00'));
    expect((await employee.work([], at('14:00'), at('17:00'))).workDay).toMatchObject({
      hours: '8:00',
      breakMinutes: 120,
    });
  });

  test('of the end keeps the break that an earlier one made', async () => {
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await correct(employee, { endAt: at('12:00') });
    await employee.work(steady, at('13:00'), at('17:00'));
    await correct(employee, { endAt: at('15:00') });
    expect((await correct(employee, { endAt: at('16:00') })).body).toMatchObject({
      hours: '7:00',
      breakMinutes: 60,
      distanceM: 36_000,
    });
  });

  test('is exported with its distance while the phone pings on', async () => {
    setNow(at('17:00'));
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    for (const pings of [steady.slice(0, -1), steady.slice(-1)]) await employee.send(pings);
    setNow(at('17:02'));
    await correct(employee, { endAt: at('12:00') });
    setNow(at('17:05'));
    await employee.send([ping(at('17:05'), 48_000)]);
    for (const loaded of ['17:01', '17:03']) {
      expect(await exported(employee.owner, `${WEEK}&asOf=${toIso(at(loaded))}`)).toEqual([
        'Employee 1,E1,2026-06-01,09:00,12:00,3:00,18.00',
      ]);
    }
  });

  test.each([
    ['18:10', '09:00', '11:00'],
    ['17:50', '18:10', '1:50'],
  ])("of a start from %s to %s pays nothing for a forgotten end's night", async (from, to, hours) => {
    const employee = await server.newEmployee();
    await employee.start(at(from));
    await employee.send(track(at(from), 300, 160, () => 0));
    expect((await correct(employee, { startAt: at(to) })).body).toMatchObject({ hours, notEnded: true });
  });

  test('is late or not by the shift that it moves the start to', async () => {
    const employee = await server.newEmployee();
    await employee.owner.patch('/company', { dayStart: '22:00', dayEnd: '06:00', workingDays: [0, 1] });
    await employee.work([], at('05:00'), at('05:01'));
    await employee.work([], at('22:00'), at('06:00', TUESDAY));
    expect((await correct(employee, { startAt: at('22:00') })).body).toMatchObject({
      hours: '8:00',
      lateStart: false,
    });
  });

  test('within a shift keeps the working hours of the time', async () => {
    const employee = await server.newEmployee();
    await employee.work([], at('10:00'), at('17:00'));
    await employee.owner.patch('/company', { dayStart: '07:00' });
    expect((await correct(employee, { startAt: at('09:00') })).body.lateStart).toBe(false);
  });

  test('can drop a stretch, or move the day clear of what was recorded', async () => {
    const employee = await server.newEmployee();
    await employee.work([], at('09:00'), at('12:00'));
    await employee.work([], at('13:00'), at('17:00'));
    expect((await correct(employee, { endAt: at('11:00') })).body).toMatchObject({
      hours: '2:00',
      breakMinutes: 0,
    });
    expect((await correct(employee, { startAt: at('05:00'), endAt: at('08:00') })).body).toMatchObject({
      hours: '3:00',
      breakMinutes: 0,
    });
    expect((await correct(employee, { startAt: at('18:00'), endAt: at('22:00') })).body).toMatchObject({
      hours: '4:00',
      breakMinutes: 0,
    });
  });

  test.each([
    ['startAt', { startAt: at('17:00') }],
    ['startAt', { startAt: at('23:00', '2026-05-31') }],
    ['endAt', { endAt: at('09:00') }],
    ['endAt', { endAt: at('09:01', TUESDAY) }],
    ['endAt', {}],
  ])('names %s when the times cannot stand: %j', async (field, times) => {
    const employee = await server.newEmployee();
    await employee.work([], at('09:00'), at('17:00'));
    await employee.start(at('09:00', TUESDAY));
    const { status, body } = await correct(employee, times);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    expect(await employee.day(MONDAY)).toMatchObject({ corrections: [], workDay: { hours: '8:00' } });
  });
});
