import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';
import type * as Navigation from '../../apps/manager/navigation/routes';
import { exactButton } from './buttons';
import { pathOf, type State, type Visit } from './tour';

// To Node, the app is a CommonJS package.
export const { routes } = createRequire(import.meta.url)(
  '../../apps/manager/navigation/routes.ts',
) as typeof Navigation;

export interface Subjects {
  /** Someone at work today, who also worked on `pastDate`. */
  employeeId: string;
  pastDate: string;
  customerId: string;
  noteId: string;
}

const button = (page: Page, name: string | RegExp) => exactButton(page, name).first();
const press = (name: string | RegExp) => (page: Page) => button(page, name).click();
const opens = (name: string | RegExp) => async (page: Page) => {
  await press(name)(page);
  await page.getByRole('dialog').waitFor();
};

const importStates = (csv: string): Record<string, State> => ({
  async columns(page) {
    const chooser = page.waitForEvent('filechooser');
    await press('Choose a file')(page);
    await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await button(page, 'Preview').waitFor();
  },
  preview: press('Preview'),
  summary: press(/^Import \d/),
});

export const signedOutScreens: Partial<Record<keyof typeof routes, Visit>> = {
  welcome: { href: routes.welcome() },
  signIn: { href: routes.signIn(), states: { errors: press('Sign in') } },
  createCompany: { href: routes.createCompany(), states: { zones: opens(/^Time zone/) } },
  join: { href: routes.join() },
  forgotPassword: { href: routes.forgotPassword() },
  resetPassword: { href: routes.resetPassword('token') },
  // Only a phone has this screen; a browser lands on Welcome.
  serverAddress: { href: routes.serverAddress() },
};

export const signedInScreens = ({ employeeId, pastDate, customerId, noteId }: Subjects) =>
  ({
    team: { href: routes.team(), states: { order: opens(/^Sort by/), map: press('Show map') } },
    attention: { href: routes.attention() },
    customers: { href: routes.customers(), states: { tags: opens('Tag'), assignees: opens('Assignee') } },
    reports: {
      href: routes.reports(),
      states: {
        dates: opens(/^This week/),
        async customRange(page) {
          await opens(/^This week/)(page);
          await page.getByRole('radio', { name: /^Custom range/ }).click();
        },
        people: opens('Everyone'),
        visits: (page) => page.getByRole('radio', { name: 'Visits' }).click(),
        verification: opens('All visits'),
      },
    },
    more: { href: routes.more() },
    employeeDay: { href: routes.employeeDay(employeeId) },
    dayMap: { href: routes.dayMap(employeeId, pastDate), states: { place: press('Next place') } },
    timeCorrection: {
      href: routes.timeCorrection(employeeId, pastDate),
      states: { errors: press('Save correction') },
    },
    customer: { href: routes.customer(customerId, noteId), states: { delete: opens('Delete customer') } },
    addCustomer: {
      href: routes.addCustomer(),
      states: { errors: press('Save'), pin: opens('Place on map') },
    },
    editCustomer: {
      href: routes.editCustomer(customerId),
      states: {
        async discard(page) {
          await page.getByLabel('Name', { exact: true }).fill('Another name');
          await opens('Back')(page);
        },
      },
    },
    reviews: { href: routes.reviews() },
    importCustomers: { href: routes.importCustomers(), states: importStates('name,tag\nA,lead\nA,\nB,gold') },
    employees: { href: routes.employees() },
    addEmployee: { href: routes.addEmployee() },
    editEmployee: {
      href: routes.editEmployee(employeeId),
      states: { code: press('Pair another phone'), deactivate: opens('Deactivate employee') },
    },
    importEmployees: { href: routes.importEmployees() },
    companySettings: { href: routes.companySettings() },
    workingDays: { href: routes.workingDays() },
    alerts: { href: routes.alerts() },
    theme: { href: routes.theme() },
    profile: { href: routes.profile() },
    changeEmail: { href: routes.changeEmail() },
    changePassword: { href: routes.changePassword() },
    deleteAccount: { href: routes.deleteAccount() },
    deleteCompany: { href: routes.deleteCompany() },
    members: {
      href: routes.members(),
      states: { invite: opens('Invite a manager'), promote: opens(/^Make owner/) },
    },
    privacy: { href: routes.privacy() },
    waitingEdits: {
      href: routes.waitingEdits(),
      states: {
        async waiting(page) {
          await page.goto(pathOf(routes.profile()));
          await page.getByLabel('Your name').fill('Another name');
          await page.context().setOffline(true);
          await press('Save name')(page);
          await press(/1 edit waiting/)(page);
          await button(page, /^Discard the edit/).waitFor();
        },
      },
    },
  }) satisfies Partial<Record<keyof typeof routes, Visit>>;
