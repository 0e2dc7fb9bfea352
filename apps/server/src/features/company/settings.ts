import { figuresOf, firstOf, hoursFor } from '@field-team-tracker/core/attendance';
import { companySettingsSchema, type Company, type CompanyChanges } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { reworkDay, saveRecord } from '../day/rework-day';
import { IS_LATEST, loadDays } from '../day/stored-days';

const WORKING_HOURS = ['workingDays', 'holidays', 'dayStart', 'dayEnd', 'graceMinutes'];

const eachOnce = <Value>(values: Value[]) => [...new Set(values)].sort();

export const changeSettings = (scope: CompanyDb, changes: CompanyChanges, now: number): Promise<Company> =>
  scope.transaction(async (db) => {
    await db.lockCompany();
    const before = await db.company();
    const settings = companySettingsSchema.parse({ ...before, ...changes });
    settings.workingDays = eachOnce(settings.workingDays);
    settings.holidays = eachOnce(settings.holidays);
    await db
      .updateCompany()
      .set({ settings: JSON.stringify(settings) })
      .execute();
    const company = { ...before, ...settings };
    if (WORKING_HOURS.some((name) => name in changes)) await applyHoursToOpenDays(db, company, now);
    return company;
  });

/** Days that are over keep the hours that they were worked under. */
async function applyHoursToOpenDays(db: CompanyDb, company: Company, now: number): Promise<void> {
  const employees = await db.select('employees').select('key').where('active', '=', 1).execute();
  const keys = employees.map(({ key }) => key);
  await db.lock('employees', ...keys);
  for (const day of await loadDays(db, (days) =>
    days.where(db.isAnyOf('employeeKey', keys)).where(IS_LATEST),
  )) {
    const { record, progress, timeZone } = day;
    if (!figuresOf(record, progress, now).open) continue;
    const hours = hoursFor({ ...company, timeZone }, firstOf(record.stretches).from);
    const cutOffs = [hours.notEndedAfter, record.notEndedAfter];
    const movesPastPings = cutOffs[0] !== cutOffs[1] && Math.min(...cutOffs) < (progress.lastPingAt ?? 0);
    await (movesPastPings ? reworkDay : saveRecord)(db, day, { ...record, ...hours }, now);
  }
}
