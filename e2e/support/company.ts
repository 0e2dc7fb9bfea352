import type { CompanyChanges, NewEmployee, Registration } from '@field-team-tracker/core/contract';
import { localDate } from '@field-team-tracker/core/time';
import { randomUUID } from 'node:crypto';
import { registerCompany } from '../../apps/server/src/simulator/office';
import { zoneAtHour } from './time';

export interface CompanyOptions extends Partial<Registration> {
  settings?: CompanyChanges;
}

/** A new company where every day is a working day and, unless told otherwise, it is between 14:00 and 15:00. */
export async function createCompany(serverUrl: string, { settings, ...given }: CompanyOptions = {}) {
  const registration = {
    companyName: 'Test Company',
    ownerName: 'Test Owner',
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
    timeZone: zoneAtHour(14),
    ...given,
  };
  const office = await registerCompany(serverUrl, registration);
  const company = await office.changeCompany({ workingDays: [0, 1, 2, 3, 4, 5, 6], ...settings });

  let hired = 0;
  /** Adds an employee with no phone paired. */
  function addEmployee(fields: Partial<NewEmployee> = {}) {
    const number = String(++hired).padStart(3, '0');
    return office.addEmployee({
      name: `Employee ${number}`,
      code: `E${number}`,
      phone: `+442079460${number}`,
      ...fields,
    });
  }

  return {
    ...office,
    ...registration,
    company,
    today: localDate(Date.now(), company.timeZone),
    addEmployee,
    /** Adds an employee and gives their paired phone; the record is its `employee`. */
    hire: async (name: string, fields: Partial<NewEmployee> = {}) =>
      office.pair((await addEmployee({ name, ...fields })).id),
  };
}
export type TestCompany = Awaited<ReturnType<typeof createCompany>>;
