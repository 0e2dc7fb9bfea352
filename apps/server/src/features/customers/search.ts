import type { CustomerFields } from '@field-team-tracker/core/contract';
import { foldText, readSearch, type PhoneSearch } from '@field-team-tracker/core/text';
import { expressionBuilder, sql, type SqlBool } from 'kysely';

// Folded text holds no line break, so one keeps "Shop 12" from matching a phone number's digits.
const BEFORE_PHONE = '\n';

const { and, or } = expressionBuilder();

export const searchTextOf = ({ name, address, phone }: Pick<CustomerFields, 'name' | 'address' | 'phone'>) =>
  `${foldText(`${name} ${address ?? ''}`)}${BEFORE_PHONE}${phone ?? ''}`;

const like = (pattern: string) => sql<SqlBool>`customers."searchText" like ${pattern} escape '!'`;

const literal = (word: string) => word.replace(/[%_!]/g, '!$&');

const hasPhone = ({ digits, significant, codeLengths }: PhoneSearch) =>
  or([
    like(`%${BEFORE_PHONE}%${digits}%`),
    ...codeLengths.map((length) => like(`%${BEFORE_PHONE}+${'_'.repeat(length)}${significant}%`)),
  ]);

/** Every word is somewhere in the name or address, or the digits are in the phone number. */
export function matchesSearch(search: string) {
  const { words, phone } = readSearch(search);
  const hasWords = and(words.map((word) => like(`%${literal(word)}%${BEFORE_PHONE}%`)));
  if (!phone) return hasWords;

  // Either kind of match holds the longest run of digits, so one test rules out nearly every row.
  const [longest = ''] = (words.join(' ').match(/[1-9]\d*/g) ?? []).sort((a, b) => b.length - a.length);
  return and([like(`%${longest}%`), or([hasWords, hasPhone(phone)])]);
}
