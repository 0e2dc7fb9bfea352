import { z } from 'zod';

export const alertSchema = z.object({
  id: z.string(),
  kind: z.enum(['offline', 'not_started', 'follow_up', 'flagged_note']),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
  /** What the alert opens; a daily digest has none of these and opens Attention. */
  employeeId: z.string().nullable(),
  date: z.string().nullable(),
  customerId: z.string().nullable(),
  noteId: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const collectedAlertsSchema = z.object({ items: z.array(alertSchema) });
