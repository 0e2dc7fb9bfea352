import type { AttendanceFilter } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { selectWorkDays, type WorkDayQuery } from './work-days';

export interface ReportScope {
  /** The work days that the filter matches. */
  days: WorkDayQuery;
  /** These people's days in the filter's dates. */
  daysOf(employeeKeys: number[]): WorkDayQuery;
  /** The people that the filter names, unless it takes everyone. */
  chosenKeys?: number[];
  asOf: number;
}

export async function reportScope(
  db: CompanyDb,
  filter: AttendanceFilter,
  now: number,
): Promise<ReportScope> {
  const asOf = filter.asOf ? Math.min(Date.parse(filter.asOf), now) : now;
  const days = selectWorkDays(db)
    .where('date', '>=', filter.from)
    .where('date', '<=', filter.to)
    // A day that began later was not on the screen that `asOf` came from.
    .where(({ eb, or }) => or([eb('workDays.createdAt', '<=', asOf), eb('firstStartAt', '<=', asOf)]));
  const daysOf = (keys: number[]) => days.where(db.isAnyOf('employeeKey', keys));
  if (!filter.employeeIds?.length) return { days, daysOf, asOf };

  const chosenKeys = [];
  for (const id of filter.employeeIds) chosenKeys.push((await db.get('employees', id)).key);
  return { days: daysOf(chosenKeys), daysOf, chosenKeys, asOf };
}
