import type { AttendanceReport, AttendanceTotal } from '@field-team-tracker/core/contract';
import { formatHours } from '@field-team-tracker/core/time';
import { sql, type SqlBool } from 'kysely';
import type { CompanyDb } from '../../db/company-db';
import { inSlices } from '../../db/slices';
import type { ReportScope } from './scope';
import { figuresOfRow, selectWorkDays, withFigures } from './work-days';

type Sums = Omit<AttendanceTotal, 'hours'>;

/** A year of theirs is added up in a few tens of milliseconds. */
const PEOPLE_AT_ONCE = 100;

const add = (a: Sums, b: Sums): Sums => ({
  days: a.days + b.days,
  minutes: a.minutes + b.minutes,
  activeMinutes: a.activeMinutes + b.activeMinutes,
  distanceM: a.distanceM + b.distanceM,
});

const NOTHING: Sums = { days: 0, minutes: 0, activeMinutes: 0, distanceM: 0 };
const toTotal = (sums: Sums): AttendanceTotal => ({ ...sums, hours: formatHours(sums.minutes) });

/** By employee key. The database adds up the ended days. The few that depend on the time are worked out here. */
async function sumDays(db: CompanyDb, { daysOf, asOf }: ReportScope, employeeKeys: number[]) {
  const settled = sql<SqlBool>`(minutes is not null and "changedAt" <= ${asOf} and "updatedAt" <= ${asOf})`;
  const sum = (value: string) => sql<number>`sum(case when ${settled} then ${sql.raw(value)} else 0 end)`;
  const ended = await daysOf(employeeKeys)
    .groupBy('employeeKey')
    .select([
      'employeeKey',
      sum('1').as('days'),
      sum('minutes').as('minutes'),
      sum('"activeMinutes"').as('activeMinutes'),
      sum('"distanceM"').as('distanceM'),
      sql<string | null>`string_agg(cast("workDays".key as text), ',') filter (where not ${settled})`.as(
        'otherKeys',
      ),
    ])
    .execute();
  const otherKeys = ended.flatMap((person) => person.otherKeys?.split(',').map(Number) ?? []);
  const others = await withFigures(selectWorkDays(db), asOf)
    .select('employeeKey')
    .where(db.isAnyOf('workDays.key', otherKeys))
    .execute();

  const sums = new Map(ended.map((person) => [person.employeeKey, add(NOTHING, person)]));
  for (const row of others) {
    const day = { days: 1, ...figuresOfRow(row, asOf).figures };
    sums.set(row.employeeKey, add(sums.get(row.employeeKey) ?? NOTHING, day));
  }
  return sums;
}

export async function readTotals(
  db: CompanyDb,
  scope: ReportScope,
): Promise<NonNullable<AttendanceReport['totals']>> {
  const everyone = db.select('employees').select(['key', 'id', 'name']).orderBy('sortName').orderBy('key');
  const people = scope.chosenKeys ? everyone.where(db.isAnyOf('key', scope.chosenKeys)) : everyone;

  const byEmployee = [];
  for await (const some of inSlices(await people.execute(), PEOPLE_AT_ONCE)) {
    const sums = await sumDays(
      db,
      scope,
      some.map(({ key }) => key),
    );
    for (const { key, id: employeeId, name: employeeName } of some) {
      const own = sums.get(key);
      if (own) byEmployee.push({ employeeId, employeeName, ...toTotal(own) });
    }
  }
  return { ...toTotal(byEmployee.reduce(add, NOTHING)), byEmployee };
}
