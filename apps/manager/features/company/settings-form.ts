import { companySettingsSchema, type Company } from '@field-team-tracker/core/contract';
import { z } from 'zod';

const { shape } = companySettingsSchema;

/** `Number` alone would read a blank as 0 and "1e2" as 100. */
export const readWholeNumber = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

const typed = (bounds: z.ZodInt) => z.string().transform(readWholeNumber).pipe(bounds);

export const settingsFormSchema = z.object({
  name: shape.name,
  timeZone: shape.timeZone,
  graceMinutes: typed(shape.graceMinutes),
  offlineMinutes: typed(shape.offlineMinutes),
  visitRadiusM: typed(shape.visitRadiusM),
  minVisitMinutes: typed(shape.minVisitMinutes),
});

export const settingsAsTyped = (company: Company) => ({
  name: company.name,
  timeZone: company.timeZone,
  graceMinutes: String(company.graceMinutes),
  offlineMinutes: String(company.offlineMinutes),
  visitRadiusM: String(company.visitRadiusM),
  minVisitMinutes: String(company.minVisitMinutes),
});
