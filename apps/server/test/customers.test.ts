import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setNow, useServer } from './support';

const server = useServer();
const namesIn = async (caller, url, limit) => (await caller.all(url, limit)).map(({ name }) => name);

test('a customer is added once, however often the request is sent', async () => {
  const company = await server.newCompany();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => company.post('/customers', { id, name: ' Shop ', address: '' })));
  expect(await company.all('/customers')).toMatchObject([
    { id, companyId: company.id, name: 'Shop', address: null, tag: 'lead', lat: null, lastVisitAt: null },
  ]);
});

test('edits that arrive together each keep their own fields, and search follows them', async () => {
  const company = await server.newCompany();
  const employee = await company.hire({ name: 'Rep' });
  const { id } = await company.post('/customers', { name: 'Old', phone: '+442079460018', lat: 0, lng: 32.5 });
  const edits = [
    { name: 'New' },
    { tag: 'lost' },
    { assigneeId: employee.id },
    { address: 'Leeds' },
    { phone: null },
    {},
  ];
  await Promise.all(edits.map((edit) => company.patch(`/customers/${id}`, edit)));
  expect(await company.get(`/customers/${id}`)).toMatchObject({
    ...Object.assign({}, ...edits),
    assigneeName: 'Rep',
    lat: 0,
    lng: 32.5,
  });
  expect(await namesIn(company, '/customers?q=new+leeds')).toEqual(['New']);
  expect(await namesIn(company, '/customers?q=7946')).toEqual([]);
});

test.each([
  ['name', { name: '' }],
  ['phone', { phone: '12345' }],
  ['lng', { lat: 10 }],
  ['followUpDate', { followUpDate: '2027-02-30' }],
  ['assigneeId', { assigneeId: randomUUID() }],
])('a bad %s is named and nothing is saved', async (field, fields) => {
  const company = await server.newCompany();
  const shop = await company.post('/customers', { name: 'Shop' });
  for (const [method, url] of [
    ['POST', '/customers'],
    ['PATCH', `/customers/${shop.id}`],
  ]) {
    const { status, body } = await company.send(method, url, { name: 'Other', ...fields });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  expect(await company.all('/customers')).toEqual([shop]);
});

describe('the list', () => {
  test('pages in name order, whatever the case and accents', async () => {
    const company = await server.newCompany();
    for (const name of ['zed', 'Émile', 'Ada', 'Ada', 'eve']) await company.post('/customers', { name });
    expect(await namesIn(company, '/customers', 2)).toEqual(['Ada', 'Ada', 'Émile', 'eve', 'zed']);
  });

  test.each([
    ['cafe EMILE', ['Café Émile']],
    ['leeds, café', ['Café Émile']],
    ['strasse', ['Shop 18']],
    ['shop 18', ['Shop 18']],
    ['7946 0018', ['Café Émile']],
    ['020 7946', ['Café Émile']],
    ['+44 (0)20-7946', ['Café Émile']],
    ['0044 20', ['Café Émile']],
    ['0018', ['Café Émile']],
    ['%', ['100% Shop']],
    ['_', []],
    ['!', []],
    ['\\', []],
    [',', ['100% Shop', 'Café Émile', 'Shop 18']],
  ])('searched for %s', async (q, names) => {
    const company = await server.newCompany();
    await company.post('/customers', {
      name: 'Café Émile',
      phone: '+442079460018',
      address: '1 High St, Leeds',
    });
    await company.post('/customers', { name: 'Shop 18', address: 'Hauptstraße 5' });
    await company.post('/customers', { name: '100% Shop', phone: '+14155550118' });
    expect(await namesIn(company, `/customers?q=${encodeURIComponent(q)}`)).toEqual(names);
  });

  test("filters by tag, assignee and follow-ups due on the company's today", async () => {
    setNow(Date.parse('2026-03-01T23:30Z'));
    const company = await server.newCompany('Asia/Kolkata');
    const { id: assigneeId } = await company.hire();
    await company.post('/customers', { name: 'A', followUpDate: '2026-03-01', tag: 'active' });
    await company.post('/customers', { name: 'B', followUpDate: '2026-03-02', assigneeId });
    await company.post('/customers', { name: 'C', followUpDate: '2026-03-03', assigneeId, tag: 'active' });
    await company.post('/customers', { name: 'D' });
    expect(await namesIn(company, '/customers?due=true')).toEqual(['A', 'B']);
    expect(await namesIn(company, '/customers?due=false')).toEqual(['C', 'D']);
    expect(await namesIn(company, `/customers?tag=active&assigneeId=${assigneeId}`)).toEqual(['C']);
  });

  test("on a phone holds the employee's own and the unassigned", async () => {
    const company = await server.newCompany();
    const [own, other] = [await company.hire(), await company.hire()];
    await company.post('/customers', { name: 'Mine', assigneeId: own.id });
    await company.post('/customers', { name: 'Theirs', assigneeId: other.id });
    await company.post('/customers', { name: 'Open' });
    expect(await namesIn(own.device, '/companion/customers', 1)).toEqual(['Mine', 'Open']);
  });
});

test("another company's customers and employees are refused", async () => {
  const [company, other] = [await server.newCompany(), await server.newCompany()];
  const theirs = await other.post('/customers', { name: 'Theirs' });
  const { id: assigneeId } = await other.hire();
  const own = await company.post('/customers', { name: 'Own' });
  for (const request of [
    ['GET', `/customers/${theirs.id}`],
    ['PATCH', `/customers/${theirs.id}`, { name: 'X' }],
    ['DELETE', `/customers/${theirs.id}`],
    ['POST', '/customers', { id: theirs.id, name: 'X' }],
    ['POST', '/customers', { name: 'X', assigneeId }],
    ['PATCH', `/customers/${own.id}`, { assigneeId }],
    ['GET', `/customers?assigneeId=${assigneeId}`],
  ]) {
    expect((await company.send(...request)).status).toBe(403);
  }
  expect([await company.all('/customers'), await other.all('/customers')]).toEqual([[own], [theirs]]);
});
