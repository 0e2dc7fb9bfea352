import { isTracked } from '@field-team-tracker/core/attendance';
import { LIMITS, type ReportedVisit, type Visit } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import type { Row } from '../../db/schema';
import { invalid, notFound, refused } from '../../http/errors';
import { believableTime, type DeviceClock } from '../companion/device-clock';
import type { DeviceCaller } from '../companion/devices';
import { loadDay, loadDaysBefore } from '../day/stored-days';
import { judgeVisits } from './judge-visits';
import { selectVisits, toVisit } from './queries';

/** The first report fixes who was visited and when. A later one can only give the leaving time. */
export const recordVisit = (device: DeviceCaller, id: string, report: ReportedVisit, clock: DeviceClock) =>
  device.db.transaction(async (db): Promise<Visit> => {
    const { employeeKey } = device;
    await db.lock('employees', employeeKey);
    const customer = await db.find('customers', report.customerId);
    const known = await db.find('visits', id);
    if (
      known &&
      (known.employeeKey !== employeeKey || (known.customerKey ?? customer?.key) !== customer?.key)
    ) {
      throw invalid('id', 'Another visit has this id.');
    }
    const visit =
      known ??
      (await insertVisit(db, id, employeeKey, customer, believableTime('arriveAt', report.arriveAt, clock)));

    if (report.leaveAt && Date.parse(report.leaveAt) !== visit.reportedLeaveAt) {
      const reportedLeaveAt = believableTime('leaveAt', report.leaveAt, clock);
      if (reportedLeaveAt < visit.arriveAt) throw invalid('leaveAt', 'A visit cannot end before it starts.');
      await db.update('visits').set({ reportedLeaveAt }).where('key', '=', visit.key).execute();
    }
    if (!known || report.leaveAt)
      await judgeVisits(db, await loadDay(db, visit.workDayKey), { visitKey: visit.key });
    return toVisit(await selectVisits(db).where('visits.key', '=', visit.key).executeTakeFirstOrThrow());
  });

async function insertVisit(
  db: CompanyDb,
  id: string,
  employeeKey: number,
  customer: Row<'customers'> | undefined,
  arriveAt: number,
): Promise<Row<'visits'>> {
  if (!customer) throw notFound('customer');
  const [day] = await loadDaysBefore(db, employeeKey, arriveAt);
  if (!day || !isTracked(day.record, arriveAt))
    throw invalid('arriveAt', 'This time is outside a started work day.');
  const earlier = await db.select('visits').select('key').where('workDayKey', '=', day.key).execute();
  if (earlier.length >= LIMITS.visitsPerDay)
    throw refused('limit', `A day holds at most ${LIMITS.visitsPerDay} visits.`);

  // This also waits for an edit of the customer that is under way, and so reads its newest pin.
  const { lat, lng } = await db
    .update('customers')
    .set((eb) => ({
      lastVisitAt: eb
        .case()
        .when('lastVisitAt', '>', arriveAt)
        .then(eb.ref('lastVisitAt'))
        .else(arriveAt)
        .end(),
    }))
    .where('key', '=', customer.key)
    .returning(['lat', 'lng'])
    .executeTakeFirstOrThrow(() => notFound('customer'));
  const { visitRadiusM, minVisitMinutes } = await db.company();
  const terms = { arriveAt, pinLat: lat, pinLng: lng, visitRadiusM, minVisitMinutes };
  return db
    .insert('visits', {
      id,
      customerKey: customer.key,
      employeeKey,
      workDayKey: day.key,
      date: day.date,
      verdict: 'ongoing',
      ...terms,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
