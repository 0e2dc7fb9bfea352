import { z } from 'zod';

export const statusSchema = z.enum(['not_started', 'moving', 'stationary', 'offline', 'ended']);
export type Status = z.infer<typeof statusSchema>;

export const liveSchema = z.object({
  employeeId: z.string(),
  name: z.string(),
  phone: z.string(),
  code: z.string(),
  paired: z.boolean(),
  status: statusSchema,
  /** No start for the shift that is due, even if an earlier day was left open. */
  overdue: z.boolean(),
  notEnded: z.boolean(),
  /** The work day that this row describes; a night shift's is yesterday. */
  date: z.string(),
  lastSeenAt: z.string().nullable(),
  distanceTodayM: z.number(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  batteryPct: z.number().nullable(),
  /** The phone reported a mock location during this day. */
  mocked: z.boolean(),
});
export type Live = z.infer<typeof liveSchema>;

export const liveTeamSchema = z.object({
  now: z.string(),
  offlineMinutes: z.number(),
  items: z.array(liveSchema),
});
export type LiveTeam = z.infer<typeof liveTeamSchema>;

const personSchema = liveSchema.pick({ employeeId: true, name: true, phone: true, date: true });

export const attentionSchema = z.object({
  now: z.string(),
  offline: z.array(personSchema.extend({ lastSeenAt: z.string() })),
  notStarted: z.array(personSchema.extend({ cause: z.enum(['added_today', 'not_paired']).nullable() })),
  /** The longest overdue first, up to a page; `followUpCount` counts them all. */
  followUps: z.array(
    z.object({
      customerId: z.string(),
      name: z.string(),
      phone: z.string().nullable(),
      followUpDate: z.string(),
      assigneeId: z.string().nullable(),
      assigneeName: z.string().nullable(),
    }),
  ),
  followUpCount: z.number(),
});
export type Attention = z.infer<typeof attentionSchema>;
