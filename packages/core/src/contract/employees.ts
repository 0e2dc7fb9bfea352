import { z } from 'zod';
import { pageQuerySchema } from './envelopes';
import { clientIdSchema, nameSchema, phoneSchema, queryFlagSchema, requiredText } from './fields';
import { LIMITS } from './limits';

export const employeeFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  code: requiredText(LIMITS.codeLength, 'Enter a code.'),
});
export type EmployeeFields = z.infer<typeof employeeFieldsSchema>;

export const newEmployeeSchema = employeeFieldsSchema.extend({
  id: clientIdSchema.optional(),
  active: z.boolean().optional(),
});
export type NewEmployee = z.infer<typeof newEmployeeSchema>;

export const employeeChangesSchema = employeeFieldsSchema.extend({ active: z.boolean() }).partial();
export type EmployeeChanges = z.infer<typeof employeeChangesSchema>;

export const employeeSchema = employeeFieldsSchema.extend({
  id: z.string(),
  companyId: z.string(),
  active: z.boolean(),
  paired: z.boolean(),
  /** With work days on record, deleting only deactivates. */
  hasHistory: z.boolean(),
  createdAt: z.string(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const employeeQuerySchema = pageQuerySchema.extend({ active: queryFlagSchema.optional() });
export type EmployeeQuery = z.infer<typeof employeeQuerySchema>;
