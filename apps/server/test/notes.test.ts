import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { setNow, useServer } from './support';

const server = useServer();

async function withShop() {
  const company = await server.newCompany();
  const employee = await company.hire({ name: 'Rep' });
  const shop = await company.post('/customers', { name: 'Shop' });
  const note = { customerId: shop.id, text: 'Wants a discount', flagged: true };
  const write = (fields, id = randomUUID()) =>
    employee.device.put(`/companion/notes/${id}`, { ...note, ...fields });
  return { company, employee, shop, note, write };
}

test('a reply and a review reach the phone, and outlast repeats from both sides', async () => {
  const { company, employee, write } = await withShop();
  const { id } = await write();
  const now = Date.now();
  setNow(now);
  const answer = { reply: 'Offer 5%', status: 'reviewed' };
  const answered = await company.patch(`/notes/${id}`, answer);
  expect(answered).toMatchObject({
    ...answer,
    customerName: 'Shop',
    employeeName: 'Rep',
    repliedBy: company.member.uid,
    repliedByName: 'Owner',
    reviewedAt: toIso(now),
  });
  setNow(now + HOUR);
  expect(await write({}, id)).toEqual(answered);
  expect(await company.patch(`/notes/${id}`, answer)).toEqual(answered);
  expect(await employee.device.all('/companion/notes')).toEqual([answered]);
});

test('a reply can be withdrawn and a note reopened', async () => {
  const { company, write } = await withShop();
  const fresh = await write();
  await company.patch(`/notes/${fresh.id}`, { reply: 'Yes', status: 'reviewed' });
  expect(await company.patch(`/notes/${fresh.id}`, { reply: ' ', status: 'open' })).toEqual(fresh);
});

test('a note sent several times at once is stored once, even before its visit', async () => {
  const { company, write } = await withShop();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => write({ visitId: randomUUID() }, id)));
  expect(await company.all('/notes')).toMatchObject([{ id, visitId: null }]);
});

test('the list is newest first, and counts all that its filters match', async () => {
  const { company, shop, write } = await withShop();
  const other = await company.post('/customers', { name: 'Other' });
  const first = await write({ text: '1' });
  await write({ text: '2', flagged: false });
  await write({ text: '3', customerId: other.id });
  await write({ text: '4' });
  await company.patch(`/notes/${first.id}`, { status: 'reviewed' });
  const texts = async (filters) => (await company.all(`/notes?${filters}`, 1)).map(({ text }) => text);
  expect(await texts('flagged=true&status=open')).toEqual(['4', '3']);
  expect(await texts('flagged=false')).toEqual(['2']);
  expect(await texts(`customerId=${shop.id}`)).toEqual(['4', '2', '1']);
  expect((await company.get('/notes?flagged=true&status=open&limit=1')).total).toBe(2);
});

test('notes and replies hold 1,000 characters', async () => {
  const { company, employee, note, write } = await withShop();
  const { id } = await write({ text: '😀'.repeat(1000) });
  const long = 'x'.repeat(1001);
  expect((await employee.device.send('PUT', `/companion/notes/${id}`, { ...note, text: long })).status).toBe(
    422,
  );
  expect((await company.send('PATCH', `/notes/${id}`, { reply: long })).status).toBe(422);
});

test("a note is closed to colleagues' phones and to other companies", async () => {
  const { company, shop, note, write } = await withShop();
  const written = await write();
  const colleague = await company.hire();
  const other = await withShop();
  for (const [caller, ...request] of [
    [colleague.device, 'PUT', `/companion/notes/${written.id}`, note],
    [other.employee.device, 'PUT', `/companion/notes/${written.id}`, other.note],
    [other.employee.device, 'PUT', `/companion/notes/${randomUUID()}`, note],
    [other.company, 'PATCH', `/notes/${written.id}`, { reply: 'No' }],
    [other.company, 'GET', `/notes?customerId=${shop.id}`],
  ]) {
    expect((await caller.send(...request)).status).toBe(403);
  }
  expect(await colleague.device.all('/companion/notes')).toEqual([]);
  expect(await company.all('/notes')).toEqual([written]);
});

test('deleting a customer removes its notes', async () => {
  const { company, shop, write } = await withShop();
  await write();
  await company.delete(`/customers/${shop.id}`);
  expect(await company.get('/notes')).toEqual({ items: [], nextCursor: null, total: 0 });
  expect((await company.send('GET', `/customers/${shop.id}`)).status).toBe(404);
});
