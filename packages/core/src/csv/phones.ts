import { phoneSchema } from '../contract';
import { eitherNumber, FOREIGN_DIGITS, readAsForeign, toE164 } from '../phone';
import { bySchema, type RowReader } from './cells';
import { CellProblem } from './errors';
import type { SheetRow } from './sheet';

function hasLostPlus(text: string, country?: string) {
  const foreign = text.length >= FOREIGN_DIGITS && readAsForeign(text, country);
  const reading = foreign ? toE164(text, country) : undefined;
  return reading?.ok && reading.phone === foreign;
}

/**
 * Reads the phones of one column. Many national numbers are also foreign ones without their +, so they are doubted
 * only when another number proves that the column holds such.
 */
export function phoneReader(rows: SheetRow[], countryOf: (row: SheetRow) => string | undefined) {
  const lostPluses = rows.some((row) => hasLostPlus(row.cell('phone'), countryOf(row)));

  return (reader: RowReader) => (text: string) => {
    const country = countryOf(reader.source);
    const reading = toE164(text, country);
    if (!reading.ok) return new CellProblem(reading.reason);
    const foreign = lostPluses && readAsForeign(text, country);
    if (foreign && foreign !== reading.phone) return new CellProblem(eitherNumber(reading.phone, foreign));
    if (reading.extension) reader.warnings.push(`The phone's extension ${reading.extension} is left out.`);
    return bySchema(phoneSchema, reading.phone);
  };
}
