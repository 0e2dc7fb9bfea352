import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Names a row's values here. Left to the driver's native code, that takes three times as long as reading them. */
function namingRows(statement: Sqlite.Statement<[readonly unknown[]], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  function toRow(values: unknown[]) {
    // A migration can change what `select *` gives.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

export function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => namingRows(file.prepare(sql)),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}
