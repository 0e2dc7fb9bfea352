/**
 * Screens run as the whole app, against the real server. Import from '@/test':
 *
 *   const company = await newCompany();
 *   const phone = await company.hire('Asha Rao');
 *   await phone.startDay(minutesAgo(30));
 *   await openApp('/', company);
 *   expect(await screen.findByText('Asha Rao')).toBeVisible();
 */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCompany } from '../../../e2e/support/company';
import { currentPath, serverUrl } from './app';

export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export { minutesAgo } from '../../../e2e/support/time';
export { north, stay, walk } from '../../../e2e/support/tracks';
export { currentPath, killApp, openApp, serverUrl, startApp } from './app';
export { network } from './network';

export const newCompany = (options = {}) => createCompany(serverUrl, options);

export const untilAt = (path) => waitFor(() => expect(currentPath()).toBe(path));

/** Does not wait for the handler, which may itself be waiting on a dialog. */
export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Types into fields by their labels: `fill({ Email: 'a@example.com' })`. */
export async function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}
