import { foldText } from './fold';

const LOOKS_LIKE_PHONE = /^[\d\s()+.-]+$/;
const SHORTEST_PHONE_SEARCH = 4;

/** A test for records whose folded text holds every word typed, or whose number holds the digits. */
export function searchFor(typed: string) {
  const words = foldText(typed).split(/[ ,]/);
  // A national number's leading 0 is not part of the stored one.
  const digits = LOOKS_LIKE_PHONE.test(typed) ? typed.replace(/\D/g, '').replace(/^0+/, '') : '';
  const byPhone = digits.length >= SHORTEST_PHONE_SEARCH;
  return (foldedText: string, phone: string | null) =>
    words.every((word) => foldedText.includes(word)) || (byPhone && phone !== null && phone.includes(digits));
}
