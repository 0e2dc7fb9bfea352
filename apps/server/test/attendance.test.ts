import { DAY } from '@field-team-tracker/core/time';
import { describe, expect, test } from 'vitest';
import { at, ping, setNow, track, useServer } from './support';
import { WEEK, exported } from './support/days';

const server = useServer();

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

  test('exports no distance for a day that had no pings on screen, and never for one that had', async () => {
    setNow(at('10:00'));
    const company = await server.newCompany();
    const [silent, heard] = [await company.hire(), await company.hire()];
    for (const employee of [silent, heard]) await employee.start(at('09:00'));
    await heard.send([ping(at('09:00'), 0), ping(at('10:00'), 3000)]);
    const { asOf } = await company.get(`/reports/attendance?${WEEK}`);

    setNow(at('10:05'));
    await silent.send([ping(at('10:01'), 0), ping(at('10:05'), 2000, { speedMps: 9 })]);
    await heard.send([ping(at('09:30'), 1500)]);
    expect(await exported(company, `${WEEK}&asOf=${asOf}`)).toEqual([
      'Employee 1,E1,2026-06-01,09:00,,1:00,0.00',
      'Employee 2,E2,2026-06-01,09:00,,1:00,3.00',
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
