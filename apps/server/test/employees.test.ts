import { randomUUID } from 'node:crypto';
import { DAY } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { setNow, useServer } from './support';

const server = useServer();
const details = { name: 'Field Rep', phone: '+442079460018', code: 'A1' };
const pair = (code) => server.caller().send('POST', '/companion/pair', { code });

test('an employee is added once, however often the request is sent', async () => {
  const company = await server.newCompany();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => company.post('/employees', { id, ...details })));
  expect(await company.all('/employees')).toMatchObject([
    { id, ...details, companyId: company.id, active: true, paired: false, hasHistory: false },
  ]);
});

test.each([
  ['name', { name: '  ' }],
  ['name', { name: 'x'.repeat(81) }],
  ['phone', { phone: '020 7946 0018' }],
  ['code', { code: 'a1' }],
])('a bad %s is named and nothing is saved', async (field, fields) => {
  const company = await server.newCompany();
  await company.post('/employees', details);
  const other = await company.post('/employees', { ...details, code: 'B2' });
  for (const request of [
    ['POST', '/employees', { ...details, code: 'C3', ...fields }],
    ['PATCH', `/employees/${other.id}`, { active: false, ...fields }],
  ]) {
    const { status, body } = await company.send(...request);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  expect(await company.all('/employees')).toMatchObject([{ code: 'A1' }, other]);
});

test('the list pages in name order, whatever the case and accents', async () => {
  const company = await server.newCompany();
  for (const name of ['zed', 'Émile', 'Ada', 'Ada', 'eve']) await company.hire({ name });
  const names = (await company.all('/employees', 2)).map(({ name }) => name);
  expect(names).toEqual(['Ada', 'Ada', 'Émile', 'eve', 'zed']);
  expect((await company.send('GET', '/employees?cursor=nonsense')).status).toBe(422);
});

test('someone with no history is deleted outright', async () => {
  const company = await server.newCompany();
  const { id } = await company.hire();
  await company.delete(`/employees/${id}`);
  expect((await company.send('GET', `/employees/${id}`)).status).toBe(404);
});

test('a pairing code works once, typed in any case, and only the newest works', async () => {
  const company = await server.newCompany();
  const { id } = await company.post('/employees', details);
  const old = await company.post(`/employees/${id}/pairing-code`, {});
  const { code } = await company.post(`/employees/${id}/pairing-code`, {});
  expect((await pair(old.code)).status).toBe(422);
  const answers = await Promise.all([1, 2].map(() => pair(code.toLowerCase().replace('-', ' '))));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await company.get(`/employees/${id}`)).paired).toBe(true);
});

test('a pairing code expires after a day', async () => {
  const company = await server.newCompany();
  const { id } = await company.post('/employees', details);
  const { code } = await company.post(`/employees/${id}/pairing-code`, {});
  setNow(Date.now() + DAY);
  expect((await pair(code)).status).toBe(422);
});
