import type { AccountChanges, AlertSettings, Member } from '@field-team-tracker/core/contract';
import { CompanyDb } from '../../db/company-db';
import type { Database } from '../../db/schema';
import { inTransaction } from '../../db/transaction';
import { invalid, refused } from '../../http/errors';
import { eraseMember, isLastOwner } from '../members/membership';
import { hashPassword, passwordMatches } from './passwords';
import { checkEmailIsFree, readMember } from './queries';
import { asMember, readCaller, type MemberCaller } from './sessions';

export const changeAccount = (caller: MemberCaller, changes: AccountChanges): Promise<Member> =>
  asMember(caller, async (db, self) => {
    const alerts = JSON.stringify({ ...(JSON.parse(self.alerts) as AlertSettings), ...changes.alerts });
    await db
      .update('members')
      .set({ ...changes, alerts })
      .where('key', '=', self.key)
      .execute();
    return readMember(db, self.key);
  });

/** Not a 401, which would sign the member out. */
async function confirmPassword(caller: MemberCaller, field: string, password: string): Promise<void> {
  const { passwordHash } = await readCaller(caller, caller.db);
  if (!(await passwordMatches(passwordHash, password))) throw invalid(field, 'This password is wrong.');
}

/** Ends all that the old password could have got: sessions, reset links and invites. */
export async function setPassword(db: CompanyDb, key: number, passwordHash: string, keptSession = '') {
  await db.delete('tokens').where('memberKey', '=', key).where('hash', '!=', keptSession).execute();
  const changed = db.update('members').set({ passwordHash }).where('key', '=', key);
  return changed.returning('email').executeTakeFirstOrThrow();
}

export async function changePassword(caller: MemberCaller, current: string, next: string): Promise<void> {
  await confirmPassword(caller, 'currentPassword', current);
  const passwordHash = await hashPassword(next);
  await asMember(caller, (db, { key }) => setPassword(db, key, passwordHash, caller.sessionHash));
}

export async function changeEmail(
  database: Database,
  caller: MemberCaller,
  { email, password }: { email: string; password: string },
): Promise<Member> {
  await confirmPassword(caller, 'password', password);
  return inTransaction(database, (unscoped) =>
    asMember({ ...caller, db: new CompanyDb(unscoped, caller.db.companyKey) }, async (db, { key }) => {
      await checkEmailIsFree(unscoped, email, key);
      await db.update('members').set({ email }).where('key', '=', key).execute();
      // Those links went to the old address.
      await db.delete('tokens').where('memberKey', '=', key).where('purpose', '=', 'reset').execute();
      return readMember(db, key);
    }),
  );
}

export async function deleteAccount(caller: MemberCaller, password: string): Promise<void> {
  await confirmPassword(caller, 'password', password);
  await asMember(caller, async (db, self) => {
    if (await isLastOwner(db, self)) {
      const message = 'You are the only owner. Make another member an owner first, or delete the company.';
      throw refused('last_owner', message);
    }
    await eraseMember(db, self.key);
  });
}
