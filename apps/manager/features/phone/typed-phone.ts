import { formatPhone, toE164, type PhoneReading } from '@field-team-tracker/core/phone';
import { z } from 'zod';
import { deviceCountry } from '@/platform/device-country';

/** A stored number that was left alone always passes, so that it cannot block an edit of another field. */
export const readPhone = (typed: string, stored?: string | null): PhoneReading =>
  stored && typed === formatPhone(stored) ? { ok: true, phone: stored } : toE164(typed, deviceCountry());

/** Turns a number as it was typed into E.164. */
export const typedPhoneSchema = (stored?: string | null) =>
  z.string().transform((typed, context) => {
    const reading = readPhone(typed, stored);
    if (reading.ok) return reading.phone;
    context.addIssue({ code: 'custom', message: reading.reason });
    return z.NEVER;
  });
