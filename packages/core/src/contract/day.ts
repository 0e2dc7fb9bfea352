import { z } from 'zod';
import { correctionSchema, workDaySchema } from './attendance';
import { employeeSchema } from './employees';
import { dateSchema, idSchema, placeSchema } from './fields';
import { statusSchema } from './team';
import { visitSchema } from './visits';

export const dayParamsSchema = z.object({ id: idSchema, date: dateSchema });

export const timelineRowSchema = z.object({
  kind: z.enum(['start', 'visit', 'idle', 'gap', 'break', 'end']),
  from: z.string(),
  /** Null for the start, the end and an ongoing visit. */
  to: z.string().nullable(),
  /** Where to show this row on the map. */
  place: placeSchema.nullable(),
  /** For a visit: its marker's number, from 1, and the visit. */
  number: z.number().optional(),
  visit: visitSchema.optional(),
});
export type TimelineRow = z.infer<typeof timelineRowSchema>;

export const routeLineSchema = z.object({
  /** A gap is the straight line across a silence; draw it dashed. */
  kind: z.enum(['tracked', 'gap']),
  /** [lat, lng] pairs, simplified for drawing only. */
  points: z.array(z.tuple([z.number(), z.number()])),
});
export type RouteLine = z.infer<typeof routeLineSchema>;

export const daySchema = z.object({
  now: z.string(),
  date: z.string(),
  employee: employeeSchema.pick({ id: true, name: true, phone: true, code: true, active: true }),
  workDay: workDaySchema.nullable(),
  /** Given while the day is open. */
  live: z.object({ status: statusSchema, lastSeenAt: z.string(), place: placeSchema.nullable() }).nullable(),
  timeline: z.array(timelineRowSchema),
  /** Empty when no ping was usable: "No tracking recorded". */
  route: z.array(routeLineSchema),
  /** These add up to the work day's minutes. */
  minutes: z.object({ travelling: z.number(), stopped: z.number(), gap: z.number(), break: z.number() }),
  pings: z.object({
    total: z.number(),
    mocked: z.number(),
    /** Left out of the distance, by cause. */
    skipped: z.object({
      inaccurate: z.number(),
      nullIsland: z.number(),
      wrongFix: z.number(),
      drift: z.number(),
    }),
  }),
  /** Oldest first. */
  corrections: z.array(correctionSchema),
});
export type Day = z.infer<typeof daySchema>;

export const storedPingSchema = placeSchema.extend({
  companyId: z.string(),
  workDayId: z.string(),
  t: z.string(),
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  mocked: z.boolean(),
});
export type StoredPing = z.infer<typeof storedPingSchema>;
