import { PostgresAdapter, sql, type InsertQueryBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database, Tables } from './schema';

// The few queries that the two databases word differently.

export const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;

/** `column in (…)` as one parameter, so that a list of any length shares one prepared statement. */
export const isAnyOf = (db: Database, column: string, values: readonly (string | number)[]) =>
  isPostgres(db)
    ? sql<SqlBool>`${sql.ref(column)} = any(${values})`
    : sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;

/** Holds the rows until the transaction ends. A SQLite transaction holds the whole file already. */
export async function lockRows(db: Database, table: 'companies' | 'employees' | 'customers', keys: number[]) {
  if (!isPostgres(db)) return;
  const rows: SelectQueryBuilder<Tables, typeof table, object> = db.selectFrom(table);
  await rows
    .select('key')
    .where(isAnyOf(db, 'key', keys))
    .orderBy('key')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Gathers a column of whole numbers into a JSON list, as text. The lists of one query share the order of its rows,
 * whatever that is.
 */
export const jsonListOf = (db: Database, column: string) =>
  isPostgres(db)
    ? sql<string>`coalesce(array_to_json(array_agg(${sql.ref(column)}))::text, '[]')`
    : sql<string>`json_group_array(${sql.ref(column)})`;

const ROWS_PER_STATEMENT = 1000;

/**
 * Inserts rows that all have the same columns. PostgreSQL is quickest with few statements and SQLite with one
 * that is reused, so `insert` must bind nothing but the rows.
 */
export async function insertMany<Values extends object, Table extends keyof Tables, Result>(
  db: Database,
  rows: readonly Values[],
  insert: (rows: Values[]) => InsertQueryBuilder<Tables, Table, Result>,
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  if (isPostgres(db)) {
    for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
      await insert(rows.slice(from, from + ROWS_PER_STATEMENT)).execute();
    }
    return;
  }
  const columns = Object.keys(first) as (keyof Values)[];
  const statement = insert([first]).compile();
  await db.getExecutor().provideConnection(async (connection) => {
    for (const row of rows) {
      await connection.executeQuery({ ...statement, parameters: columns.map((column) => row[column]) });
    }
  });
}
