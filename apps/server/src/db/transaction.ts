import { isLostRace } from './failures';
import type { Database } from './schema';

const TRIES = 3;

/**
 * Runs `work` all or nothing, or joins the transaction that `db` already is. After a lost race it runs again and
 * sees the winner's rows, so it must change nothing but the database.
 */
export async function inTransaction<Result>(db: Database, work: (db: Database) => Promise<Result>) {
  if (db.isTransaction) return work(db);
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (tries === TRIES || !isLostRace(error)) throw error;
    }
  }
}
