import { IMPORT_FIELDS, tagSchema, type ImportField, type ImportKind } from '../contract';
import { fieldCounter, listColumns, mapColumns, type ChosenColumns, type Column } from './columns';
import { decode } from './decode';
import { readTable, type Table } from './table';

const REQUIRED_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  customers: ['name'],
  employees: IMPORT_FIELDS.employees,
};

// What exports write for "no value". Not applied to names and codes: Na is a name.
const NO_VALUE = /^(null|none|nan|#?n\/?a|\\N|[-–—]+)$/i;

const TOTALS = /^(grand )?totals?(:.*)?$/i;

export interface ImportOptions {
  /** Assumed for phone numbers with no country code. */
  country?: string;
  chosen?: ChosenColumns;
}

export interface SheetRow {
  row: number;
  /** The field's text, which is empty when it has no column. */
  cell: (field: ImportField) => string;
  /** What a column headed "country" holds. */
  country: string;
  /** Set when the cells do not line up with the header. */
  problem?: string;
  warning?: string;
}

export interface Layout {
  columns: string[];
  mapping: Record<string, string | null>;
  unmapped: string[];
}

/** Takes off what keeps a spreadsheet from reading text as a number or a formula: '=1+1, '007, ="007". */
const unguard = (cell: string) => cell.replace(/^'(?=[=+\-@\t\n]|[\d ]+$)/, '').replace(/^="([^"]*)"$/, '$1');

const UNTIDY = /[^\S ]|\u200b| {2}|^ |[ ,]$/;

/** Of several phones the first is used, and an address does not get its town twice. */
function partsOf(cells: string[], field: ImportField, { indexes }: Column) {
  const parts = indexes.map((index) => unguard(cells[index] ?? ''));
  if (parts.length === 1 || field === 'name') return parts;
  if (field === 'phone') return parts.filter((part) => part && !NO_VALUE.test(part)).slice(0, 1);
  const [first = '', ...rest] = parts;
  const named = first.split(/[,\n]/).map((piece) => piece.trim());
  return [first, ...rest.filter((part) => !named.includes(part))];
}

function textOf(cells: string[], field: ImportField, column: Column) {
  const hasValue = (line: string) =>
    line !== '' && (field === 'name' || field === 'code' || !NO_VALUE.test(line));
  const joined = partsOf(cells, field, column).join('\n');
  if (!UNTIDY.test(joined)) return hasValue(joined) ? joined : '';

  return joined
    .split('\n')
    .map((line) =>
      line
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(hasValue)
    .map((line) => (field === 'address' ? line.replace(/,$/, '') : line))
    .join(field === 'address' ? ', ' : ' ');
}

/** Two stray quotation marks make one valid cell of all the rows between them. */
function holdsWholeRows(cell: string, { header, delimiter }: Table) {
  if (!cell.includes('\n')) return false;
  const count = (mark: string) => cell.split(mark).length - 1;
  return count(delimiter) >= count('\n') * (header.length - 1);
}

function checkShape(cells: string[], table: Table) {
  if (cells.slice(table.header.length).some(Boolean)) {
    const mark = table.delimiter === '\t' ? 'a tab' : `“${table.delimiter}”`;
    return { problem: `More cells than the header has. Put quotation marks around text that holds ${mark}.` };
  }
  if (cells === table.rows.at(-1)?.cells && TOTALS.test(cells.find(Boolean) ?? '')) {
    return { problem: 'This is a row of totals.' };
  }
  if (cells.some((cell) => holdsWholeRows(cell, table))) {
    return {
      warning: 'A cell runs over several lines. If they are rows of their own, remove its quotation marks.',
    };
  }
  return {};
}

/** Other programs' "status" is our tag only if it holds some of our tags. */
const isForeignStatus = (column: Column | undefined, { rows }: Table) =>
  column !== undefined &&
  column.key !== 'tag' &&
  !rows.some(({ cells }) =>
    tagSchema.options.some((tag) => tag === textOf(cells, 'tag', column).toLowerCase()),
  );

/** A file's rows by field. There are none while a required field has no column. */
export function readSheet(kind: ImportKind, bytes: Uint8Array, chosen: ChosenColumns = {}) {
  const table = readTable(decode(bytes), fieldCounter(kind, chosen));
  const columns = listColumns(table.header);
  const mapped = mapColumns(kind, columns, chosen);
  if (chosen.tag === undefined && isForeignStatus(mapped.get('tag'), table)) mapped.delete('tag');
  const countryIndex = columns.findIndex((column) => column.key === 'country');
  const layout: Layout = {
    columns: columns.map((column) => column.label),
    mapping: Object.fromEntries(
      IMPORT_FIELDS[kind].map((field) => [field, mapped.get(field)?.label ?? null]),
    ),
    unmapped: REQUIRED_FIELDS[kind].filter((field) => !mapped.has(field)),
  };
  const rows = (layout.unmapped.length > 0 ? [] : table.rows).map(({ row, cells }): SheetRow => {
    const cell = (field: ImportField) => {
      const column = mapped.get(field);
      return column ? textOf(cells, field, column) : '';
    };
    return { row, cell, country: cells[countryIndex] ?? '', ...checkShape(cells, table) };
  });
  return { layout, rows };
}
