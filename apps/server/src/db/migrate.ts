import { Migrator, type Migration } from 'kysely';
import { SetupError } from '../config';
import * as firstTables from './migrations/0001-first-tables';
import type { Database } from './schema';

/** Only ever added to: a released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = { '0001-first-tables': firstTables };

/** Runs in one locked transaction, so that processes may start together. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new SetupError('The database was made by a newer release. Upgrade this program to open it.');
  }
  throw error;
}
