import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  withCommas,
  type Customer,
  type CustomerChanges,
  type NewCustomer,
} from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { invalid, refused } from '../../http/errors';
import { anonymiseVisits, judgeUnpinnedVisits } from '../visits/customer-changes';
import { countCustomers, customerColumns, readCustomer } from './queries';

const BLANK = {
  phone: null,
  address: null,
  lat: null,
  lng: null,
  placeId: null,
  tag: 'lead',
  followUpDate: null,
} as const;

export const addCustomer = (scope: CompanyDb, customer: NewCustomer): Promise<Customer> =>
  scope.transaction(async (db) => {
    const { id = randomUUID() } = customer;
    await db.lockCompany();
    const repeated = await db.find('customers', id);
    if (repeated) return readCustomer(db, repeated.key);
    const assigneeKey = await assigneeKeyOf(db, customer.assigneeId);
    await checkRoomForCustomers(db, 1);
    const { key } = await db
      .insert('customers', { id, ...customerColumns({ ...BLANK, ...customer }), assigneeKey })
      .returning('key')
      .executeTakeFirstOrThrow();
    return readCustomer(db, key);
  });

export const changeCustomer = (scope: CompanyDb, id: string, changes: CustomerChanges): Promise<Customer> =>
  scope.transaction(async (db) => {
    const { key, customer } = await lockCustomer(db, id);
    const changed = { ...customer, ...changes };
    await db
      .update('customers')
      .set({ ...customerColumns(changed), assigneeKey: await assigneeKeyOf(db, changed.assigneeId) })
      .where('key', '=', key)
      .execute();
    const { lat, lng } = changed;
    if (customer.lat === null && lat !== null && lng !== null)
      await judgeUnpinnedVisits(db, key, { lat, lng });
    return readCustomer(db, key);
  });

/** Its notes go with it. Its visits stay, since they are part of someone's work day. */
export const removeCustomer = (scope: CompanyDb, id: string): Promise<void> =>
  scope.transaction(async (db) => {
    const { key } = await lockCustomer(db, id);
    await anonymiseVisits(db, key);
    await db.delete('customers').where('key', '=', key).execute();
  });

export async function checkRoomForCustomers(db: CompanyDb, added: number): Promise<void> {
  if ((await countCustomers(db)) + added <= LIMITS.customers) return;
  throw refused('limit', `A company can have at most ${withCommas(LIMITS.customers)} customers.`);
}

async function lockCustomer(db: CompanyDb, id: string) {
  const { key } = await db.get('customers', id);
  await db.lock('customers', key);
  return { key, customer: await readCustomer(db, key) };
}

async function assigneeKeyOf(db: CompanyDb, assigneeId?: string | null): Promise<number | null> {
  if (!assigneeId) return null;
  const assignee = await db.find('employees', assigneeId);
  if (!assignee) throw invalid('assigneeId', 'This employee no longer exists. Choose another.');
  return assignee.key;
}
