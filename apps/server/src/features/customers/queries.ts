import type {
  Customer,
  CustomerFields,
  CustomerQuery,
  Page,
  PageQuery,
} from '@field-team-tracker/core/contract';
import { foldText } from '@field-team-tracker/core/text';
import { localDate, toIsoOrNull } from '@field-team-tracker/core/time';
import type { InferResult } from 'kysely';
import type { CompanyDb } from '../../db/company-db';
import { readPage, type Order } from '../../db/paging';
import { notFound } from '../../http/errors';
import { matchesSearch, searchTextOf } from './search';

const BY_NAME: Order = { by: { 'customers.sortName': 'text', 'customers.key': 'number' } };

/** The stored form of a customer's details. */
export const customerColumns = (customer: Omit<CustomerFields, 'assigneeId'>) => ({
  name: customer.name,
  sortName: foldText(customer.name),
  searchText: searchTextOf(customer),
  phone: customer.phone,
  address: customer.address || null,
  lat: customer.lat,
  lng: customer.lng,
  placeId: customer.placeId || null,
  tag: customer.tag,
  followUpDate: customer.followUpDate,
});

const selectCustomers = (db: CompanyDb) =>
  db
    .select('customers')
    .innerJoin('companies', 'companies.key', 'customers.companyKey')
    .leftJoin('employees', 'employees.key', 'customers.assigneeKey')
    .selectAll('customers')
    .select(['companies.id as companyId', 'employees.id as assigneeId', 'employees.name as assigneeName']);
type Selection = ReturnType<typeof selectCustomers>;

const toCustomer = (row: InferResult<Selection>[number]): Customer => ({
  id: row.id,
  companyId: row.companyId,
  name: row.name,
  phone: row.phone,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  placeId: row.placeId,
  tag: row.tag,
  assigneeId: row.assigneeId,
  assigneeName: row.assigneeName,
  followUpDate: row.followUpDate,
  lastVisitAt: toIsoOrNull(row.lastVisitAt),
});

async function pageByName(query: Selection, page: PageQuery): Promise<Page<Customer>> {
  const { rows, nextCursor } = await readPage(query, BY_NAME, page);
  return { items: rows.map(toCustomer), nextCursor };
}

export async function readCustomer(db: CompanyDb, key: number): Promise<Customer> {
  const query = selectCustomers(db).where('customers.key', '=', key);
  return toCustomer(await query.executeTakeFirstOrThrow(() => notFound('customer')));
}

export async function listCustomers(
  db: CompanyDb,
  { q, tag, assigneeId, due, ...page }: CustomerQuery,
  now: number,
) {
  let query = selectCustomers(db);
  if (q) query = query.where(matchesSearch(q));
  if (tag) query = query.where('tag', '=', tag);
  if (assigneeId) query = query.where('assigneeKey', '=', (await db.get('employees', assigneeId)).key);
  if (due !== undefined) {
    const today = localDate(now, (await db.company()).timeZone);
    query = due
      ? query.where('followUpDate', '<=', today)
      : query.where((is) => is('followUpDate', 'is', null).or('followUpDate', '>', today));
  }
  return pageByName(query, page);
}

/** An employee's own customers and those that belong to nobody. */
export const listCustomersOf = (db: CompanyDb, employeeKey: number, page: PageQuery) =>
  pageByName(
    selectCustomers(db).where((is) => is('assigneeKey', 'is', null).or('assigneeKey', '=', employeeKey)),
    page,
  );

export async function countCustomers(db: CompanyDb): Promise<number> {
  const query = db.select('customers').select(({ fn }) => fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

export const findCustomersNamed = (db: CompanyDb, names: string[]) =>
  db
    .select('customers')
    .select(['name', 'phone'])
    .where(db.isAnyOf('sortName', names.map(foldText)))
    .execute();
