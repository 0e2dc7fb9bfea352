import { sql } from 'kysely';
import { isPostgres } from '../../db/dialect';
import type { Database } from '../../db/schema';

// SQLite overwrites erased rows, but old copies of them linger in two places.

/** Every request waits while the file is rewritten, which at this size takes about a second. */
const MOST_BYTES_REWRITTEN = 64 * 2 ** 20;

const TABLES_WITH_TEXT = [
  'companies',
  'members',
  'employees',
  'corrections',
  'customers',
  'notes',
  'imports',
];

/** A row that was moved to another page can leave a copy in the unused part of its old one. */
export async function rewriteFile(db: Database): Promise<void> {
  if (isPostgres(db)) return;
  const { rows } = await sql<{ bytes: number }>`select (page_count - freelist_count) * page_size as bytes
    from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
  if (rows.every(({ bytes }) => bytes <= MOST_BYTES_REWRITTEN)) await sql`vacuum`.execute(db);
  else await rewriteText(db);
}

/** A large file is nearly all pings. Emptying the other tables wipes their pages, and is quick. */
const rewriteText = (database: Database) =>
  database.connection().execute(async (connection) => {
    // Every row comes back as it was, so nothing may cascade.
    await sql`pragma foreign_keys = off`.execute(connection);
    try {
      await connection.transaction().execute(async (db) => {
        for (const table of TABLES_WITH_TEXT.map(sql.table)) {
          await sql`create temp table kept as select * from ${table}`.execute(db);
          await sql`delete from ${table}`.execute(db);
          await sql`insert into ${table} select * from kept`.execute(db);
          await sql`drop table kept`.execute(db);
        }
      });
    } finally {
      await sql`pragma foreign_keys = on`.execute(connection);
    }
  });

/** The log holds earlier versions of pages. Gives false while another process, such as a backup, reads them. */
export async function emptyLog(db: Database): Promise<boolean> {
  if (isPostgres(db)) return true;
  type Outcome = { busy: number; log: number; checkpointed: number };
  const succeeds = async (mode: 'passive' | 'truncate') => {
    const { rows } = await sql<Outcome>`pragma wal_checkpoint(${sql.raw(mode)})`.execute(db);
    return rows.every(({ busy, log, checkpointed }) => !busy && log === checkpointed);
  };
  // Only the second waits for readers, and every request would wait with it.
  return (await succeeds('passive')) && succeeds('truncate');
}
