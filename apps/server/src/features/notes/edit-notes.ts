import type { Note, NoteChanges, ReportedNote } from '@field-team-tracker/core/contract';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/schema';
import { ApiError, invalid } from '../../http/errors';
import type { MemberCaller } from '../account/sessions';
import type { DeviceCaller } from '../companion/devices';
import { readNote } from './queries';

const someoneElses = () => new ApiError(403, 'foreign_record', 'This belongs to another employee.');

/** A repeat may change what the employee wrote, and never the manager's reply or review. */
export const recordNote = (
  device: DeviceCaller,
  id: string,
  note: ReportedNote,
  now: number,
): Promise<Note> =>
  device.db.transaction(async (db) => {
    const { employeeKey } = device;
    const known = await db.find('notes', id);
    const { key: customerKey } = await db.get('customers', note.customerId);
    // A visit that was refused or has not arrived must not cost the note.
    const visit = note.visitId ? await db.find('visits', note.visitId) : undefined;
    if ([known, visit].some((row) => row && row.employeeKey !== employeeKey)) throw someoneElses();
    if (known && known.customerKey !== customerKey)
      throw invalid('customerId', 'This note is about another customer.');
    if (visit && visit.customerKey !== customerKey)
      throw invalid('visitId', 'This visit was to another customer.');

    const written = {
      text: note.text,
      visitKey: visit?.key ?? known?.visitKey ?? null,
      flaggedAt: note.flagged ? (known?.flaggedAt ?? now) : null,
    };
    if (known) {
      await db.update('notes').set(written).where('key', '=', known.key).execute();
      return readNote(db, known.key);
    }
    const { key } = await db
      .insert('notes', { id, customerKey, employeeKey, ...written, status: 'open', createdAt: now })
      .returning('key')
      .executeTakeFirstOrThrow();
    return readNote(db, key);
  });

/** Sending the same reply or status again keeps its author and its time. */
export const answerNote = (
  member: MemberCaller,
  id: string,
  changes: NoteChanges,
  now: number,
): Promise<Note> =>
  member.db.transaction(async (db) => {
    const note = await db.get('notes', id);
    const change = (columns: Updateable<Tables['notes']>) =>
      db.update('notes').set(columns).where('key', '=', note.key).execute();

    const reply = changes.reply === undefined ? note.reply : changes.reply || null;
    if (reply !== note.reply) await change({ reply, repliedByKey: reply ? member.memberKey : null });
    const { status = note.status } = changes;
    if (status !== note.status) await change({ status, reviewedAt: status === 'reviewed' ? now : null });
    return readNote(db, note.key);
  });
