import { LIMITS, type Attention } from '@field-team-tracker/core/contract';
import { instantAt, localDate } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { readLive } from '../team/live';

export async function readAttention(db: CompanyDb, now: number): Promise<Attention> {
  const company = await db.company();
  const today = localDate(now, company.timeZone);
  const live = await readLive(db, company, now);
  const newcomers = await addedSince(db, instantAt(today, '00:00', company.timeZone));

  const offline: Attention['offline'] = [];
  const notStarted: Attention['notStarted'] = [];
  for (const { employeeId, name, phone, date, status, lastSeenAt, overdue, paired } of live.items) {
    const person = { employeeId, name, phone, date };
    if (status === 'offline' && lastSeenAt) offline.push({ ...person, lastSeenAt });
    if (!overdue) continue;
    const cause = newcomers.has(employeeId) ? 'added_today' : paired ? null : 'not_paired';
    notStarted.push({ ...person, date: today, cause });
  }
  offline.sort((a, b) => Date.parse(a.lastSeenAt) - Date.parse(b.lastSeenAt));
  return { now: live.now, offline, notStarted, ...(await dueFollowUps(db, today)) };
}

async function addedSince(db: CompanyDb, instant: number): Promise<Set<string>> {
  const rows = await db.select('employees').select('id').where('createdAt', '>=', instant).execute();
  return new Set(rows.map(({ id }) => id));
}

async function dueFollowUps(
  db: CompanyDb,
  today: string,
): Promise<Pick<Attention, 'followUps' | 'followUpCount'>> {
  const due = db.select('customers').where('followUpDate', '<=', today);
  const followUps = await due
    .leftJoin('employees', 'employees.key', 'customers.assigneeKey')
    .select(['customers.id as customerId', 'customers.name', 'customers.phone', 'followUpDate'])
    .select(['employees.id as assigneeId', 'employees.name as assigneeName'])
    .$narrowType<{ followUpDate: string }>()
    .orderBy('followUpDate')
    .orderBy('customers.key')
    .limit(LIMITS.pageSize)
    .execute();
  const { count } = await due.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  return { followUps, followUpCount: count };
}
