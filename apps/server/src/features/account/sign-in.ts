import { randomUUID } from 'node:crypto';
import {
  DEFAULT_COMPANY_SETTINGS,
  type AlertSettings,
  type Registration,
  type Session,
  type SignIn,
} from '@field-team-tracker/core/contract';
import { CompanyDb } from '../../db/company-db';
import type { Database } from '../../db/schema';
import { inTransaction } from '../../db/transaction';
import { ApiError, invalid } from '../../http/errors';
import { hashPassword, passwordMatches } from './passwords';
import { findMemberByEmail } from './queries';
import { openSession } from './sessions';

const DEFAULT_ALERTS: AlertSettings = {
  offline: true,
  notStarted: true,
  followUpsDue: true,
  flaggedNotes: true,
  quietStart: '00:00',
  quietEnd: '00:00',
};

export async function registerCompany(database: Database, form: Registration, now: number): Promise<Session> {
  const { companyName, ownerName, email, password, timeZone } = form;
  const passwordHash = await hashPassword(password);
  return inTransaction(database, async (unscoped) => {
    if (await findMemberByEmail(unscoped, email))
      throw invalid('email', 'This address already has an account.');
    const settings = JSON.stringify({ name: companyName, timeZone, ...DEFAULT_COMPANY_SETTINGS });
    const company = await unscoped
      .insertInto('companies')
      .values({ id: randomUUID(), settings, createdAt: now })
      .returning('key')
      .executeTakeFirstOrThrow();
    const db = new CompanyDb(unscoped, company.key);
    const owner = await db
      .insert('members', {
        id: randomUUID(),
        role: 'owner',
        name: ownerName,
        email,
        passwordHash,
        theme: 'system',
        alerts: JSON.stringify(DEFAULT_ALERTS),
        createdAt: now,
      })
      .returning('key')
      .executeTakeFirstOrThrow();
    return openSession(db, owner.key, now);
  });
}

export async function signIn(db: Database, { email, password }: SignIn, now: number): Promise<Session> {
  const member = await findMemberByEmail(db, email);
  const matches = await passwordMatches(member?.passwordHash, password);
  if (!member || !matches) throw new ApiError(401, 'wrong_sign_in', 'The email or the password is wrong.');
  return openSession(new CompanyDb(db, member.companyKey), member.key, now);
}
