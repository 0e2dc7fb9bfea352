import { setTimeout as sleep } from 'node:timers/promises';
import { foldText } from '@field-team-tracker/core/text';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { invalid } from '../../http/errors';
import { asOwner, type MemberCaller } from '../account/sessions';
import { dropCompany, eraseStep } from './deletion-steps';
import { emptyLog, rewriteFile } from './deletion-traces';

/** Long enough for other requests, and for another process that waits for the file, to get a turn. */
const PAUSE_MS = 2;

/** Signs every member and phone out and frees the emails. From here on the company's erasure is certain. */
export const closeCompany = (caller: MemberCaller, typedName: string, now: number): Promise<void> =>
  asOwner(caller, async (db) => {
    const company = await db.company();
    if (foldText(typedName) !== foldText(company.name))
      throw invalid('name', "Type the company's name as it is shown.");
    const settings = JSON.stringify({ ...company, name: '' });
    await db.updateCompany().set({ deletedAt: now, settings }).execute();
    await db.delete('tokens').execute();
    await db
      .update('members')
      .set({ email: sql.ref('id') })
      .execute();
  });

export function companyEraser(db: Database) {
  // The last run may have ended between an erasure and emptying the log.
  let logIsClean = false;
  let stopped = false;

  async function erase(companyKey: number, goOn = () => true): Promise<void> {
    while (await eraseStep(db, companyKey)) {
      if (!goOn()) return;
      await sleep(PAUSE_MS);
    }
    logIsClean = false;
    await rewriteFile(db);
    // The nameless row goes last, since it is what tells a later run that the file is still to be rewritten.
    await dropCompany(db, companyKey);
    logIsClean = await emptyLog(db);
  }

  /** Finishes the erasures that a crash, an outage or a shutdown cut short. */
  async function resume(): Promise<void> {
    const closed = await db
      .selectFrom('companies')
      .select('key')
      .where('deletedAt', 'is not', null)
      .execute();
    for (const { key } of closed) await erase(key, () => !stopped);
    logIsClean ||= await emptyLog(db);
  }

  return { erase, resume, stopResuming: () => void (stopped = true) };
}
