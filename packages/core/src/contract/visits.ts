import { z } from 'zod';
import { checkRange } from './attendance';
import { pageQuerySchema } from './envelopes';
import { dateSchema, idSchema, instantSchema, queryFlagSchema } from './fields';

export const verdictSchema = z.enum([
  'verified',
  'ongoing',
  'too_far',
  'too_short',
  'location_unknown',
  'no_gps',
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const visitSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  /** Null once the customer is deleted. */
  customerId: z.string().nullable(),
  customerName: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  workDayId: z.string(),
  date: z.string(),
  timeZone: z.string(),
  arriveAt: z.string(),
  leaveAt: z.string().nullable(),
  /** Whole minutes; null while ongoing. */
  minutes: z.number().nullable(),
  minDistanceM: z.number().nullable(),
  /** Given only when the time within the radius falls well short of the visit's length. */
  minutesInRadius: z.number().nullable(),
  verified: z.boolean(),
  verdict: verdictSchema,
  /** The customer's pin is no longer the one that this visit was judged by. */
  pinMoved: z.boolean(),
  /** The thresholds that this visit was judged by. */
  visitRadiusM: z.number(),
  minVisitMinutes: z.number(),
});
export type Visit = z.infer<typeof visitSchema>;

export const visitQuerySchema = pageQuerySchema
  .extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    employeeId: idSchema.optional(),
    customerId: idSchema.optional(),
    verified: queryFlagSchema.optional(),
  })
  .superRefine(checkRange);
export type VisitQuery = z.infer<typeof visitQuerySchema>;

export const reportedVisitSchema = z.object({
  customerId: idSchema,
  arriveAt: instantSchema,
  leaveAt: instantSchema.nullish(),
});
export type ReportedVisit = z.infer<typeof reportedVisitSchema>;
