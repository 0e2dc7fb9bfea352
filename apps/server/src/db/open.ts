import { Kysely } from 'kysely';
import { SetupError, type Config } from '../config';
import { isOutage } from './failures';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import type { Database, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** Connects, and brings the tables up to date. */
export async function openDatabase(config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> {
  const dialect = config.DATABASE_URL ? postgresDialect(config.DATABASE_URL) : sqliteDialect(config.DATA_DIR);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot ${isOutage(error) ? 'reach' : 'open'} the database: ${message || code}.`);
  }
}
