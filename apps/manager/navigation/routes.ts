import type { Href } from 'expo-router';

type Params = Record<string, string | undefined>;

/** Leaves out absent params, which would otherwise reach the URL as "undefined". */
function href(pathname: string, params: Params = {}): Href {
  return { pathname, params: Object.fromEntries(Object.entries(params).filter(([, value]) => value)) };
}

/** Every screen's address. Dates are 'YYYY-MM-DD' in the company's zone. */
export const routes = {
  welcome: () => href('/welcome'),
  signIn: () => href('/sign-in'),
  createCompany: () => href('/create-company'),
  join: () => href('/join'),
  forgotPassword: (email?: string) => href('/forgot-password', { email }),
  resetPassword: (token: string) => href('/reset-password', { token }),
  serverAddress: () => href('/server-address'),

  team: () => href('/'),
  attention: () => href('/attention'),
  customers: () => href('/customers'),
  reports: () => href('/reports'),
  more: () => href('/more'),

  employeeDay: (employeeId: string, date?: string) => href('/day/[employeeId]', { employeeId, date }),
  dayMap: (employeeId: string, date?: string) => href('/day/[employeeId]/map', { employeeId, date }),
  timeCorrection: (employeeId: string, date: string) =>
    href('/day/[employeeId]/correct', { employeeId, date }),

  customer: (customerId: string, noteId?: string) => href('/customer/[customerId]', { customerId, noteId }),
  addCustomer: () => href('/customer/new'),
  editCustomer: (customerId: string) => href('/customer/[customerId]/edit', { customerId }),
  reviews: () => href('/customers/reviews'),
  importCustomers: () => href('/customers/import'),

  employees: () => href('/more/employees'),
  addEmployee: () => href('/employee/new'),
  editEmployee: (employeeId: string) => href('/employee/[employeeId]', { employeeId }),
  importEmployees: () => href('/employee/import'),

  companySettings: () => href('/more/company'),
  workingDays: () => href('/more/working-days'),
  alerts: () => href('/more/alerts'),
  theme: () => href('/more/theme'),
  profile: () => href('/more/profile'),
  changeEmail: () => href('/more/change-email'),
  changePassword: () => href('/more/change-password'),
  deleteAccount: () => href('/more/delete-account'),
  deleteCompany: () => href('/more/delete-company'),
  members: () => href('/more/members'),
  privacy: () => href('/more/privacy'),
  waitingEdits: () => href('/waiting-edits'),
};
