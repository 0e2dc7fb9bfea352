import type { Page, Visit, VisitQuery } from '@field-team-tracker/core/contract';
import { DAY, toIso, toIsoOrNull } from '@field-team-tracker/core/time';
import { visitMinutes } from '@field-team-tracker/core/visits';
import type { InferResult } from 'kysely';
import type { CompanyDb } from '../../db/company-db';
import { readPage, type Order } from '../../db/paging';

const NEWEST_FIRST: Order = { by: { 'visits.arriveAt': 'number', 'visits.key': 'number' }, descending: true };

export const selectVisits = (db: CompanyDb) =>
  db
    .select('visits')
    .innerJoin('companies', 'companies.key', 'visits.companyKey')
    .innerJoin('employees', 'employees.key', 'visits.employeeKey')
    .innerJoin('workDays', 'workDays.key', 'visits.workDayKey')
    .leftJoin('customers', 'customers.key', 'visits.customerKey')
    .selectAll('visits')
    .select(['companies.id as companyId', 'workDays.id as workDayId', 'workDays.timeZone'])
    .select(['employees.id as employeeId', 'employees.name as employeeName'])
    .select([
      'customers.id as customerId',
      'customers.name as customerName',
      'customers.lat',
      'customers.lng',
    ]);

export type VisitRow = InferResult<ReturnType<typeof selectVisits>>[number];

export const toVisit = (row: VisitRow): Visit => ({
  id: row.id,
  companyId: row.companyId,
  customerId: row.customerId,
  customerName: row.customerName ?? 'Deleted customer',
  employeeId: row.employeeId,
  employeeName: row.employeeName,
  workDayId: row.workDayId,
  date: row.date,
  timeZone: row.timeZone,
  arriveAt: toIso(row.arriveAt),
  leaveAt: toIsoOrNull(row.leaveAt),
  minutes: visitMinutes(row),
  minDistanceM: row.minDistanceM,
  minutesInRadius: row.minutesInRadius,
  verified: row.verdict === 'verified',
  verdict: row.verdict,
  pinMoved: row.pinLat !== row.lat || row.pinLng !== row.lng,
  visitRadiusM: row.visitRadiusM,
  minVisitMinutes: row.minVisitMinutes,
});

/** A visit has its work day's date. */
export async function listVisits(db: CompanyDb, filter: VisitQuery): Promise<Page<Visit>> {
  const { from, to, employeeId, customerId, verified } = filter;
  let query = selectVisits(db);
  // The bounds on the time allow for any zone and any length of day; they let the index narrow the search.
  if (from) query = query.where('visits.date', '>=', from).where('arriveAt', '>=', Date.parse(from) - DAY);
  if (to) query = query.where('visits.date', '<=', to).where('arriveAt', '<', Date.parse(to) + 4 * DAY);
  if (employeeId) query = query.where('visits.employeeKey', '=', (await db.get('employees', employeeId)).key);
  if (customerId) query = query.where('customerKey', '=', (await db.get('customers', customerId)).key);
  if (verified !== undefined) query = query.where('verdict', verified ? '=' : '!=', 'verified');
  const { rows, nextCursor } = await readPage(query, NEWEST_FIRST, filter);
  return { items: rows.map(toVisit), nextCursor };
}
