import type { AttendanceFilter } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { selectWorkDays, type WorkDayQuery } from './work-days';

export interface ReportScope {
  /** The work days that the filter matches. */
  days: WorkDayQuery;
  asOf: number;
}

export async function reportScope(
  db: CompanyDb,
  filter: AttendanceFilter,
  now: number,
): Promise<ReportScope> {
  const asOf = filter.asOf ? Math.min(Date.parse(filter.asOf), now) : now;
  let days = selectWorkDays(db)
    .where('date', '>=', filter.from)
    .where('date', '<=', filter.to)
    // A day that began later was not on the screen that `asOf` came from.
    .where(({ eb, or }) => or([eb('workDays.createdAt', '<=', asOf), eb('firstStartAt', '<=', asOf)]));
  if (filter.employeeIds?.length) {
    const keys = [];
    for (const id of filter.employeeIds) keys.push((await db.get('employees', id)).key);
    days = days.where(db.isAnyOf('employeeKey', keys));
  }
  return { days, asOf };
}
