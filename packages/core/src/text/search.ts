import { foldText } from './fold';

const PHONE_LIKE = /^[ +(]*\d[\d ().\p{Pd}]*$/u;
/** Fewer digits are more likely part of a code or a house number. */
const SHORTEST_PHONE_SEARCH = 4;

export interface PhoneSearch {
  digits: string;
  /** Without the leading 00 or 0 that a stored number does not have. */
  significant: string;
  /** The lengths of calling code after which `significant` may start. */
  codeLengths: number[];
}

/** What was typed, as folded words and, if it could be one, as part of a phone number. */
export function readSearch(typed: string): { words: string[]; phone: PhoneSearch | null } {
  // A number copied from a contacts app comes wrapped in direction marks.
  const folded = foldText(typed.replace(/[\u202a-\u202e]/g, ''));
  const words = [...new Set(folded.split(/[ ,]/))].filter(Boolean);
  if (!PHONE_LIKE.test(folded)) return { words, phone: null };
  const digits = folded.replace('(0)', '').replace(/\D/g, '');
  const significant = digits.replace(/^00?/, '');
  const codeLengths = significant === digits ? [] : digits.startsWith('00') ? [0] : [1, 2, 3];
  return { words, phone: { digits, significant, codeLengths } };
}

/** A test for records whose folded text holds every word typed, or whose number holds the digits. */
export function searchFor(typed: string) {
  const { words, phone } = readSearch(typed);
  const holdsDigits = (number: string) =>
    phone !== null &&
    phone.digits.length >= SHORTEST_PHONE_SEARCH &&
    (number.includes(phone.digits) ||
      phone.codeLengths.some((length) => number.startsWith(phone.significant, '+'.length + length)));
  return (foldedText: string, number: string | null) =>
    words.every((word) => foldedText.includes(word)) || (number !== null && holdsDigits(number));
}
