import Papa from 'papaparse';
import { LIMITS, withCommas } from '../contract';
import { CsvError } from './errors';
import { findHeader, type FieldCounter } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
// Spreadsheets obey this line and do not show it, so it has no row number.
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;
// Comes along when a table is copied from a chat.
const CODE_FENCE = /^```\w*$/;
const MAX_COLUMNS = 1000;
const PHONE_LIKE = /^\+?(?:[ ()-]*\d){9,15}$/;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  header: string[];
  rows: TableRow[];
}

/** People type `a, "b, c"`, where the parser would take the space for the start of the cell. */
const dropSpaceBeforeQuotes = (text: string, delimiter: string) =>
  text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm'), '$1$2');

function filledRows(text: string, delimiter: string, firstRow: number) {
  const rows: TableRow[] = [];
  let row = 0;
  Papa.parse<string[]>(dropSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      // After a stray quotation mark nothing says where rows end, so the rest cannot be trusted.
      if (errors.length > 0) {
        throw new CsvError(`Row ${row} has a quotation mark (") out of place. Remove it or close it.`);
      }
      if (row < firstRow || !data.some((cell) => cell.trim()) || CODE_FENCE.test(data[0] ?? '')) return;
      if (rows.length > LIMITS.csvRows) {
        const message = `The file has over ${withCommas(LIMITS.csvRows)} rows. Split it into smaller files.`;
        throw new CsvError(message, 'too_large');
      }
      rows.push({ row, cells: data.map((cell) => cell.trim()) });
    },
  });
  return rows;
}

/** The header and the rows below it, without titles, blank rows or repeats of the header. */
export function readTable(fileText: string, countFields: FieldCounter): Table {
  const lines = fileText.replace(/\r{1,2}\n|\r/g, '\n');
  const declared = SEPARATOR_LINE.exec(lines)?.[1];
  const text = lines.replace(SEPARATOR_LINE, '');
  const place = findHeader(text, declared ? [declared] : DELIMITERS, countFields);
  const [first, ...rest] = place ? filledRows(text, place.delimiter, place.row) : [];
  if (!place || !first)
    throw new CsvError('The file has no header row. Start it with the names of its columns.');

  const header = first.cells;
  if (header.length > MAX_COLUMNS) {
    throw new CsvError(`The file has over ${withCommas(MAX_COLUMNS)} columns. Remove some.`, 'too_large');
  }
  if (countFields(header) < 2 && header.some((cell) => PHONE_LIKE.test(cell))) {
    throw new CsvError(
      `Row ${first.row} holds values. Add a row above it that names the columns, such as name and phone.`,
    );
  }
  const rows = rest.filter(({ cells }) => header.some((name, index) => name !== cells[index]));
  return { delimiter: place.delimiter, header, rows };
}
