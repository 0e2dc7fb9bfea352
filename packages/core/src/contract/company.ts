import { z } from 'zod';
import { isTimeZone } from '../time';
import { clockTimeSchema, dateSchema, nameSchema, wholeNumber } from './fields';
import { LIMITS } from './limits';

export const timeZoneSchema = z
  .string({ error: 'Choose a time zone.' })
  .refine(isTimeZone, 'Choose a time zone, such as Europe/London.');

export const companySettingsSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  /** 0 is Sunday. */
  workingDays: z.array(wholeNumber(0, 6)).max(7),
  dayStart: clockTimeSchema,
  dayEnd: clockTimeSchema,
  holidays: z.array(dateSchema).max(LIMITS.holidays, `Keep at most ${LIMITS.holidays} holidays.`),
  graceMinutes: wholeNumber(0, 240),
  offlineMinutes: wholeNumber(1, 240),
  visitRadiusM: wholeNumber(10, 5000),
  minVisitMinutes: wholeNumber(0, 240),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const DEFAULT_COMPANY_SETTINGS: Omit<CompanySettings, 'name' | 'timeZone'> = {
  workingDays: [1, 2, 3, 4, 5],
  dayStart: '09:00',
  dayEnd: '18:00',
  holidays: [],
  graceMinutes: 30,
  offlineMinutes: 15,
  visitRadiusM: 150,
  minVisitMinutes: 3,
};

export const companySchema = companySettingsSchema.extend({ id: z.string(), createdAt: z.string() });
export type Company = z.infer<typeof companySchema>;

export const companyChangesSchema = companySettingsSchema.partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

export const companyDeletionSchema = z.object({ name: nameSchema });
