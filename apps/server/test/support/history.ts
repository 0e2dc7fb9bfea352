import { randomUUID } from 'node:crypto';
import { toIso } from '@field-team-tracker/core/time';
import { at, place, track } from './tracks';

/** Puts rows in every table of a company. `word` is in all their text, and `author` replies and corrects. */
export async function makeHistory(owner, word, author = owner) {
  const employee = await owner.hire({ name: `${word} rep`, code: word });
  const customer = await owner.post('/customers', {
    name: `${word} shop`,
    assigneeId: employee.id,
    ...place(0),
  });
  const { workDay } = await employee.work(track(at('09:00'), 30, 40, () => 0));
  const visit = await employee.visit(customer.id, at('09:01'), at('09:10'));
  const written = { customerId: customer.id, visitId: visit.id, text: `${word} note`, flagged: true };
  const note = await employee.device.put(`/companion/notes/${randomUUID()}`, written);
  await author.post('/alerts/collect');
  await author.patch(`/notes/${note.id}`, { reply: `${word} reply` });
  await author.post(`/work-days/${workDay.id}/corrections`, {
    endAt: toIso(at('10:00')),
    reason: `${word} reason`,
  });
  await owner.post('/members/invites');
  await owner.post(`/customers/import?importId=first`, `name\n${word} import`, {
    'content-type': 'text/csv',
  });
  return { employee, customer, workDay };
}

/** How many rows each table holds of a company. Tables are found by asking the database. */
export async function rowsOfCompany(db, companyKey) {
  const counts = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    // The one table that belongs to no company.
    if (name === 'attempts') continue;
    const column = name === 'companies' ? 'key' : columns.find((column) => column.name === 'companyKey').name;
    const rows = db.selectFrom(name).where(column, '=', companyKey);
    counts[name] = (await rows.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst()).count;
  }
  return counts;
}

export const keyOfCompany = async (db, id) =>
  (await db.selectFrom('companies').select('key').where('id', '=', id).executeTakeFirstOrThrow()).key;
