import type { Colleague, OneUseCode, Page, PageQuery, Role } from '@field-team-tracker/core/contract';
import { DAY } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { readPage, type Order } from '../../db/paging';
import type { Row } from '../../db/schema';
import { refused } from '../../http/errors';
import { asOwner, type MemberCaller } from '../account/sessions';
import { issueCode } from '../account/tokens';

const INVITE_LIFE = 7 * DAY;

const BY_JOINING: Order = { by: { 'members.key': 'number' } };

const toColleague = ({ id, role, name, email }: Row<'members'>, companyId: string): Colleague => ({
  uid: id,
  companyId,
  role,
  name,
  email,
});

export async function listMembers(db: CompanyDb, page: PageQuery): Promise<Page<Colleague>> {
  const company = await db.company();
  const { rows, nextCursor } = await readPage(db.select('members').selectAll(), BY_JOINING, page);
  return { items: rows.map((row) => toColleague(row, company.id)), nextCursor };
}

/** An invite is kept under its issuer, so that it goes when they do. */
export const inviteManager = (caller: MemberCaller, now: number): Promise<OneUseCode> =>
  asOwner(caller, (db, { key }) =>
    issueCode(db, { purpose: 'invite', memberKey: key, expiresAt: now + INVITE_LIFE }),
  );

export async function isLastOwner(db: CompanyDb, { key, role }: Row<'members'>): Promise<boolean> {
  const others = db.select('members').select('key').where('role', '=', 'owner').where('key', '!=', key);
  return role === 'owner' && !(await others.executeTakeFirst());
}

export const changeRole = (caller: MemberCaller, id: string, role: Role): Promise<Colleague> =>
  asOwner(caller, async (db) => {
    const member = await db.get('members', id);
    if (role !== 'owner') {
      if (await isLastOwner(db, member)) {
        throw refused('last_owner', 'A company needs an owner. Make another member an owner first.');
      }
      await db.delete('tokens').where('memberKey', '=', member.key).where('purpose', '=', 'invite').execute();
    }
    await db.update('members').set({ role }).where('key', '=', member.key).execute();
    return toColleague({ ...member, role }, (await db.company()).id);
  });

/** Their replies and corrections stay, without an author. Their tokens and alerts go with the row. */
export async function eraseMember(db: CompanyDb, key: number): Promise<void> {
  await db.update('notes').set({ repliedByKey: null }).where('repliedByKey', '=', key).execute();
  await db.update('corrections').set({ authorKey: null }).where('authorKey', '=', key).execute();
  await db.delete('members').where('key', '=', key).execute();
}

export const removeMember = (caller: MemberCaller, id: string): Promise<void> =>
  asOwner(caller, async (db, self) => {
    const { key } = await db.get('members', id);
    if (key === self.key) throw refused('own_account', 'To remove yourself, use Delete account in Profile.');
    await eraseMember(db, key);
  });
