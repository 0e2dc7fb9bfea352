import type { Role, Session } from '@field-team-tracker/core/contract';
import { DAY } from '@field-team-tracker/core/time';
import { CompanyDb } from '../../db/company-db';
import type { Database, Row } from '../../db/schema';
import { ownersOnly, signedOut } from '../../http/errors';
import { readMember } from './queries';
import { hashToken, issueToken } from './tokens';

const UNUSED_SESSION_LIFE = 30 * DAY;

export interface MemberCaller {
  db: CompanyDb;
  memberKey: number;
  role: Role;
  sessionHash: string;
}

export async function openSession(db: CompanyDb, memberKey: number, now: number): Promise<Session> {
  const token = await issueToken(db, { purpose: 'session', memberKey, expiresAt: now + UNUSED_SESSION_LIFE });
  return { token, member: await readMember(db, memberKey), company: await db.company() };
}

export async function findSession(
  db: Database,
  token: string,
  now: number,
): Promise<MemberCaller | undefined> {
  const sessionHash = hashToken(token);
  const session = await db
    .selectFrom('tokens')
    .innerJoin('members', 'members.key', 'tokens.memberKey')
    .select(['members.companyKey', 'members.key', 'members.role', 'tokens.expiresAt'])
    .where('hash', '=', sessionHash)
    .where('purpose', '=', 'session')
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) return undefined;

  // Renewed once a day, so that a read is seldom a write.
  const expiresAt = now + UNUSED_SESSION_LIFE;
  if (expiresAt - (session.expiresAt ?? 0) > DAY) {
    await db.updateTable('tokens').set({ expiresAt }).where('hash', '=', sessionHash).execute();
  }
  return {
    db: new CompanyDb(db, session.companyKey),
    memberKey: session.key,
    role: session.role,
    sessionHash,
  };
}

export const readCaller = ({ sessionHash }: MemberCaller, db: CompanyDb): Promise<Row<'members'>> =>
  db
    .select('members')
    .innerJoin('tokens', 'tokens.memberKey', 'members.key')
    .selectAll('members')
    .where('hash', '=', sessionHash)
    .executeTakeFirstOrThrow(signedOut);

type Change<Result> = (db: CompanyDb, self: Row<'members'>) => Promise<Result>;

/**
 * Changes to a company's members take turns, and each checks its caller again, since the one before may have
 * signed them out or taken their role.
 */
export const asMember = <Result>(caller: MemberCaller, change: Change<Result>) =>
  caller.db.transaction(async (db) => {
    await db.lockCompany();
    return change(db, await readCaller(caller, db));
  });

export const asOwner = <Result>(caller: MemberCaller, change: Change<Result>) =>
  asMember(caller, (db, self) => {
    if (self.role !== 'owner') throw ownersOnly();
    return change(db, self);
  });
