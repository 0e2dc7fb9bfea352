import { CompanyDb } from '../../db/company-db';
import type { Database } from '../../db/schema';
import { inTransaction } from '../../db/transaction';
import { invalid } from '../../http/errors';
import { hashPassword } from './passwords';
import { setPassword } from './profile';
import { findMemberByEmail } from './queries';
import { issueToken, redeemMemberToken } from './tokens';

/** Earlier links keep working, or a stranger who asked again and again could spoil each one. */
export async function issueResetLink(
  database: Database,
  email: string,
  publicUrl: string,
  expiresAt: number,
) {
  const member = await findMemberByEmail(database, email);
  if (!member) return undefined;
  return inTransaction(database, async (unscoped) => {
    const db = new CompanyDb(unscoped, member.companyKey);
    await db.lockCompany();
    if ((await findMemberByEmail(unscoped, email))?.key !== member.key) return undefined;
    const token = await issueToken(db, { purpose: 'reset', memberKey: member.key, expiresAt });
    return { name: member.name, url: new URL(`/app/reset-password?token=${token}`, publicUrl).href };
  });
}

/** Signs the member out everywhere, and gives their email. */
export async function resetPassword(database: Database, token: string, password: string, now: number) {
  const passwordHash = await hashPassword(password);
  return inTransaction(database, async (unscoped) => {
    const link = await redeemMemberToken(unscoped, 'reset', token, now);
    if (!link) throw invalid('token', 'This link is wrong, used or expired. Ask for a new one.');
    return setPassword(link.db, link.memberKey, passwordHash);
  });
}
