// The full metadata: with the smaller sets, a number that lost its + often passes as a national one.
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';

/** `extension` is what followed the number, which E.164 has no room for. */
export type PhoneReading = { ok: true; phone: string; extension?: string } | { ok: false; reason: string };

export const DIGITS_DROPPED =
  "The spreadsheet's number format dropped digits. Format the column as Text and type them again.";

const SUBTRACTED =
  'The spreadsheet took the dashes for minus signs. Format the column as Text and type it again.';

const EXPONENT_FORM = /^\+?\d([.,]\d+)?e\+?\d+$/i;
const EXIT_CODE = /^(00|011)/;
// Fewer digits than this are more often a mistyped national number than a foreign one.
export const FOREIGN_DIGITS = 11;

const parse = (text: string, defaultCountry?: CountryCode) =>
  parsePhoneNumberFromString(text, { defaultCountry, extract: false });

const accept = ({ number, ext }: PhoneNumber): PhoneReading =>
  ext ? { ok: true, phone: number, extension: ext } : { ok: true, phone: number };

const refuse = (reason: string): PhoneReading => ({ ok: false, reason });

export const eitherNumber = (national: string, foreign: string) =>
  `This could be ${national} or ${foreign}. Write it with its +.`;

const known = (country?: string | null) => (country && isSupportedCountry(country) ? country : undefined);

/** Drops what contact apps and spreadsheets add: direction marks, "tel:", a ".0". */
const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^tel:\s*/i, '')
    .replace(/^\(\s*\+/, '+(')
    .replace(/^(\d+)[.,]00?$/, '$1');

/** The valid number that the text would be with a + in front, or in place of its 00 or 011. */
function readAsInternational(text: string, national: PhoneNumber | undefined) {
  const digits = text.replace(/\D/g, '');
  const likely =
    EXIT_CODE.test(text) ||
    digits.length >= FOREIGN_DIGITS ||
    (national && digits.startsWith(national.countryCallingCode) && !national.isValid());
  const rest = text.replace(EXIT_CODE, '').trim();
  const number = likely && /^[1-9]/.test(rest) ? parse(`+${rest}`) : undefined;
  return number?.isValid() ? number : undefined;
}

/** The number of another country that bare digits would be, had a spreadsheet taken their + off. */
export function readAsForeign(typed: string, country?: string | null): string | undefined {
  const text = tidy(typed);
  const home = known(country);
  if (!/^[1-9]\d+$/.test(text) || (home && text.startsWith(getCountryCallingCode(home)))) return undefined;
  const number = parse(`+${text}`);
  return number?.isValid() ? number.number : undefined;
}

/** Ranges newer than the metadata are in use too, so the country's usual length is enough. */
const isPlausible = (number: PhoneNumber, country: CountryCode) =>
  (!number.nationalNumber.startsWith('0') &&
    number.nationalNumber.length === mobileExamples[country]?.length) ||
  number.isValid();

/** Reads a number as people type it. `country`, such as "GB", is assumed where it names none. */
export function toE164(typed: string, country?: string | null): PhoneReading {
  const text = tidy(typed);
  if (!text) return refuse('Enter a phone number.');
  if (EXPONENT_FORM.test(text)) return refuse(DIGITS_DROPPED);
  if (/^-\d+$/.test(text)) return refuse(SUBTRACTED);
  if (text.startsWith('+')) {
    const number = parse(text);
    return number?.isPossible() ? accept(number) : refuse('Check the country code and the number of digits.');
  }

  const home = known(country);
  const national = home && parse(text, home);
  const international = readAsInternational(text, national);
  if (international && national?.isValid()) {
    if (/^0(?!0)/.test(text) || national.getType()?.includes('MOBILE')) return accept(national);
    if (international.countryCallingCode === national.countryCallingCode) return accept(international);
    return refuse(eitherNumber(national.number, international.number));
  }
  if (international) return accept(international);
  if (home && national && isPlausible(national, home)) {
    const foreign = !national.isValid() && readAsForeign(text, home);
    return foreign ? refuse(eitherNumber(national.number, foreign)) : accept(national);
  }
  return refuse(
    home
      ? `This is not a phone number in ${home}. Check the digits, or start with + and the country code.`
      : 'Start with + and the country code, such as +44 20 7946 0018.',
  );
}

/** "+442079460018" as "+44 20 7946 0018". */
export const formatPhone = (phone: string) => parse(phone)?.formatInternational() ?? phone;
