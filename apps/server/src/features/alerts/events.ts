import { withCommas, type Alert, type Attention, type Company } from '@field-team-tracker/core/contract';
import { dueShiftDate } from '@field-team-tracker/core/status';
import { DAY, localDate, localTime } from '@field-team-tracker/core/time';
import { sql } from 'kysely';
import type { CompanyDb } from '../../db/company-db';

/** A note flagged before this is backlog, which Reviews shows. */
export const NOTE_NEWS_LIFE = 7 * DAY;

/** Something that is true now. `subject` is the same for as long as it is the same event. */
export type AlertEvent = { subject: string; name?: string } & Pick<Alert, 'kind' | 'title' | 'body'> &
  Partial<Pick<Alert, 'employeeId' | 'date' | 'customerId' | 'noteId'>>;

const NAMES_SHOWN = 3;

/** "Ada, Ben, Cy and 4 more". */
export function someNames(named: { name?: string }[], total = named.length): string {
  const shown = named.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return shown.join(', ') + (total > shown.length ? ` and ${withCommas(total - shown.length)} more` : '');
}

/** By work day, so that a night shift's silence is not news again at midnight. */
export const offlineEvents = ({ offline }: Attention, { timeZone }: Company): AlertEvent[] =>
  offline.map(({ employeeId, name, date, lastSeenAt }) => ({
    subject: `offline:${employeeId}:${date}`,
    kind: 'offline',
    name,
    title: `${name} is offline`,
    body: `Last seen at ${localTime(Date.parse(lastSeenAt), timeZone)}.`,
    employeeId,
    date,
  }));

export function notStartedDigest({ notStarted }: Attention, company: Company, now: number): AlertEvent[] {
  const late = notStarted.filter(({ cause }) => cause === null);
  if (late.length === 0) return [];
  const who = late.length === 1 ? '1 person has' : `${withCommas(late.length)} people have`;
  const subject = `not_started:${dueShiftDate(company, now)}`;
  return [{ subject, kind: 'not_started', title: `${who} not started`, body: someNames(late) }];
}

export function followUpDigest(attention: Attention, { timeZone }: Company, now: number): AlertEvent[] {
  const { followUps, followUpCount: count } = attention;
  if (count === 0) return [];
  const title = count === 1 ? '1 follow-up is due' : `${withCommas(count)} follow-ups are due`;
  const subject = `follow_up:${localDate(now, timeZone)}`;
  return [{ subject, kind: 'follow_up', title, body: someNames(followUps, count) }];
}

/** Newest first. Those that the member has had are left out here, so that they are not read again and again. */
export async function flaggedNoteEvents(
  db: CompanyDb,
  memberKey: number,
  now: number,
): Promise<AlertEvent[]> {
  const subject = sql<string>`'note:' || notes.id`;
  const given = db.select('alerts').select('subject').where('memberKey', '=', memberKey);
  const notes = await db
    .select('notes')
    .innerJoin('customers', 'customers.key', 'notes.customerKey')
    .innerJoin('employees', 'employees.key', 'notes.employeeKey')
    .select([subject.as('subject'), 'notes.id as noteId', 'text', 'employees.name as author'])
    .select(['customers.id as customerId', 'customers.name'])
    .where('status', '=', 'open')
    .where('flaggedAt', '>', now - NOTE_NEWS_LIFE)
    .where(({ not, exists }) => not(exists(given.where('subject', '=', subject))))
    .orderBy('notes.key', 'desc')
    .execute();
  return notes.map(({ author, text, ...note }) => ({
    ...note,
    kind: 'flagged_note',
    title: `${author} flagged a note on ${note.name}`,
    body: text,
  }));
}
