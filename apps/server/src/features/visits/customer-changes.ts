import type { LatLng } from '@field-team-tracker/core/route';
import type { CompanyDb } from '../../db/company-db';
import { loadDay } from '../day/stored-days';
import { judgeVisits } from './judge-visits';

// Each runs inside the transaction that changes the customer.

/** Visits that were recorded while the customer had no pin are judged by its first one. */
export async function judgeUnpinnedVisits(db: CompanyDb, customerKey: number, pin: LatLng): Promise<void> {
  const unpinned = await db
    .select('visits')
    .select(['key', 'employeeKey'])
    .where('customerKey', '=', customerKey)
    .where('pinLat', 'is', null)
    .execute();
  await db.lock('employees', ...unpinned.map(({ employeeKey }) => employeeKey));
  for (const { key } of unpinned) {
    const { workDayKey } = await db
      .update('visits')
      .set({ pinLat: pin.lat, pinLng: pin.lng })
      .where('key', '=', key)
      .returning('workDayKey')
      .executeTakeFirstOrThrow();
    await judgeVisits(db, await loadDay(db, workDayKey), { visitKey: key });
  }
}

/** The visits stay, with their verdicts, but say neither who nor where the customer was. */
export async function anonymiseVisits(db: CompanyDb, customerKey: number): Promise<void> {
  await db
    .update('visits')
    .set({ customerKey: null, pinLat: null, pinLng: null })
    .where('customerKey', '=', customerKey)
    .execute();
}
