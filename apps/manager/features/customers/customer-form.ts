import { customerFieldsSchema, type Customer } from '@field-team-tracker/core/contract';
import { readCoordinates } from '@field-team-tracker/core/coordinates';
import { formatPhone } from '@field-team-tracker/core/phone';
import type { LatLng } from '@field-team-tracker/core/route';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { typedPhoneSchema } from '@/features/phone/typed-phone';
import { t } from '@/i18n';

const fields = customerFieldsSchema.shape;
const nullIfBlank = z.string().transform((text) => (text.trim() === '' ? null : text));

// Every digit is kept, so that a pin that was left alone reads back the same and is not sent.
const formatDegrees = (degrees: number) => (Number.isInteger(degrees) ? degrees.toFixed(1) : String(degrees));
export const formatPin = ({ lat, lng }: LatLng) => `${formatDegrees(lat)}, ${formatDegrees(lng)}`;

export const pinOf = ({ lat, lng }: Pick<Customer, 'lat' | 'lng'>): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

const typedPinSchema = z.string().transform((typed, context) => {
  const pin = readCoordinates(typed);
  if (pin) return pin;
  context.addIssue({ code: 'custom', message: t('customers.pin.unreadable') });
  return z.NEVER;
});

export const customerFormSchema = (customer?: Customer) =>
  customerFieldsSchema
    .pick({ name: true, tag: true, assigneeId: true, followUpDate: true })
    .extend({
      phone: nullIfBlank.pipe(typedPhoneSchema(customer?.phone).nullable()),
      address: nullIfBlank.pipe(fields.address),
      pin: nullIfBlank.pipe(typedPinSchema.nullable()),
    })
    .transform(({ pin, ...rest }) => ({ ...rest, lat: pin?.lat ?? null, lng: pin?.lng ?? null }));

type Schema = ReturnType<typeof customerFormSchema>;
export type CustomerValues = z.output<Schema>;
export type CustomerForm = UseFormReturn<z.input<Schema>, unknown, CustomerValues>;

export function customerDefaults(customer?: Customer): z.input<Schema> {
  const pin = customer && pinOf(customer);
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ? formatPhone(customer.phone) : '',
    address: customer?.address ?? '',
    pin: pin ? formatPin(pin) : '',
    tag: customer?.tag ?? 'lead',
    assigneeId: customer?.assigneeId ?? null,
    followUpDate: customer?.followUpDate ?? null,
  };
}
