import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from './support';

const server = useServer();

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call with no body may still name the type %s',
  async (type) => {
    const company = await server.newCompany();
    const headers = { 'content-type': type };
    const { id } = await company.post('/employees', { name: 'Ada', phone: '+442079460018', code: 'A' });
    expect(await company.post(`/employees/${id}/pairing-code`, undefined, headers)).toHaveProperty('code');
    await company.delete(`/employees/${id}`, undefined, headers);
    expect(await company.all('/employees')).toEqual([]);
    expect((await company.send('DELETE', '/company', undefined, headers)).status).toBe(422);
  },
);

test.each([
  ['/customers', 'application/x-www-form-urlencoded', /Content-Type: application\/json/],
  ['/customers/import', 'application/vnd.ms-excel', /Content-Type: text\/csv/],
  ['/customers', 'application/json', /not valid JSON/],
])('%s says what is wrong with a body of %s', async (url, type, message) => {
  const company = await server.newCompany();
  expect(await company.send('POST', url, 'name=Shop', { 'content-type': type })).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(message) },
  });
});

test('a record made with a UUID in capitals is found by it', async () => {
  const company = await server.newCompany();
  const id = randomUUID().toUpperCase();
  await company.post('/employees', { id, name: 'Ada', phone: '+442079460018', code: 'A' });
  await company.post('/customers', { name: 'Shop', assigneeId: id });
  expect(await company.get(`/employees/${id}`)).toMatchObject({ name: 'Ada' });
  expect(await company.all(`/customers?assigneeId=${id}`)).toMatchObject([{ name: 'Shop' }]);
});

test('a record may be sent back whole, and its read-only fields stay', async () => {
  const company = await server.newCompany();
  const customer = await company.post('/customers', { name: 'Shop' });
  const echo = {
    ...customer,
    tag: 'lost',
    companyId: 'other',
    lastVisitAt: '2026-01-01T00:00:00Z',
    extra: 1,
  };
  expect(await company.patch(`/customers/${customer.id}`, echo)).toEqual({ ...customer, tag: 'lost' });
});
