import { z } from 'zod';
import { typedCodeSchema } from './account';
import { companySchema } from './company';
import { employeeSchema } from './employees';
import { instantSchema, placeSchema } from './fields';
import { LIMITS, withCommas } from './limits';

export const pairingSchema = z.object({ code: typedCodeSchema });

export const pairedDeviceSchema = z.object({
  token: z.string(),
  employee: employeeSchema,
  company: companySchema,
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

export const dayStartSchema = z.object({
  at: instantSchema,
  consent: z.literal(true, { error: "A day starts only with the employee's consent." }),
});

export const dayEndSchema = z.object({ at: instantSchema });

const measurement = z.number({ error: 'Give a number, or null when unknown.' }).nullish();

export const reportedPingSchema = placeSchema.extend({
  t: instantSchema,
  /** Null, absent or negative when unknown, as are the next two. */
  accuracyM: measurement,
  speedMps: measurement,
  batteryPct: measurement,
  mocked: z.boolean({ error: 'Give true or false.' }).nullish(),
});
export type ReportedPing = z.infer<typeof reportedPingSchema>;

/** Each ping is checked later and alone, so that a bad one does not take its batch with it. */
export const pingBatchSchema = z.object({
  pings: z
    .array(z.unknown().meta(z.toJSONSchema(reportedPingSchema, { target: 'openapi-3.0', io: 'input' })), {
      error: 'Give a list of pings.',
    })
    .max(LIMITS.pingsPerRequest, `Send at most ${withCommas(LIMITS.pingsPerRequest)} pings a request.`),
});

export const pingReceiptSchema = z.object({
  accepted: z.number(),
  duplicates: z.number(),
  refused: z.array(z.object({ index: z.number(), reason: z.string() })),
});
export type PingReceipt = z.infer<typeof pingReceiptSchema>;
