import { z } from 'zod';
import { pageQuerySchema } from './envelopes';
import {
  boundedText,
  clientIdSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
  placeSchema,
  queryFlagSchema,
  requiredText,
} from './fields';
import { LIMITS } from './limits';

export const tagSchema = z.enum(['lead', 'active', 'inactive', 'lost'], {
  error: 'Choose lead, active, inactive or lost.',
});
export type Tag = z.infer<typeof tagSchema>;

export const customerFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  address: boundedText(LIMITS.addressLength).nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  placeId: boundedText(200).nullable(),
  tag: tagSchema,
  assigneeId: idSchema.nullable(),
  followUpDate: dateSchema.nullable(),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

/** A pin is set or cleared whole. */
export function checkPin(
  { lat, lng }: { lat?: number | null; lng?: number | null },
  context: z.RefinementCtx,
) {
  if (typeof lat === typeof lng) return;
  const path = [typeof lat === 'number' ? 'lng' : 'lat'];
  context.addIssue({ code: 'custom', path, message: 'Give both latitude and longitude, or neither.' });
}

export const newCustomerSchema = customerFieldsSchema
  .partial()
  .extend({ id: clientIdSchema.optional(), name: nameSchema })
  .superRefine(checkPin);
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerChangesSchema = customerFieldsSchema.partial().superRefine(checkPin);
export type CustomerChanges = z.infer<typeof customerChangesSchema>;

export const customerSchema = customerFieldsSchema.extend({
  id: z.string(),
  companyId: z.string(),
  assigneeName: z.string().nullable(),
  lastVisitAt: z.string().nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerQuerySchema = pageQuerySchema.extend({
  q: boundedText(200).optional(),
  tag: tagSchema.optional(),
  assigneeId: idSchema.optional(),
  due: queryFlagSchema.optional(),
});
export type CustomerQuery = z.infer<typeof customerQuerySchema>;

export const geocodeRequestSchema = z.object({
  address: requiredText(LIMITS.addressLength, 'Enter an address.'),
});
export const geocodeAnswerSchema = z.object({ result: placeSchema.nullable() });
export type GeocodeAnswer = z.infer<typeof geocodeAnswerSchema>;
