import { IMPORT_FIELDS, type ImportField, type ImportKind } from '../contract';
import { CsvError, quoted } from './errors';
import type { FieldCounter } from './header';
import { HEADER_KEYS, headerKey, JOINED_COLUMNS, LOCALITY_KEYS, PHONE_KEYS } from './header-names';

const LABEL_LENGTH = 60;

/** The header that the user chose for a field; an empty one leaves the field out. */
export type ChosenColumns = Partial<Record<ImportField, string>>;

export interface Column {
  /** Unique in the file, and what a mapping names. */
  label: string;
  key: string;
  /** The cells it reads, which are several for a joined column. */
  indexes: number[];
}

export function fieldCounter(kind: ImportKind, chosen: ChosenColumns): FieldCounter {
  const fields = IMPORT_FIELDS[kind].map((field) => [
    ...(HEADER_KEYS[kind][field] ?? []),
    ...(chosen[field] ? [headerKey(chosen[field])] : []),
  ]);
  return (cells) => {
    const keys = new Set(cells.map(headerKey));
    return fields.filter((known) => known.some((key) => keys.has(key))).length;
  };
}

function joinedColumns(columns: Column[]) {
  return JOINED_COLUMNS.flatMap(({ key, parts }) => {
    const found = parts.map((known) => columns.find((column) => known.includes(column.key)));
    const present = found.filter((column) => column !== undefined);
    if (!found[0] || present.length < 2) return [];
    const label = present.map((column) => column.label).join(' + ');
    return [{ label, key, indexes: present.flatMap((column) => column.indexes) }];
  });
}

/** Contact lists have a column for each kind of phone, and most rows fill only one. */
function anyPhoneColumn(columns: Column[]): Column[] {
  const phones = PHONE_KEYS.flatMap((key) => columns.find((column) => column.key === key) ?? []);
  if (phones.length < 2) return [];
  const label = phones.map((column) => column.label).join(' or ');
  return [{ label, key: 'any-phone', indexes: phones.flatMap((column) => column.indexes) }];
}

export function listColumns(header: string[]): Column[] {
  const taken = new Set<string>();
  const columns = header.map((text, index) => {
    const shortened = [...text.slice(0, 2 * LABEL_LENGTH)].slice(0, LABEL_LENGTH).join('');
    let label = shortened.replace(/\s+/g, ' ').trim() || `Column ${index + 1}`;
    while (taken.has(label)) label += ` (${index + 1})`;
    taken.add(label);
    return { label, key: headerKey(text), indexes: [index] };
  });
  return [...columns, ...joinedColumns(columns), ...anyPhoneColumn(columns)];
}

function chosenColumn(columns: Column[], field: ImportField, label: string) {
  const key = headerKey(label);
  const column =
    columns.find((each) => each.label === label) ?? columns.find((each) => key && each.key === key);
  if (!column) throw new CsvError(`The file has no column ${quoted(label)}. Choose another for ${field}.`);
  return column;
}

/** Each field's column: the user's choice, or else a guess among the columns that are left. */
export function mapColumns(kind: ImportKind, columns: Column[], chosen: ChosenColumns) {
  const mapped = new Map<ImportField, Column>();
  for (const field of IMPORT_FIELDS[kind]) {
    if (chosen[field]) mapped.set(field, chosenColumn(columns, field, chosen[field]));
  }
  const hasLocality = columns.some(({ key }) => LOCALITY_KEYS.includes(key));
  const left = columns.filter(
    (column) => ![...mapped.values()].includes(column) && !(hasLocality && column.key === 'address'),
  );
  for (const field of IMPORT_FIELDS[kind]) {
    if (chosen[field] !== undefined) continue;
    const guess = HEADER_KEYS[kind][field]?.flatMap((key) => left.filter((column) => column.key === key))[0];
    if (guess) mapped.set(field, guess);
  }
  return mapped;
}
