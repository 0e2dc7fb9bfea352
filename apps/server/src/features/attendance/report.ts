import type { AttendanceFilter, AttendanceReport, PageQuery } from '@field-team-tracker/core/contract';
import { toIso } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { readPage, type Order } from '../../db/paging';
import { reportScope } from './scope';
import { readTotals } from './totals';
import { toWorkDay, withDetails } from './work-days';

const BY_DATE_AND_NAME: Order = {
  by: { 'workDays.date': 'text', 'employees.sortName': 'text', 'workDays.key': 'number' },
};

export async function readReport(
  db: CompanyDb,
  query: AttendanceFilter & PageQuery,
  now: number,
): Promise<AttendanceReport> {
  const scope = await reportScope(db, query, now);
  const { days, asOf } = scope;
  const { id: companyId } = await db.company();
  const { rows, nextCursor } = await readPage(withDetails(days, asOf), BY_DATE_AND_NAME, query);
  return {
    items: rows.map((row) => toWorkDay(row, companyId, asOf)),
    nextCursor,
    asOf: toIso(asOf),
    totals: query.cursor ? null : await readTotals(db, scope),
  };
}
