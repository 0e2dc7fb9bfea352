import { z } from 'zod';
import { pageOf, pageQuerySchema } from './envelopes';
import { boundedText, idSchema, queryFlagSchema, requiredText } from './fields';
import { LIMITS } from './limits';

const noteStatusSchema = z.enum(['open', 'reviewed'], { error: 'Choose open or reviewed.' });

export const noteSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  visitId: z.string().nullable(),
  text: z.string(),
  flagged: z.boolean(),
  status: noteStatusSchema,
  reply: z.string().nullable(),
  /** Both null beside a reply when its author is a former member. */
  repliedBy: z.string().nullable(),
  repliedByName: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;

/** Newest first; `total` counts every note that the filters match. */
export const notePageSchema = pageOf(noteSchema).extend({ total: z.number() });
export type NotePage = z.infer<typeof notePageSchema>;

export const noteQuerySchema = pageQuerySchema.extend({
  customerId: idSchema.optional(),
  flagged: queryFlagSchema.optional(),
  status: noteStatusSchema.optional(),
});
export type NoteQuery = z.infer<typeof noteQuerySchema>;

export const noteChangesSchema = z
  .object({ reply: boundedText(LIMITS.noteLength).nullable(), status: noteStatusSchema })
  .partial();
export type NoteChanges = z.infer<typeof noteChangesSchema>;

export const reportedNoteSchema = z.object({
  customerId: idSchema,
  visitId: idSchema.nullish(),
  text: requiredText(LIMITS.noteLength, 'Write a note.'),
  flagged: z.boolean({ error: 'Give true or false.' }),
});
export type ReportedNote = z.infer<typeof reportedNoteSchema>;
