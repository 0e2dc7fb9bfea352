import type { Employee, EmployeeFields, EmployeeQuery, Page } from '@field-team-tracker/core/contract';
import { foldCode, foldText } from '@field-team-tracker/core/text';
import { toIso } from '@field-team-tracker/core/time';
import { sql, type InferResult } from 'kysely';
import type { CompanyDb } from '../../db/company-db';
import { readPage, type Order } from '../../db/paging';
import { toFlag } from '../../db/schema';
import { notFound } from '../../http/errors';

const BY_NAME: Order = { by: { 'employees.sortName': 'text', 'employees.key': 'number' } };

/** The stored form of an employee's details. */
export const employeeColumns = ({ name, phone, code }: EmployeeFields) => ({
  name,
  sortName: foldText(name),
  phone,
  code,
  codeKey: foldCode(code),
});

const hasAny = (table: 'workDays' | 'notes') =>
  sql`exists (select 1 from ${sql.table(table)} as own
    where own."companyKey" = employees."companyKey" and own."employeeKey" = employees.key)`;

const selectEmployees = (db: CompanyDb) =>
  db
    .select('employees')
    .innerJoin('companies', 'companies.key', 'employees.companyKey')
    .selectAll('employees')
    .select(['companies.id as companyId', sql`${hasAny('workDays')} or ${hasAny('notes')}`.as('hasHistory')]);

const toEmployee = (row: InferResult<ReturnType<typeof selectEmployees>>[number]): Employee => ({
  id: row.id,
  companyId: row.companyId,
  name: row.name,
  phone: row.phone,
  code: row.code,
  active: row.active === 1,
  paired: row.paired === 1,
  hasHistory: Boolean(row.hasHistory),
  createdAt: toIso(row.createdAt),
});

export async function readEmployee(db: CompanyDb, key: number): Promise<Employee> {
  const query = selectEmployees(db).where('employees.key', '=', key);
  return toEmployee(await query.executeTakeFirstOrThrow(() => notFound('employee')));
}

export async function listEmployees(
  db: CompanyDb,
  { active, ...page }: EmployeeQuery,
): Promise<Page<Employee>> {
  const all = selectEmployees(db);
  const query = active === undefined ? all : all.where('active', '=', toFlag(active));
  const { rows, nextCursor } = await readPage(query, BY_NAME, page);
  return { items: rows.map(toEmployee), nextCursor };
}

export async function countEmployees(db: CompanyDb): Promise<number> {
  const query = db.select('employees').select(({ fn }) => fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

export const findEmployeeByCode = (db: CompanyDb, code: string) =>
  db.select('employees').select(['key', 'name']).where('codeKey', '=', foldCode(code)).executeTakeFirst();
