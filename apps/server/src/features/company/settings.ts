import { companySettingsSchema, type Company, type CompanyChanges } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';

const eachOnce = <Value>(values: Value[]) => [...new Set(values)].sort();

export const changeSettings = (scope: CompanyDb, changes: CompanyChanges): Promise<Company> =>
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
    return { ...before, ...settings };
  });
