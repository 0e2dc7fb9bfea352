import { z } from 'zod';
import { daysBetween } from '../time';
import { pageOf, pageQuerySchema } from './envelopes';
import { clientIdSchema, dateSchema, idSchema, instantSchema, requiredText } from './fields';
import { LIMITS } from './limits';

export const workDaySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeCode: z.string(),
  date: z.string(),
  /** The zone that the day started in; show its times in this one. */
  timeZone: z.string(),
  startAt: z.string(),
  /** Null while the day is open, and for good if nobody ended it. */
  endAt: z.string().nullable(),
  /** Where the hours stop: the end, now, or the last counted ping of a day that nobody ended. */
  countedUntil: z.string(),
  distanceM: z.number(),
  minutes: z.number(),
  hours: z.string(),
  activeMinutes: z.number(),
  breakMinutes: z.number(),
  open: z.boolean(),
  notEnded: z.boolean(),
  lateStart: z.boolean(),
  /** Ended, but after more than 16 hours: probably a forgotten end, worth a look. */
  veryLong: z.boolean(),
  corrected: z.boolean(),
});
export type WorkDay = z.infer<typeof workDaySchema>;

export const MAX_FILTERED_EMPLOYEES = 200;

const attendanceFilterShape = {
  from: dateSchema,
  to: dateSchema,
  employeeIds: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(
      z
        .array(idSchema)
        .max(MAX_FILTERED_EMPLOYEES, `Choose at most ${MAX_FILTERED_EMPLOYEES} people, or all.`),
    )
    .optional(),
  /** The `asOf` of an earlier answer, so that open days read as they did then. */
  asOf: instantSchema.optional(),
};

/** Why this range of dates cannot be reported on, if it cannot. */
export function rangeProblem(from: string, to: string): string | null {
  if (to < from) return 'The last day is before the first.';
  return daysBetween(from, to) >= LIMITS.reportDays ? `Choose at most ${LIMITS.reportDays} days.` : null;
}

export function checkRange({ from, to }: { from?: string; to?: string }, context: z.RefinementCtx) {
  const message = from && to && rangeProblem(from, to);
  if (message) context.addIssue({ code: 'custom', path: ['to'], message });
}

export const attendanceFilterSchema = z.object(attendanceFilterShape).superRefine(checkRange);
export type AttendanceFilter = z.infer<typeof attendanceFilterSchema>;

export const attendanceQuerySchema = pageQuerySchema.extend(attendanceFilterShape).superRefine(checkRange);

const totalSchema = z.object({
  days: z.number(),
  minutes: z.number(),
  hours: z.string(),
  activeMinutes: z.number(),
  distanceM: z.number(),
});
export type AttendanceTotal = z.infer<typeof totalSchema>;

export const attendanceReportSchema = pageOf(workDaySchema).extend({
  asOf: z.string(),
  /** Over the whole range. Given with the first page only. */
  totals: totalSchema
    .extend({ byEmployee: z.array(totalSchema.extend({ employeeId: z.string(), employeeName: z.string() })) })
    .nullable(),
});
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

export const correctionReasonSchema = requiredText(LIMITS.noteLength, 'Say why the time is corrected.');

export const newCorrectionSchema = z
  .object({
    id: clientIdSchema.optional(),
    startAt: instantSchema.optional(),
    endAt: instantSchema.optional(),
    reason: correctionReasonSchema,
  })
  .refine(({ startAt, endAt }) => startAt ?? endAt, {
    path: ['endAt'],
    error: 'Change the start or the end.',
  });
export type NewCorrection = z.infer<typeof newCorrectionSchema>;

export const correctionSchema = z.object({
  field: z.enum(['start', 'end']),
  /** Null for an end that was never recorded. */
  originalAt: z.string().nullable(),
  correctedAt: z.string(),
  reason: z.string(),
  /** Null for a former member. */
  authorName: z.string().nullable(),
  createdAt: z.string(),
});
export type Correction = z.infer<typeof correctionSchema>;
