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

/** Six decimals place a pin within about 10 cm. */
const formatDegrees = (degrees: number) => degrees.toFixed(6).replace(/0{1,5}$/, '');
export const formatPin = ({ lat, lng }: LatLng) => `${formatDegrees(lat)}, ${formatDegrees(lng)}`;

export const pinOf = ({ lat, lng }: Pick<Customer, 'lat' | 'lng'>): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

/** A pin that was left alone keeps the digits that aren't shown, and so is not sent as a change. */
const typedPinSchema = (stored?: LatLng | null) =>
  z.string().transform((typed, context) => {
    const pin = stored && typed === formatPin(stored) ? stored : readCoordinates(typed);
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
      pin: nullIfBlank.pipe(typedPinSchema(customer && pinOf(customer)).nullable()),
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
