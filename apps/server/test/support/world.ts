import { randomUUID } from 'node:crypto';
import { DAY, toIso } from '@field-team-tracker/core/time';
import { issueResetLink } from '../../src/features/account/reset';
import { newMember } from './members';
import { at, place, track } from './tracks';

/** A company with a record of every kind and a token of every purpose. `word` is in all its text. */
export async function newWorld(server, word = 'Acme') {
  const owner = await server.newCompany();
  await owner.patch('/company', { name: word });
  const manager = await newMember(server, owner);
  await manager.patch('/account', { name: `${word} manager` });
  const employee = await owner.hire({ name: `${word} rep`, code: word });
  const shop = { name: `${word} shop`, assigneeId: employee.id, followUpDate: '2026-01-01', ...place(0) };
  const customer = await owner.post('/customers', shop);
  await owner.post('/customers', { name: `${word} stall` });

  const workDay = await employee.start(at('09:00'));
  await employee.send(track(at('09:00'), 120, 4, () => 0));
  const visit = await employee.visit(customer.id, at('09:01'), at('09:10'));
  const written = { customerId: customer.id, visitId: visit.id, text: `${word} note`, flagged: true };
  const note = await employee.device.put(`/companion/notes/${randomUUID()}`, written);
  const correction = { id: randomUUID(), startAt: toIso(at('08:55')), reason: `${word} reason` };
  await owner.post(`/work-days/${workDay.id}/corrections`, correction);
  const reset = await issueResetLink(server.app.db, owner.email, 'http://127.0.0.1', Date.now() + DAY);

  const { key } = await server.app.db
    .selectFrom('companies')
    .select('key')
    .where('id', '=', owner.id)
    .executeTakeFirstOrThrow();
  return {
    key,
    word,
    email: owner.email,
    companyId: owner.id,
    callers: { nobody: server.caller(), device: employee.device, manager, owner },
    tokens: {
      session: owner.token,
      device: employee.device.token,
      reset: new URL(reset.url).searchParams.get('token'),
      invite: (await owner.post('/members/invites')).code,
      pairing: (await owner.post(`/employees/${employee.id}/pairing-code`)).code,
    },
    /** By the name that paths give each kind. */
    ids: {
      members: manager.member.uid,
      employees: employee.id,
      customers: customer.id,
      'work-days': workDay.id,
      corrections: correction.id,
      visits: visit.id,
      notes: note.id,
    },
  };
}
