import { LIMITS } from '../contract';
import { CsvError } from './errors';

const TOO_MANY_BYTES = `The file is over ${LIMITS.csvBytes / 1024 ** 2} MB. Split it into smaller files.`;
const NOT_UTF8 = 'This is not a UTF-8 CSV file. In your spreadsheet, save it as "CSV UTF-8" and try again.';

export function decode(bytes: Uint8Array) {
  if (bytes.length > LIMITS.csvBytes) throw new CsvError(TOO_MANY_BYTES, 'too_large');
  // No text holds a zero byte, but workbooks do, and so does UTF-16, which can pass for UTF-8.
  if (bytes.includes(0)) throw new CsvError(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvError(NOT_UTF8);
  }
}
