export { foldText } from './fold';
export { readSearch, searchFor, type PhoneSearch } from './search';

/** Employee codes that differ only in case are the same code. */
export const foldCode = (code: string) => code.trim().normalize('NFC').toLowerCase();

/** Kilometres without the unit. Rounded as a whole number, so that 1,005 m is "1.01" on every screen. */
export const formatKm = (metres: number, decimals: 1 | 2) =>
  (Math.round(metres / 10 ** (3 - decimals)) / 10 ** decimals).toFixed(decimals);
