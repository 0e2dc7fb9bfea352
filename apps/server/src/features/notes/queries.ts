import type { Note, NotePage, NoteQuery } from '@field-team-tracker/core/contract';
import { toIso, toIsoOrNull } from '@field-team-tracker/core/time';
import { expressionBuilder, sql, type Expression, type InferResult, type SqlBool } from 'kysely';
import type { CompanyDb } from '../../db/company-db';
import { readPage, type Order } from '../../db/paging';
import type { Tables } from '../../db/schema';
import { notFound } from '../../http/errors';

const NEWEST_FIRST: Order = { by: { 'notes.key': 'number' }, descending: true };

const selectNotes = (db: CompanyDb) =>
  db
    .select('notes')
    .innerJoin('companies', 'companies.key', 'notes.companyKey')
    .innerJoin('customers', 'customers.key', 'notes.customerKey')
    .innerJoin('employees', 'employees.key', 'notes.employeeKey')
    .leftJoin('visits', 'visits.key', 'notes.visitKey')
    .leftJoin('members', 'members.key', 'notes.repliedByKey')
    .selectAll('notes')
    .select([
      'companies.id as companyId',
      'customers.id as customerId',
      'customers.name as customerName',
      'employees.id as employeeId',
      'employees.name as employeeName',
      'visits.id as visitId',
      'members.id as repliedBy',
      'members.name as repliedByName',
    ]);

const toNote = (row: InferResult<ReturnType<typeof selectNotes>>[number]): Note => ({
  id: row.id,
  companyId: row.companyId,
  customerId: row.customerId,
  customerName: row.customerName,
  employeeId: row.employeeId,
  employeeName: row.employeeName,
  visitId: row.visitId,
  text: row.text,
  flagged: row.flaggedAt !== null,
  status: row.status,
  reply: row.reply,
  repliedBy: row.repliedBy,
  repliedByName: row.repliedByName,
  reviewedAt: toIsoOrNull(row.reviewedAt),
  createdAt: toIso(row.createdAt),
});

export async function readNote(db: CompanyDb, key: number): Promise<Note> {
  const query = selectNotes(db).where('notes.key', '=', key);
  return toNote(await query.executeTakeFirstOrThrow(() => notFound('note')));
}

/** With `employeeKey`, only the notes that this employee wrote. */
export async function listNotes(
  db: CompanyDb,
  { customerId, flagged, status, ...page }: NoteQuery,
  employeeKey?: number,
): Promise<NotePage> {
  const is = expressionBuilder<Tables, 'notes'>();
  const filters: Expression<SqlBool>[] = [];
  if (employeeKey !== undefined) filters.push(is('notes.employeeKey', '=', employeeKey));
  if (customerId) filters.push(is('notes.customerKey', '=', (await db.get('customers', customerId)).key));
  if (flagged !== undefined) filters.push(is('notes.flaggedAt', flagged ? 'is not' : 'is', null));
  if (status) filters.push(is('notes.status', '=', status));

  const { rows, nextCursor } = await readPage(selectNotes(db).where(is.and(filters)), NEWEST_FIRST, page);
  const counting = db
    .select('notes')
    .select(sql<number>`count(*)`.as('total'))
    .where(is.and(filters));
  return { items: rows.map(toNote), nextCursor, ...(await counting.executeTakeFirstOrThrow()) };
}
