import { z } from 'zod';
import { isPaged } from './pages';
import { parseJson } from './storage';

// In characters, which take up to three bytes each. Android reads at most 2 MB an entry.
const MAX_PLAIN = 600_000;
// What fills a table is mostly ids, times and numbers, at one byte each.
const MAX_WITH_TABLES = 1_200_000;

/** A list with its field names written once. Each row opens with the place of its names in `shapes`. */
const tableSchema = z.object({
  shapes: z.array(z.array(z.string())),
  rows: z.custom<[number, ...unknown[]][]>(Array.isArray),
});
type Table = z.infer<typeof tableSchema>;

const entrySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
  tables: z.record(z.string(), tableSchema).optional(),
});
export type CacheEntry = Omit<z.infer<typeof entrySchema>, 'tables'>;

function toTable(records: object[]): Table {
  const places = new Map<string, number>();
  const rows = records.map((record): Table['rows'][number] => {
    const shape = Object.keys(record).join();
    if (!places.has(shape)) places.set(shape, places.size);
    return [places.get(shape) ?? 0, ...Object.values(record)];
  });
  return { shapes: [...places.keys()].map((shape) => shape.split(',')), rows };
}

const fromTable = ({ shapes, rows }: Table) =>
  rows.map((row) => Object.fromEntries((shapes[row[0]] ?? []).map((name, at) => [name, row[at + 1]])));

const isRecordList = (value: unknown): value is object[] =>
  Array.isArray(value) && value.every((item) => item?.constructor === Object);

function withTables({ data, ...entry }: CacheEntry) {
  const [rest, tables]: [Record<string, unknown>, Record<string, Table>] = [{}, {}];
  for (const [name, value] of Object.entries(data as object)) {
    if (isRecordList(value)) tables[name] = toTable(value);
    else rest[name] = value;
  }
  return { ...entry, data: rest, tables };
}

/** A paged list that is too long keeps its first pages, and any other answer is packed. Null if it cannot fit. */
export function encodeEntry(entry: CacheEntry): string | null {
  const text = JSON.stringify(entry);
  if (text.length <= MAX_PLAIN) return text;
  if (!isPaged(entry.data)) {
    const packed = JSON.stringify(withTables(entry));
    return packed.length <= MAX_WITH_TABLES ? packed : null;
  }
  const { pages, pageParams } = entry.data;
  const kept = Math.floor(pages.length / 2);
  if (kept === 0) return null;
  return encodeEntry({
    ...entry,
    data: { pages: pages.slice(0, kept), pageParams: pageParams.slice(0, kept) },
  });
}

/** Null for a damaged entry. */
export function decodeEntry(text: string | null): CacheEntry | null {
  const entry = parseJson(entrySchema, text);
  if (!entry?.tables) return entry;
  const lists = Object.entries(entry.tables).map(([name, table]) => [name, fromTable(table)]);
  return { ...entry, data: { ...(entry.data as object), ...Object.fromEntries(lists) } };
}
