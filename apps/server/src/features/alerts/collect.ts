import { randomUUID } from 'node:crypto';
import { withCommas, type Alert, type AlertSettings } from '@field-team-tracker/core/contract';
import { localTime, toIso } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { asMember, readCaller, type MemberCaller } from '../account/sessions';
import { readAttention } from '../attention/attention';
import {
  flaggedNoteEvents,
  followUpDigest,
  notStartedDigest,
  offlineEvents,
  someNames,
  type AlertEvent,
} from './events';

const MOST_OF_A_KIND = 3;

const isQuiet = ({ quietStart, quietEnd }: AlertSettings, time: string) =>
  quietStart <= quietEnd ? quietStart <= time && time < quietEnd : quietStart <= time || time < quietEnd;

async function wantedEvents(caller: MemberCaller, now: number): Promise<AlertEvent[]> {
  const { db, memberKey } = caller;
  const wants = JSON.parse((await readCaller(caller, db)).alerts) as AlertSettings;
  const company = await db.company();
  if (isQuiet(wants, localTime(now, company.timeZone))) return [];
  const attention = await readAttention(db, now);
  return [
    ...(wants.offline ? offlineEvents(attention, company) : []),
    ...(wants.notStarted ? notStartedDigest(attention, company, now) : []),
    ...(wants.followUpsDue ? followUpDigest(attention, company, now) : []),
    ...(wants.flaggedNotes ? await flaggedNoteEvents(db, memberKey, now) : []),
  ];
}

async function notYetGiven(db: CompanyDb, memberKey: number, events: AlertEvent[]): Promise<AlertEvent[]> {
  const subjects = events.map(({ subject }) => subject);
  const rows = await db
    .select('alerts')
    .select('subject')
    .where('memberKey', '=', memberKey)
    .where(db.isAnyOf('subject', subjects))
    .execute();
  const given = new Set(rows.map(({ subject }) => subject));
  return events.filter(({ subject }) => !given.has(subject));
}

/** More than a few of a kind become one: it opens Attention for people, and the newest for notes. */
function summarised(events: AlertEvent[], kind: Alert['kind']): AlertEvent[] {
  const alike = events.filter((event) => event.kind === kind);
  const [first] = alike;
  if (!first || alike.length <= MOST_OF_A_KIND) return alike;
  const what = kind === 'offline' ? 'people are offline' : 'flagged notes are waiting in Reviews';
  const title = `${withCommas(alike.length)} ${what}`;
  return [{ ...first, title, body: someNames(alike), employeeId: null, date: null }];
}

function toAlert(event: AlertEvent, now: number): Alert {
  const { kind, title, body, employeeId = null, date = null, customerId = null, noteId = null } = event;
  return { id: randomUUID(), kind, title, body, createdAt: toIso(now), employeeId, date, customerId, noteId };
}

/** What was given in an answer that got lost is news again. Nearly always there is none, and nothing is written. */
async function takeBack({ db, memberKey }: MemberCaller, collectionId: string): Promise<void> {
  const given = db.select('alerts').select('subject').where('memberKey', '=', memberKey);
  if (!(await given.where('collectionId', '=', collectionId).limit(1).executeTakeFirst())) return;
  await db
    .delete('alerts')
    .where('memberKey', '=', memberKey)
    .where('collectionId', '=', collectionId)
    .execute();
}

/** Nothing is queued: an alert that quiet hours hold back is given afterwards only if it is still true. */
export async function collectAlerts(
  caller: MemberCaller,
  now: number,
  collectionId: string | null = null,
): Promise<Alert[]> {
  const { memberKey } = caller;
  if (collectionId) await takeBack(caller, collectionId);
  const news = await notYetGiven(caller.db, memberKey, await wantedEvents(caller, now));
  if (news.length === 0) return [];

  const claimed = await asMember(caller, async (db) => {
    // The member's other phone may have just taken some.
    const events = await notYetGiven(db, memberKey, news);
    const rows = events.map(({ subject }) => ({ memberKey, subject, collectionId, createdAt: now }));
    await db.insertMany('alerts', rows);
    return events;
  });
  const kinds = [...new Set(claimed.map(({ kind }) => kind))];
  return kinds.flatMap((kind) => summarised(claimed, kind)).map((event) => toAlert(event, now));
}
