import { DAY, HOUR } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { MONDAY, at, setNow, useServer } from './support';

const server = useServer();

async function teamOf(size) {
  const owner = await server.newCompany();
  const people = [];
  while (people.length < size) people.push(await owner.hire());
  return {
    owner,
    people,
    report: () => owner.get(`/reports/attendance?from=${MONDAY}&to=${MONDAY}&limit=500`),
  };
}

test('new working hours reach every open day, however many there are', async () => {
  setNow(at('23:00'));
  const { owner, people, report } = await teamOf(25);
  const hourly = Array.from({ length: 14 }, (_, hour) => ({
    t: new Date(at('09:00') + hour * HOUR),
    lat: 51 + hour / 100,
    lng: 0.1,
  }));
  for (const employee of people) {
    await employee.start(at('09:00'));
    await employee.send(hourly);
  }
  await owner.patch('/company', { dayEnd: '15:00' });
  setNow(at('10:00') + DAY);
  expect((await report()).items.map(({ hours }) => hours)).toEqual(people.map(() => '8:00'));
});

test("a large team's totals are the sums of its rows, ended or open", async () => {
  setNow(at('18:00'));
  const { people, report } = await teamOf(105);
  for (const [index, employee] of people.entries()) {
    await employee.start(at('09:00') + index * 60_000);
    if (index % 2) await employee.end(at('17:00'));
  }
  const { items, totals } = await report();
  const ownMinutes = ({ employeeId, minutes }) => [employeeId, minutes];
  expect(totals.byEmployee.map(ownMinutes)).toEqual(items.map(ownMinutes));
  expect(totals).toMatchObject({ days: 105, minutes: 53 * 540 + 52 * 480 - (104 * 105) / 2 });
}, 60_000);
