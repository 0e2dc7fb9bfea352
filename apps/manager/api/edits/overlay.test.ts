import { queryClient } from '../query-client';
import { reads } from '../reads';
import { applyToCache, withEdits } from './overlay';

const customer = (id, name, more) => ({
  id,
  name,
  tag: 'lead',
  phone: null,
  address: null,
  assigneeId: null,
  assigneeName: null,
  followUpDate: null,
  ...more,
});
const page = (items, nextCursor = null) => ({ items, nextCursor });
const cacheList = ({ queryKey }, ...pages) =>
  queryClient.setQueryData(queryKey, { pages, pageParams: pages.map(() => ({})) }, { updatedAt: 1 });
const change = (kind, id, body) => ({ kind, id, subject: id, body });
const shown = ({ queryKey }, data, ...edits) => withEdits(queryKey, data, edits);
const names = ({ items }) => items.map(({ name }) => name);

const [acme, zenith] = [customer('a', 'Acme', { followUpDate: '2020-01-01' }), customer('z', 'Zenith')];
beforeEach(() => {
  cacheList(reads.customers(), page([acme], 'next'), page([zenith]));
  cacheList(reads.employees(), page([{ id: 'e', name: 'Asha', active: true }]));
});

test('a new customer takes its place by name, in the lists that it matches', () => {
  const added = { kind: 'addCustomer', body: { id: 'm', name: 'Émile’s', assigneeId: 'e' } };
  expect(names(shown(reads.customers(), page([acme, zenith]), added))).toEqual(['Acme', 'Émile’s', 'Zenith']);
  expect(names(shown(reads.customers({ q: 'emile' }), page([]), added))).toEqual(['Émile’s']);
  expect(names(shown(reads.customers({ q: 'acme' }), page([acme]), added))).toEqual(['Acme']);
  expect(shown(reads.customer('m'), undefined, added)).toMatchObject({ tag: 'lead', assigneeName: 'Asha' });
});

test('a changed tag moves a customer from one filtered list to another', () => {
  const lost = change('changeCustomer', 'z', { tag: 'lost' });
  expect(names(shown(reads.customers({ tag: 'lead' }), page([acme, zenith]), lost))).toEqual(['Acme']);
  expect(names(shown(reads.customers({ tag: 'lost' }), page([]), lost))).toEqual(['Zenith']);
  expect(shown(reads.customer('z'), undefined, lost)).toEqual({ ...zenith, tag: 'lost' });
});

test('a follow-up that is put off leaves Attention, and so does a deactivated person', () => {
  const attention = {
    offline: [{ employeeId: 'e', name: 'Asha' }],
    notStarted: [],
    followUps: [{ customerId: 'a', name: 'Acme', followUpDate: '2020-01-01' }],
    followUpCount: 7,
  };
  const edits = [
    change('changeCustomer', 'a', { followUpDate: '2999-01-01' }),
    change('changeEmployee', 'e', { active: false }),
  ];
  expect(shown(reads.attention(), attention, ...edits)).toEqual({
    offline: [],
    notStarted: [],
    followUps: [],
    followUpCount: 6,
  });
});

test('a reviewed note leaves the open ones and their count, and keeps its reply elsewhere', () => {
  const notes = { ...page([{ id: 'n', status: 'open', reply: null }]), total: 3 };
  const reviewed = change('changeNote', 'n', { status: 'reviewed', reply: 'Done' });
  expect(shown(reads.notes({ status: 'open' }), notes, reviewed)).toMatchObject({ items: [], total: 2 });
  expect(shown(reads.notes({ customerId: 'a' }), notes, reviewed).items).toMatchObject([{ reply: 'Done' }]);
});

test('a new employee joins the team as not started, and a renamed one keeps their status', () => {
  const team = { items: [{ employeeId: 'e', name: 'Asha', status: 'moving' }] };
  const edits = [
    { kind: 'addEmployee', body: { id: 'b', name: 'Ben' } },
    change('changeEmployee', 'e', { name: 'Asha Rao' }),
  ];
  expect(shown(reads.live(), team, ...edits).items).toMatchObject([
    { name: 'Asha Rao', status: 'moving' },
    { name: 'Ben', status: 'not_started', distanceTodayM: 0 },
  ]);
});

test('an accepted edit enters the cache once, without making it look newer', async () => {
  const added = { kind: 'addCustomer', body: { id: 'm', name: 'Mill' } };
  await applyToCache(added);
  await applyToCache(added);
  const { data, dataUpdatedAt } = queryClient.getQueryState(reads.customers().queryKey);
  expect(data.pages.flatMap(names)).toEqual(['Acme', 'Mill', 'Zenith']);
  expect([data.pages.length, dataUpdatedAt]).toEqual([2, 1]);
});
