import { lapsesAt } from '@field-team-tracker/core/attendance';
import { HOUR } from '@field-team-tracker/core/time';
import { CompanyDb } from '../../db/company-db';
import type { Database } from '../../db/schema';
import { loadDay } from '../day/stored-days';
import { judgeVisits } from './judge-visits';

/** A device whose pings have got this far past an arrival has no leaving time waiting to be sent. */
const LONG_PAST = 12 * HOUR;

/** Ends the visits still ongoing on days that have lapsed. A device that is sending its backlog is left to finish. */
export async function endAbandonedVisits(database: Database, now: number): Promise<void> {
  const days = await database
    .selectFrom('visits')
    .innerJoin('dayProgress', 'dayProgress.workDayKey', 'visits.workDayKey')
    .select(['visits.companyKey', 'visits.workDayKey', 'employeeKey'])
    .distinct()
    .where('leaveAt', 'is', null)
    .where((eb) =>
      eb.or([eb('updatedAt', '<', now - HOUR), eb('lastPingAt', '>', eb('arriveAt', '+', LONG_PAST))]),
    )
    .execute();
  for (const { companyKey, workDayKey, employeeKey } of days) {
    await new CompanyDb(database, companyKey).transaction(async (db) => {
      await db.lock('employees', employeeKey);
      const day = await loadDay(db, workDayKey);
      if (now >= lapsesAt(day.record)) await judgeVisits(db, day, { abandoned: true });
    });
  }
}
