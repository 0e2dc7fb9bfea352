import { z } from 'zod';
import type { Ping } from '../route';

/** A recording that cannot be read. The message is for the person who chose the file. */
export class RecordingError extends Error {
  override name = 'RecordingError';
}

/** One point as the file writes it, and what to call it in a message. */
export interface Row {
  label: string;
  fields: Partial<Record<keyof Ping, unknown>>;
}

const degrees = (name: string, limit: number) => {
  const error = `the ${name} must be a number from -${limit} to ${limit}`;
  return z
    .string(error)
    .min(1, error)
    .transform(Number)
    .pipe(z.number(error).min(-limit, error).max(limit, error));
};

/** Phones write a blank or a negative number for "unknown". */
const measure = (name: string) => {
  const error = `the ${name} must be a number, or blank`;
  return z
    .string(error)
    .optional()
    .transform((text) => (text ? Number(text) : null))
    .pipe(z.number(error).nullable())
    .transform((value) => (value !== null && value >= 0 ? value : null));
};

const pingSchema = z.object({
  t: z.iso
    .datetime({ offset: true, error: 'the time must be written with its zone, like 2026-06-01T09:00:00Z' })
    .transform((text) => Date.parse(text)),
  lat: degrees('latitude', 90),
  lng: degrees('longitude', 180),
  accuracyM: measure('accuracy'),
  speedMps: measure('speed'),
});

export function toPing({ label, fields }: Row): Ping {
  const result = pingSchema.safeParse(fields);
  if (result.success) return result.data;
  throw new RecordingError(`${label}: ${result.error.issues.map((issue) => issue.message).join('; ')}.`);
}
