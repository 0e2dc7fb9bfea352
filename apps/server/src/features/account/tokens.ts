import { hash, randomBytes, randomInt } from 'node:crypto';
import type { OneUseCode } from '@field-team-tracker/core/contract';
import { toIso } from '@field-team-tracker/core/time';
import { CompanyDb } from '../../db/company-db';
import type { Database, Row } from '../../db/schema';

type Purpose = Row<'tokens'>['purpose'];
type Grant = { purpose: Purpose; memberKey?: number; employeeKey?: number; expiresAt?: number };

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function issueToken(db: CompanyDb, grant: Grant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert('tokens', { ...grant, hash: hashToken(token) }).execute();
  return token;
}

// No letters that are taken for digits.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code without its case, spaces and dashes. */
export const plainCode = (typed: string) => typed.toUpperCase().replace(/[\s\p{Pd}]/gu, '');

/** A token short enough to read out and type. */
export async function issueCode(db: CompanyDb, grant: Grant & { expiresAt: number }): Promise<OneUseCode> {
  const half = () => Array.from({ length: 5 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  const code = `${half()}-${half()}`;
  await db.insert('tokens', { ...grant, hash: hashToken(plainCode(code)) }).execute();
  return { code, expiresAt: toIso(grant.expiresAt) };
}

/** Uses up a one-use token. Of two callers, only one gets it. */
export const redeemToken = (db: Database, purpose: Purpose, token: string, now: number) =>
  db
    .deleteFrom('tokens')
    .where('hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();

/** Uses up an invite or a reset link inside a transaction, in turn with the company's other changes to members. */
export async function redeemMemberToken(unscoped: Database, purpose: Purpose, token: string, now: number) {
  const held = unscoped.selectFrom('tokens').select('companyKey').where('hash', '=', hashToken(token));
  const holder = await held.executeTakeFirst();
  if (!holder) return undefined;
  const db = new CompanyDb(unscoped, holder.companyKey);
  await db.lockCompany();
  const grant = await redeemToken(unscoped, purpose, token, now);
  return grant?.memberKey ? { db, memberKey: grant.memberKey } : undefined;
}
