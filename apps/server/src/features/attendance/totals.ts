import type { AttendanceReport, AttendanceTotal } from '@field-team-tracker/core/contract';
import { formatHours } from '@field-team-tracker/core/time';
import { sql, type SqlBool } from 'kysely';
import type { ReportScope } from './scope';
import { figuresOfRow, withFigures } from './work-days';

type Sums = Omit<AttendanceTotal, 'hours'>;
type PersonSums = Sums & { employeeId: string; name: string; sortName: string };

const add = (a: Sums, b: Sums): Sums => ({
  days: a.days + b.days,
  minutes: a.minutes + b.minutes,
  activeMinutes: a.activeMinutes + b.activeMinutes,
  distanceM: a.distanceM + b.distanceM,
});

const NOTHING: Sums = { days: 0, minutes: 0, activeMinutes: 0, distanceM: 0 };
const toTotal = (sums: Sums): AttendanceTotal => ({
  ...add(NOTHING, sums),
  hours: formatHours(sums.minutes),
});

/** The database adds up the ended days. The few that depend on the time are worked out here. */
export async function readTotals({
  days,
  asOf,
}: ReportScope): Promise<NonNullable<AttendanceReport['totals']>> {
  const settled = sql<SqlBool>`(minutes is not null and "changedAt" <= ${asOf} and "updatedAt" <= ${asOf})`;
  const ended: PersonSums[] = await days
    .where(settled)
    .groupBy('employees.key')
    .select(({ fn }) => [
      'employees.id as employeeId',
      'name',
      'sortName',
      fn.countAll<number>().as('days'),
      fn.sum<number>('minutes').as('minutes'),
      fn.sum<number>('activeMinutes').as('activeMinutes'),
      fn.sum<number>('distanceM').as('distanceM'),
    ])
    .execute();
  const others = await withFigures(days, asOf)
    .where(({ not }) => not(settled))
    .execute();

  const people = new Map(ended.map((person) => [person.employeeId, person]));
  for (const row of others) {
    const { employeeId, name, sortName } = row;
    const sums = add(people.get(employeeId) ?? NOTHING, { days: 1, ...figuresOfRow(row, asOf).figures });
    people.set(employeeId, { employeeId, name, sortName, ...sums });
  }
  const byName = [...people.values()].sort((a, b) => (a.sortName < b.sortName ? -1 : 1));
  return {
    ...toTotal(byName.reduce(add, NOTHING)),
    byEmployee: byName.map((person) => ({
      employeeId: person.employeeId,
      employeeName: person.name,
      ...toTotal(person),
    })),
  };
}
