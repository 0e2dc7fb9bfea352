import { randomUUID } from 'node:crypto';
import {
  DEFAULT_COMPANY_SETTINGS,
  type AlertSettings,
  type Joining,
  type Registration,
  type Session,
  type SignIn,
} from '@field-team-tracker/core/contract';
import { CompanyDb } from '../../db/company-db';
import type { Database, Row } from '../../db/schema';
import { inTransaction } from '../../db/transaction';
import { ApiError, invalid } from '../../http/errors';
import { hashPassword, passwordMatches } from './passwords';
import { checkEmailIsFree, findMemberByEmail } from './queries';
import { openSession } from './sessions';
import { plainCode, redeemMemberToken } from './tokens';

const DEFAULT_ALERTS: AlertSettings = {
  offline: true,
  notStarted: true,
  followUpsDue: true,
  flaggedNotes: true,
  quietStart: '00:00',
  quietEnd: '00:00',
};

type Newcomer = Pick<Row<'members'>, 'role' | 'name' | 'email' | 'passwordHash'>;

async function admit(db: CompanyDb, newcomer: Newcomer, now: number): Promise<Session> {
  const alerts = JSON.stringify(DEFAULT_ALERTS);
  const { key } = await db
    .insert('members', { ...newcomer, id: randomUUID(), theme: 'system', alerts, createdAt: now })
    .returning('key')
    .executeTakeFirstOrThrow();
  return openSession(db, key, now);
}

export async function registerCompany(database: Database, form: Registration, now: number): Promise<Session> {
  const { companyName, ownerName, email, password, timeZone } = form;
  const passwordHash = await hashPassword(password);
  return inTransaction(database, async (unscoped) => {
    await checkEmailIsFree(unscoped, email);
    const settings = JSON.stringify({ name: companyName, timeZone, ...DEFAULT_COMPANY_SETTINGS });
    const { key } = await unscoped
      .insertInto('companies')
      .values({ id: randomUUID(), settings, createdAt: now })
      .returning('key')
      .executeTakeFirstOrThrow();
    return admit(new CompanyDb(unscoped, key), { role: 'owner', name: ownerName, email, passwordHash }, now);
  });
}

/** A refusal leaves the invite unused. */
export async function joinCompany(database: Database, form: Joining, now: number): Promise<Session> {
  const { code, name, email, password } = form;
  const passwordHash = await hashPassword(password);
  return inTransaction(database, async (unscoped) => {
    const invite = await redeemMemberToken(unscoped, 'invite', plainCode(code), now);
    if (!invite) throw invalid('code', 'This code is wrong, used or expired. Ask for a new one.');
    await checkEmailIsFree(unscoped, email);
    return admit(invite.db, { role: 'manager', name, email, passwordHash }, now);
  });
}

const wrongSignIn = () => new ApiError(401, 'wrong_sign_in', 'The email or the password is wrong.');

export async function signIn(database: Database, { email, password }: SignIn, now: number): Promise<Session> {
  const member = await findMemberByEmail(database, email);
  const matches = await passwordMatches(member?.passwordHash, password);
  if (!member || !matches) throw wrongSignIn();
  return inTransaction(database, async (unscoped) => {
    const db = new CompanyDb(unscoped, member.companyKey);
    await db.lockCompany();
    // The password may have been changed while it was being checked.
    const latest = await findMemberByEmail(unscoped, email);
    if (latest?.passwordHash !== member.passwordHash) throw wrongSignIn();
    return openSession(db, member.key, now);
  });
}
