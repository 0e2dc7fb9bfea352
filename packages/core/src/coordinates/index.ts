import { placeSchema } from '../contract';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SIGNED = new RegExp(String.raw`^([+\-−–]?)(${NUMBER}(?:E[+-]?\d+)?)°?$`);
const LETTERED = new RegExp(
  `^(${NUMBER}) ?(?:° ?(?:(${NUMBER}) ?['′’] ?(?:(${NUMBER}) ?(?:["”]|′′|'') ?)?)?)?([NSEW])$`,
);
// A comma with no space after it parts two numbers only where it cannot be a decimal comma.
const BETWEEN = /\s*;\s*|\s*,\s+|(?<=\.\d+°?|[NS]),|(?<=[NS])\s+|(?<=[\d°])\s+(?=[+\-−–]?\d+[.,]\d+°?$)/;

const toNumber = (digits = '0') => Number(digits.replace(',', '.'));

/** Reads 51.5072, -0,1276, 33.9° S or 51°30'26"N. The range is the caller's to check. */
export function readDegrees(typed: string, compass: 'NS' | 'EW') {
  const text = typed.normalize('NFKC').toUpperCase().trim();
  const [, sign, digits] = SIGNED.exec(text) ?? [];
  if (digits) return toNumber(digits) * (sign && sign !== '+' ? -1 : 1);

  const [, degrees, minutes, seconds, letter] = LETTERED.exec(text) ?? [];
  if (!letter || !compass.includes(letter) || toNumber(minutes) >= 60 || toNumber(seconds) >= 60) return null;
  const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return letter === compass[0] ? size : -size;
}

/** A latitude and longitude as map apps copy them. Whole numbers, as in "12, 5", are left as an address. */
export function readCoordinates(typed: string) {
  const parts = typed
    .trim()
    .replace(/^geo:|^\(|\)$/g, '')
    .toUpperCase()
    .split(BETWEEN);
  const [lat = '', lng = ''] = parts;
  if (parts.length !== 2 || !parts.some((part) => /[.,°]/.test(part))) return null;
  return placeSchema.safeParse({ lat: readDegrees(lat, 'NS'), lng: readDegrees(lng, 'EW') }).data ?? null;
}
