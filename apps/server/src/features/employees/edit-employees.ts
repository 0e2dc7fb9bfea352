import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  withCommas,
  type Employee,
  type EmployeeChanges,
  type NewEmployee,
} from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';
import { toFlag } from '../../db/schema';
import { invalid, refused } from '../../http/errors';
import { endOpenDay } from '../companion/end-day';
import { unpair } from '../companion/pairing';
import { countEmployees, employeeColumns, findEmployeeByCode, readEmployee } from './queries';

export const addEmployee = (scope: CompanyDb, employee: NewEmployee, now: number): Promise<Employee> =>
  scope.transaction(async (db) => {
    const { id = randomUUID(), active = true } = employee;
    await db.lockCompany();
    const repeated = await db.find('employees', id);
    if (repeated) return readEmployee(db, repeated.key);
    await checkRoomForEmployees(db, 1);
    await checkCodeIsFree(db, employee.code);
    const { key } = await db
      .insert('employees', {
        id,
        ...employeeColumns(employee),
        active: toFlag(active),
        paired: 0,
        createdAt: now,
      })
      .returning('key')
      .executeTakeFirstOrThrow();
    return readEmployee(db, key);
  });

export const changeEmployee = (scope: CompanyDb, id: string, changes: EmployeeChanges, now: number) =>
  scope.transaction(async (db) => {
    const { key, employee } = await lockEmployee(db, id);
    const changed = { ...employee, ...changes };
    await checkCodeIsFree(db, changed.code, key);
    await db
      .update('employees')
      .set({ ...employeeColumns(changed), active: toFlag(changed.active) })
      .where('key', '=', key)
      .execute();
    if (employee.active && !changed.active) {
      await unpair(db, key);
      await endOpenDay(db, key, now);
    }
    return readEmployee(db, key);
  });

/** Someone with a history is deactivated instead, so that reports keep them. */
export const removeEmployee = (scope: CompanyDb, id: string, now: number): Promise<void> =>
  scope.transaction(async (db) => {
    const { key, employee } = await lockEmployee(db, id);
    if (employee.hasHistory) return void (await changeEmployee(db, id, { active: false }, now));
    await db.update('customers').set({ assigneeKey: null }).where('assigneeKey', '=', key).execute();
    await db.delete('employees').where('key', '=', key).execute();
  });

export async function checkRoomForEmployees(db: CompanyDb, added: number): Promise<void> {
  if ((await countEmployees(db)) + added <= LIMITS.employees) return;
  throw refused('limit', `A company can have at most ${withCommas(LIMITS.employees)} employees.`);
}

async function lockEmployee(db: CompanyDb, id: string) {
  const { key } = await db.get('employees', id);
  await db.lock('employees', key);
  return { key, employee: await readEmployee(db, key) };
}

async function checkCodeIsFree(db: CompanyDb, code: string, ownKey?: number): Promise<void> {
  const holder = await findEmployeeByCode(db, code);
  if (holder && holder.key !== ownKey) throw invalid('code', `${holder.name} already has this code.`);
}
