import { randomUUID } from 'node:crypto';
import { DAY, toIso } from '@field-team-tracker/core/time';
import { describe, expect, test } from 'vitest';
import { MONDAY, TUESDAY, at, ping, setNow, track, useServer } from './support';

const server = useServer();
const WEEK = `from=${MONDAY}&to=2026-06-07`;
const exported = async (company, query = WEEK) =>
  (await company.get(`/reports/attendance.csv?${query}`)).split('\r\n').slice(1, -1);

describe('the report', () => {
  test('has a row for each person and day, and totals that add up minutes', async () => {
    const company = await server.newCompany();
    const people = [await company.hire({ name: 'Rep B' }), await company.hire({ name: 'rep a' })];
    for (const day of [0, 1, 2]) {
      const from = at('09:00') + day * DAY;
      await people[0].work(track(from, 600, 3, (index) => index * 500));
    }
    await people[1].start(at('09:00'));
    await people[1].send([ping(at('09:30'), 0)]);

    const rows = await company.all(`/reports/attendance?${WEEK}`, 3);
    expect(rows.map(({ employeeName, hours }) => `${employeeName} ${hours}`)).toEqual([
      'rep a 0:30',
      'Rep B 0:20',
      'Rep B 0:20',
      'Rep B 0:20',
    ]);
    expect((await company.get(`/reports/attendance?${WEEK}&limit=1`)).totals).toMatchObject({
      days: 4,
      hours: '1:30',
      distanceM: 3000,
      byEmployee: [
        { employeeName: 'rep a', hours: '0:30' },
        { days: 3, hours: '1:00', distanceM: 3000 },
      ],
    });
    expect(await exported(company)).toEqual([
      'rep a,E2,2026-06-01,09:00,,0:30,0.00',
      ...['01', '02', '03'].map((day) => `Rep B,E1,2026-06-${day},09:00,09:20,0:20,1.00`),
    ]);
    expect(await exported(company, `${WEEK}&employeeIds=${people[1].id}`)).toHaveLength(1);
  });

  test('exports what the screen showed, though work has gone on since', async () => {
    setNow(at('10:00'));
    const company = await server.newCompany();
    const [driving, leaving, late] = [await company.hire(), await company.hire(), await company.hire()];
    for (const employee of [driving, leaving]) await employee.start(at('09:00'));
    await driving.send([ping(at('09:57'), 0), ping(at('09:58'), 1000)]);
    const screen = await company.get(`/reports/attendance?${WEEK}`);

    setNow(at('10:10'));
    await driving.send([ping(at('09:59'), 2000), ping(at('10:01'), 4000)]);
    await leaving.end(at('10:05'));
    await late.start(at('10:05'));
    expect(await company.get(`/reports/attendance?${WEEK}&asOf=${screen.asOf}`)).toEqual(screen);
    expect(await exported(company, `${WEEK}&asOf=${screen.asOf}`)).toEqual([
      'Employee 1,E1,2026-06-01,09:00,,1:00,1.00',
      'Employee 2,E2,2026-06-01,09:00,,1:00,0.00',
    ]);
  });

  test('exports the distance on screen after older pings have filled a silence', async () => {
    setNow(at('10:00'));
    const employee = await server.newEmployee();
    await employee.start(at('09:00'));
    await employee.send([ping(at('09:00'), 0), ping(at('10:00'), 0)]);
    await employee.send(track(at('09:00'), 60, 60, (index) => Math.min(index, 60 - index) * 500));
    const { asOf, totals } = await employee.owner.get(`/reports/attendance?${WEEK}`);
    expect(totals.distanceM).toBe(30_000);

    setNow(at('10:05'));
    await employee.send([ping(at('10:05'), 400, { speedMps: 1.4 })]);
    expect(await exported(employee.owner, `${WEEK}&asOf=${asOf}`)).toEqual([
      'Employee 1,E1,2026-06-01,09:00,,1:00,30.00',
    ]);
  });

  test('keeps exported text as text, and stored text as typed', async () => {
    const company = await server.newCompany();
    const names = ['=1+1', '+1', '-1', 'a;=1', 'Say "hi", all', 'Zoë Müller'];
    for (const [index, name] of names.entries())
      await (await company.hire({ name, code: `@${index}` })).work([], at('09:00'), at('10:00'));
    const file = await company.get(`/reports/attendance.csv?${WEEK}`);
    expect(file.startsWith('\uFEFFemployee,code,date,start,end,hours,distance_km\r\n')).toBe(true);
    expect((await exported(company)).map((line) => line.slice(0, line.indexOf(',2026')))).toEqual([
      "'+1,'@1",
      "'-1,'@2",
      "'=1+1,'@0",
      `"a;=1",'@3`,
      `"Say ""hi"", all",'@4`,
      "Zoë Müller,'@5",
    ]);
    expect((await company.all('/employees')).map(({ name }) => name).sort()).toEqual(names.toSorted());
  });

  test.each([
    ['from=2026-01-01&to=2027-01-02', '366'],
    ['from=2026-01-02&to=2026-01-01', 'before'],
    ['from=2026-02-30&to=2026-03-01', 'YYYY-MM-DD'],
  ])('refuses %s', async (range, words) => {
    const company = await server.newCompany();
    for (const path of ['attendance', 'attendance.csv']) {
      expect(await company.send('GET', `/reports/${path}?${range}`)).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining(words) },
      });
    }
  });
});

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
