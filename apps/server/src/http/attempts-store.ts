import { hash as digest } from 'node:crypto';
import { MINUTE, SECOND } from '@field-team-tracker/core/time';
import { sql } from 'kysely';
import type { Database, Row } from '../db/schema';
import { inTransaction } from '../db/transaction';
import { ApiError } from './errors';

export interface Counter {
  hash: string;
  most: number;
  period: number;
}

export type Counted = Pick<Row<'attempts'>, 'hash' | 'resetsAt'>;

export const counterHash = (...parts: string[]) => digest('sha256', JSON.stringify(parts), 'base64url');

function tooMany(wait: number) {
  const minutes = Math.ceil(wait / MINUTE);
  const message = `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
  return new ApiError(429, 'too_many_attempts', message, { retryAfterS: Math.ceil(wait / SECOND) });
}

/** One statement checks and counts, so attempts made at once, in any process, cannot share the last place. */
async function countOne(db: Database, { hash, most, period }: Counter, now: number): Promise<Counted> {
  const lapsed = sql<boolean>`attempts."resetsAt" <= ${now}`;
  const counted = await db
    .insertInto('attempts')
    .values({ hash, count: 1, resetsAt: now + period })
    .onConflict((conflict) =>
      conflict
        .column('hash')
        .doUpdateSet({
          count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else attempts."resetsAt" end`,
        })
        .where(sql<boolean>`${lapsed} or attempts.count < ${most}`),
    )
    .returning(['hash', 'resetsAt'])
    .executeTakeFirst();
  if (counted) return counted;
  const full = db.selectFrom('attempts').select('resetsAt').where('hash', '=', hash);
  throw tooMany((await full.executeTakeFirstOrThrow()).resetsAt - now);
}

/** Counts an attempt on every counter, or refuses it and counts on none. */
export const countAttempt = (database: Database, counters: Counter[], now: number) =>
  inTransaction(database, async (db) => {
    const counted: Counted[] = [];
    for (const counter of counters) counted.push(await countOne(db, counter, now));
    return counted;
  });

export const uncountAttempt = (database: Database, counted: Counted[]) =>
  inTransaction(database, async (db) => {
    for (const { hash, resetsAt } of counted) {
      await db
        .updateTable('attempts')
        .set({ count: sql`count - 1` })
        .where('hash', '=', hash)
        .where('resetsAt', '=', resetsAt)
        .execute();
    }
  });
