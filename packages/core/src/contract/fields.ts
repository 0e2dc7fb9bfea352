import { z } from 'zod';
import { LIMITS, withCommas } from './limits';

// PostgreSQL refuses NUL, and neither database keeps half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

const countCharacters = (text: string) => [...text].length;

export const storableText = (missing: string) =>
  z.string({ error: missing }).refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable character.');

/** Trimmed text of at most `max` characters, an emoji counting as one. */
export const boundedText = (max: number, missing = 'Enter text.') =>
  storableText(missing)
    .trim()
    .refine(
      (text) => text.length <= max || (text.length <= 2 * max && countCharacters(text) <= max),
      `Use at most ${withCommas(max)} characters.`,
    );

export const requiredText = (max: number, missing: string) => boundedText(max, missing).min(1, missing);

export const wholeNumber = (min: number, max: number) => {
  const error = `Enter a whole number from ${withCommas(min)} to ${withCommas(max)}.`;
  return z.int({ error }).min(min, error).max(max, error);
};

export const nameSchema = requiredText(LIMITS.nameLength, 'Enter a name.');

export const phoneSchema = z
  .string({ error: 'Enter a phone number.' })
  .regex(/^\+[1-9]\d{6,14}$/, 'Enter a phone number with its country code, such as +442079460018.');

export const emailSchema = z
  .string({ error: 'Enter an email address.' })
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.');

/** An id that names an existing record. Ids are kept in lower case, and some systems write a UUID in capitals. */
export const idSchema = z
  .string({ error: 'Give an id.' })
  .regex(/^[\w-]{1,64}$/, 'This is not an id.')
  .toLowerCase();

/** An id that the caller makes, so that sending a record twice stores it once. */
export const clientIdSchema = z.guid({ error: 'Give a UUID.' }).toLowerCase();

export const dateSchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD.' })
  .refine((date) => date >= '1970' && date < '3000', 'Enter a date from 1970 to 2999.');

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Give a time in ISO 8601 with a zone, such as 2027-01-06T09:00:00Z.',
});

export const clockTimeSchema = z
  .string({ error: 'Enter a time.' })
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm.');

const degrees = (what: string, limit: number) => {
  const error = `Enter a ${what} from -${limit} to ${limit}.`;
  return z.number({ error }).min(-limit, error).max(limit, error);
};
export const latitudeSchema = degrees('latitude', 90);
export const longitudeSchema = degrees('longitude', 180);
export const placeSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const queryFlagSchema = z.stringbool({ error: 'Give true or false.' });
