import { setTimeout as sleep } from 'node:timers/promises';
import { foldText } from '@field-team-tracker/core/text';
import { sql } from 'kysely';
import { isPostgres } from '../../db/dialect';
import type { Database } from '../../db/schema';
import { invalid } from '../../http/errors';
import { asOwner, type MemberCaller } from '../account/sessions';
import { eraseStep } from './deletion-steps';

/** Long enough for other requests, and for another process that waits for the file, to get a turn. */
const PAUSE_MS = 2;

/** Signs every member and phone out and frees the emails. From here on the company's erasure is certain. */
export const closeCompany = (caller: MemberCaller, typedName: string, now: number): Promise<void> =>
  asOwner(caller, async (db) => {
    const { name } = await db.company();
    if (foldText(typedName) !== foldText(name))
      throw invalid('name', "Type the company's name as it is shown.");
    await db.updateCompany().set({ deletedAt: now }).execute();
    await db.delete('tokens').execute();
    await db
      .update('members')
      .set({ email: sql.ref('id') })
      .execute();
  });

export async function eraseCompany(db: Database, companyKey: number, stop?: AbortSignal): Promise<void> {
  while (await eraseStep(db, companyKey)) {
    if (stop?.aborted) return;
    await sleep(PAUSE_MS);
  }
  // SQLite's log keeps old copies of pages until it is emptied.
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/** Finishes the erasures that a crash or an outage cut short. */
export async function resumeErasures(db: Database, stop: AbortSignal): Promise<void> {
  const closed = await db.selectFrom('companies').select('key').where('deletedAt', 'is not', null).execute();
  for (const { key } of closed) await eraseCompany(db, key, stop);
}
