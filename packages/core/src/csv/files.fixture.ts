import type { ImportOptions } from '.';
import { readCustomers } from '.';

export const bytesOf = (text: string) => new TextEncoder().encode(text);

/** A customer file as its stored values and its remarks, read in Britain. */
export function customersIn(text: string, options?: ImportOptions) {
  const draft = readCustomers(bytesOf(text), { country: 'GB', ...options });
  return { ...draft, values: draft.rows.map((row) => row.values) };
}
