import type { AlertSettings, Member } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import type { Database } from '../../db/schema';
import { invalid, signedOut } from '../../http/errors';

export const findMemberByEmail = (db: Database, email: string) =>
  db.selectFrom('members').selectAll().where('email', '=', email).executeTakeFirst();

export async function checkEmailIsFree(db: Database, email: string, ownKey?: number): Promise<void> {
  const holder = await findMemberByEmail(db, email);
  if (holder && holder.key !== ownKey) throw invalid('email', 'This address already has an account.');
}

export async function readMember(db: CompanyDb, memberKey: number): Promise<Member> {
  const { id, role, name, email, theme, alerts } = await db
    .select('members')
    .selectAll()
    .where('key', '=', memberKey)
    .executeTakeFirstOrThrow(signedOut);
  const sessions = await db.select('tokens').select('pushToken').where('memberKey', '=', memberKey).execute();
  return {
    uid: id,
    companyId: (await db.company()).id,
    role,
    name,
    email,
    theme,
    pushTokens: [...new Set(sessions.flatMap(({ pushToken }) => pushToken ?? []))],
    alerts: JSON.parse(alerts) as AlertSettings,
  };
}
