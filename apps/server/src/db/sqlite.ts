import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { IN_MEMORY, SetupError } from '../config';
import { reusingStatements } from './sqlite-statements';

export const sqliteFileIn = (folder: string) => join(folder, 'field-team-tracker.sqlite');

/** This one statement fails at once if another process is making the file. A transaction waits its turn. */
function switchToWal(file: Sqlite.Database, tries = 5): void {
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    if (tries === 1 || (error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    switchToWal(file.exec('begin immediate; commit'), tries - 1);
  }
}

/** Left to make the file, SQLite would let every user of the machine read it. Its log takes the file's mode. */
function privateFileIn(folder: string): string {
  const path = sqliteFileIn(folder);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (!existsSync(path)) appendFileSync(path, '', { mode: 0o600 });
  return path;
}

function openFile(folder: string): Sqlite.Database {
  try {
    const file = new Sqlite(folder === IN_MEMORY ? IN_MEMORY : privateFileIn(folder), { timeout: 10_000 });
    // Each ping in a commit changes two pages of its own. Small pages mean less to sync, and a long log lets
    // one copy back into the file serve many changes to a page.
    file.pragma('page_size = 2048');
    file.pragma('wal_autocheckpoint = 8000');
    switchToWal(file);
    // In WAL mode nothing less syncs every commit.
    file.pragma('synchronous = FULL');
    file.pragma('foreign_keys = ON');
    // Erased rows are overwritten, not just unlinked.
    file.pragma('secure_delete = ON');
    return file;
  } catch (error) {
    throw new SetupError(`Cannot open the database in ${folder}: ${(error as Error).message}.`);
  }
}

/** Takes the write lock at once. A transaction that asked for it later would fail if another process had it. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can change tables inside a transaction, which makes a migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(folder: string): Dialect {
  const config = { database: reusingStatements(openFile(folder)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
