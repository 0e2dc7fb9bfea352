import { storableText, type PageQuery } from '@field-team-tracker/core/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { invalid } from '../http/errors';
import type { Tables } from './schema';

export interface Order {
  /** Selected columns, such as `employees.sortName`, that together tell any two rows apart. */
  by: Record<string, 'text' | 'number'>;
  descending?: boolean;
}

const KINDS = { text: storableText(''), number: z.int() };

/** The values of the last row on the page before. */
function readCursor(cursor: string, order: Order): unknown[] {
  const kinds: z.ZodType[] = Object.values(order.by).map((kind) => KINDS[kind]);
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(kinds as [z.ZodType]).parse(values);
  } catch {
    throw invalid('cursor', 'Use the nextCursor of the page before.');
  }
}

/** One page of rows. It goes on from the last row's values, so rows that come and go shift nothing. */
export async function readPage<From extends keyof Joined, Found extends object, Joined = Tables>(
  query: SelectQueryBuilder<Joined, From, Found>,
  order: Order,
  { limit, cursor }: PageQuery,
): Promise<{ rows: Found[]; nextCursor: string | null }> {
  const names = Object.keys(order.by);
  const columns = names.map((name) => sql.ref(name));
  let ordered = columns.reduce(
    (all, column) => all.orderBy(column, order.descending ? 'desc' : 'asc'),
    query,
  );
  if (cursor) {
    const beyond = sql.raw(order.descending ? '<' : '>');
    ordered = ordered.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, order))})`,
    );
  }
  const rows: Found[] = (await ordered.limit(limit + 1).execute()) as Found[];
  if (rows.length <= limit) return { rows, nextCursor: null };
  rows.pop();
  const last = rows.at(-1) as Record<string, unknown>;
  const values = names.map((name) => last[name.slice(name.indexOf('.') + 1)]);
  return { rows, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
}
