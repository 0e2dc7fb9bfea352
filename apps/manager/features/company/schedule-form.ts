import {
  companySettingsSchema,
  dateSchema,
  type Company,
  type CompanyChanges,
} from '@field-team-tracker/core/contract';
import type { z } from 'zod';

export const scheduleFormSchema = companySettingsSchema
  .pick({ workingDays: true, dayStart: true, dayEnd: true, holidays: true })
  .extend({ newHoliday: dateSchema.nullable() });
export type Schedule = z.infer<typeof scheduleFormSchema>;

export const scheduleOf = ({ workingDays, dayStart, dayEnd, holidays }: Company): Schedule => ({
  workingDays,
  dayStart,
  dayEnd,
  holidays,
  newHoliday: null,
});

export const sortedSet = <Value>(values: Value[]) => [...new Set(values)].sort();

/**
 * The list of holidays is saved whole, so what was added and removed here is applied to the `latest`
 * list, which may hold a colleague's dates. A date that was picked but not yet added counts too.
 */
export function scheduleChanges(
  { holidays, newHoliday, ...others }: Partial<Schedule>,
  before: Schedule,
  latest: Company,
): CompanyChanges {
  if (!holidays && !newHoliday) return others;
  const wanted = [...(holidays ?? before.holidays), ...(newHoliday ? [newHoliday] : [])];
  const isNew = (date: string) => !before.holidays.includes(date);
  const kept = latest.holidays.filter((date) => isNew(date) || wanted.includes(date));
  return { ...others, holidays: sortedSet([...kept, ...wanted.filter(isNew)]) };
}
