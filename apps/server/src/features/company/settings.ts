import { figuresOf, hoursOfDay } from '@field-team-tracker/core/attendance';
import { companySettingsSchema, type Company, type CompanyChanges } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { inSlices } from '../../db/slices';
import { reworkDay, saveRecord } from '../day/rework-day';
import { IS_LATEST, loadDays } from '../day/stored-days';

const WORKING_HOURS = ['workingDays', 'holidays', 'dayStart', 'dayEnd', 'graceMinutes'];

const eachOnce = <Value>(values: Value[]) => [...new Set(values)].sort();

/** Going over this many days' pings again takes a few tens of milliseconds. */
const DAYS_AT_ONCE = 10;

export async function changeSettings(
  scope: CompanyDb,
  changes: CompanyChanges,
  now: number,
): Promise<Company> {
  const { company, waiting } = await scope.transaction(async (db) => {
    const company = await saveSettings(db, changes);
    if (!WORKING_HOURS.some((name) => name in changes)) return { company, waiting: [] };
    const employees = await db.select('employees').select('key').where('active', '=', 1).execute();
    return {
      company,
      waiting: await applyHours(
        db,
        employees.map(({ key }) => key),
        now,
      ),
    };
  });
  // If this is cut short, the caller gets no success, and sending the change again finishes it.
  for await (const some of inSlices(waiting, DAYS_AT_ONCE)) {
    await scope.transaction((db) => applyHours(db, some, now));
  }
  return company;
}

async function saveSettings(db: CompanyDb, changes: CompanyChanges): Promise<Company> {
  await db.lockCompany();
  const before = await db.company();
  const settings = companySettingsSchema.parse({ ...before, ...changes });
  settings.workingDays = eachOnce(settings.workingDays);
  settings.holidays = eachOnce(settings.holidays);
  await db
    .updateCompany()
    .set({ settings: JSON.stringify(settings) })
    .execute();
  return { ...before, ...settings };
}

/**
 * Gives these people's open days the company's hours; days that are over keep those that they were worked under.
 * It goes over the pings of only a few days, and returns the people who are left for another call.
 */
async function applyHours(db: CompanyDb, employeeKeys: number[], now: number): Promise<number[]> {
  await db.lock('employees', ...employeeKeys);
  const company = await db.company();
  const days = await loadDays(db, (all) =>
    all.where(db.isAnyOf('employeeKey', employeeKeys)).where(IS_LATEST),
  );
  const waiting: number[] = [];
  let reworked = 0;
  for (const day of days) {
    const { record, progress, timeZone } = day;
    if (!figuresOf(record, progress, now).open) continue;
    const hours = hoursOfDay({ ...company, timeZone }, record);
    const cutOffs = [hours.notEndedAfter, record.notEndedAfter];
    const movesPastPings = cutOffs[0] !== cutOffs[1] && Math.min(...cutOffs) < (progress.lastPingAt ?? 0);
    if (!movesPastPings) await saveRecord(db, day, { ...record, ...hours }, now);
    else if (reworked++ < DAYS_AT_ONCE) await reworkDay(db, day, { ...record, ...hours }, now);
    else waiting.push(day.employeeKey);
  }
  return waiting;
}
