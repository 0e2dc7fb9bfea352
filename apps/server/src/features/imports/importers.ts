import { randomUUID } from 'node:crypto';
import type { EmployeeFields } from '@field-team-tracker/core/contract';
import {
  readCustomers,
  readEmployees,
  reviewCustomers,
  reviewEmployees,
  type CustomerValues,
  type Draft,
  type ImportOptions,
} from '@field-team-tracker/core/csv';
import { foldCode } from '@field-team-tracker/core/text';
import type { CompanyDb } from '../../db/company-db';
import { checkRoomForCustomers } from '../customers/edit-customers';
import { customerColumns, findCustomersNamed } from '../customers/queries';
import { checkRoomForEmployees } from '../employees/edit-employees';
import { employeeColumns } from '../employees/queries';
import { listEmployeeCodes } from './queries';

/** What differs between the imports. */
export interface Importer<Values> {
  kind: 'customers' | 'employees';
  read(bytes: Uint8Array, options: ImportOptions): Draft<Values>;
  /** Judges the rows against the company's records. */
  review(db: CompanyDb, draft: Draft<Values>): Promise<Draft<Values>>;
  checkRoom(db: CompanyDb, added: number): Promise<void>;
  store(db: CompanyDb, rows: Values[], now: number): Promise<void>;
}

export const customerImporter: Importer<CustomerValues> = {
  kind: 'customers',
  read: readCustomers,
  async review(db, draft) {
    const names = draft.rows.map(({ values }) => values.name);
    const employees = await listEmployeeCodes(db);
    return reviewCustomers(draft, {
      employees: employees.map(({ codeKey, active }) => ({ code: codeKey, active: active === 1 })),
      customers: await findCustomersNamed(db, names),
    });
  },
  checkRoom: checkRoomForCustomers,
  async store(db, rows) {
    const employeeKeys = new Map((await listEmployeeCodes(db)).map(({ codeKey, key }) => [codeKey, key]));
    const customers = rows.map((row) => ({
      id: randomUUID(),
      ...customerColumns({ ...row, placeId: null, followUpDate: row.follow_up }),
      assigneeKey: employeeKeys.get(foldCode(row.assignee_code ?? '')) ?? null,
    }));
    await db.insertMany('customers', customers);
  },
};

export const employeeImporter: Importer<EmployeeFields> = {
  kind: 'employees',
  read: readEmployees,
  async review(db, draft) {
    const taken = (await listEmployeeCodes(db)).map(({ codeKey }) => codeKey);
    return reviewEmployees(draft, taken);
  },
  checkRoom: checkRoomForEmployees,
  store: (db, rows, now) =>
    db.insertMany(
      'employees',
      rows.map((row) => ({
        id: randomUUID(),
        ...employeeColumns(row),
        active: 1,
        paired: 0,
        createdAt: now,
      })),
    ),
};
