import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MONDAY, at, setNow, useServer } from './support';

const server = useServer();

test('a collection that is asked for again gives its alerts again, and no other does', async () => {
  setNow(at('09:00'));
  const owner = await server.newCompany();
  const ada = await owner.hire({ name: 'Ada' });
  const collect = async (id) =>
    (await owner.post(`/alerts/collect?collectionId=${id}`)).items.map(({ kind }) => kind);
  const { id: customerId } = await owner.post('/customers', { name: 'Shop', followUpDate: MONDAY });
  expect(await collect(randomUUID())).toEqual(['follow_up']);

  await ada.start(at('09:00'));
  await ada.device.put(`/companion/notes/${randomUUID()}`, { customerId, text: 'Call', flagged: true });
  setNow(at('10:00'));
  const lost = randomUUID();
  expect(await collect(lost)).toEqual(['offline', 'flagged_note']);
  expect(await collect(randomUUID())).toEqual([]);
  expect(await collect(lost)).toEqual(['offline', 'flagged_note']);
  expect(await collect(randomUUID())).toEqual([]);
});
