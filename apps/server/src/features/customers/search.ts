import type { CustomerFields } from '@field-team-tracker/core/contract';
import { foldText } from '@field-team-tracker/core/text';
import { expressionBuilder, sql, type SqlBool } from 'kysely';

// Folded text holds no line break, so one keeps "Shop 12" from matching a phone number's digits.
const BEFORE_PHONE = '\n';
const PHONE_LIKE = /^[ +(]*\d[\d ().\p{Pd}]*$/u;
// A calling code has one to three digits.
const CALLING_CODES = ['_', '__', '___'];

const { and, or } = expressionBuilder();

export const searchTextOf = ({ name, address, phone }: Pick<CustomerFields, 'name' | 'address' | 'phone'>) =>
  `${foldText(`${name} ${address ?? ''}`)}${BEFORE_PHONE}${phone ?? ''}`;

const like = (pattern: string) => sql<SqlBool>`customers."searchText" like ${pattern} escape '!'`;

const literal = (word: string) => word.replace(/[%_!]/g, '!$&');

/** The digits as typed, or with the leading 00 or 0 that a stored number does not have. */
function hasPhone(typed: string) {
  const digits = typed.replace('(0)', '').replace(/\D/g, '');
  const significant = digits.replace(/^00?/, '');
  const asTyped = like(`%${BEFORE_PHONE}%${digits}%`);
  if (significant === digits) return asTyped;
  const codes = digits.startsWith('00') ? [''] : CALLING_CODES;
  return or([asTyped, ...codes.map((code) => like(`%${BEFORE_PHONE}+${code}${significant}%`))]);
}

/** Every word is somewhere in the name or address, or the digits are in the phone number. */
export function matchesSearch(search: string) {
  // A number copied from a contacts app comes wrapped in direction marks.
  const folded = foldText(search.replace(/[\u202a-\u202e]/g, ''));
  const words = [...new Set(folded.split(/[ ,]/))].filter(Boolean);
  const hasWords = and(words.map((word) => like(`%${literal(word)}%${BEFORE_PHONE}%`)));
  if (!PHONE_LIKE.test(folded)) return hasWords;

  // Either kind of match holds the longest run of digits, so one test rules out nearly every row.
  const [longest = ''] = (folded.match(/[1-9]\d*/g) ?? []).sort((a, b) => b.length - a.length);
  return and([like(`%${longest}%`), or([hasWords, hasPhone(folded)])]);
}
