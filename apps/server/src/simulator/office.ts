import type {
  Company,
  CompanyChanges,
  Customer,
  Employee,
  LiveTeam,
  NewCustomer,
  NewEmployee,
  OneUseCode,
  Registration,
  Session,
} from '@field-team-tracker/core/contract';
import { connect } from './call';
import { pairPhone } from './phone';

/** A signed-in member: the calls that set a company up. `call` reaches every other route. */
export function officeOf(serverUrl: string, session: Session) {
  const call = connect(serverUrl, session.token);
  const pairingCode = async (employeeId: string) =>
    (await call<OneUseCode>('POST', `/employees/${employeeId}/pairing-code`, {})).code;

  return {
    ...session,
    call,
    pairingCode,
    pair: async (employeeId: string) => pairPhone(serverUrl, await pairingCode(employeeId)),
    addEmployee: (employee: NewEmployee) => call<Employee>('POST', '/employees', employee),
    addCustomer: (customer: NewCustomer) => call<Customer>('POST', '/customers', customer),
    changeCompany: (changes: CompanyChanges) => call<Company>('PATCH', '/company', changes),
    live: () => call<LiveTeam>('GET', '/live'),
  };
}
export type Office = ReturnType<typeof officeOf>;

export async function registerCompany(serverUrl: string, registration: Registration): Promise<Office> {
  return officeOf(
    serverUrl,
    await connect(serverUrl)<Session>('POST', '/auth/register-company', registration),
  );
}
