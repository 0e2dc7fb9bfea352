import { z } from 'zod';
import { clientIdSchema } from './fields';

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

/** A caller that got no answer sends the same `collectionId` again, and loses none of its alerts. */
export const collectionQuerySchema = z.object({ collectionId: clientIdSchema.optional() });

export const collectedAlertsSchema = z.object({ items: z.array(alertSchema) });
