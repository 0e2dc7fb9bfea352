import Papa from 'papaparse';

const ROWS_SEARCHED = 50;
const CHARACTERS_SEARCHED = 64_000;

export interface HeaderPlace {
  delimiter: string;
  /** Counted from 1, blank rows included. */
  row: number;
}

/** How many of the import's fields a row's cells name. */
export type FieldCounter = (cells: string[]) => number;

function candidates(text: string, delimiter: string, countFields: FieldCounter) {
  const rows = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: ROWS_SEARCHED })
    .data.map((cells, index) => ({ row: index + 1, filled: cells.filter((cell) => cell.trim()) }))
    .filter(({ filled }) => filled.length > 0);
  const widths = rows.map(({ filled }) => filled.length).sort((a, b) => a - b);
  const usualWidth = widths[(widths.length - 1) >> 1] ?? 0;

  return rows.map(({ row, filled }) => {
    const fields = countFields(filled);
    // One known word proves little: a title or a value may be "Customer" too.
    const plausible = usualWidth > 1 ? filled.length * 2 > usualWidth : fields === 1;
    return { delimiter, row, score: fields > 1 ? fields : Number(plausible), width: filled.length };
  });
}

/**
 * Finds the header and the delimiter together, as the row that names the most fields.
 * Judging by cell counts alone is misled by titles and by commas in addresses.
 */
export function findHeader(
  text: string,
  delimiters: string[],
  countFields: FieldCounter,
): HeaderPlace | undefined {
  const start = text.slice(0, CHARACTERS_SEARCHED);
  return delimiters
    .flatMap((delimiter) => candidates(start, delimiter, countFields))
    .sort((a, b) => b.score - a.score || a.row - b.row || b.width - a.width)[0];
}
