import { Appearance } from 'react-native';
import { currentPath, fireEvent, network, newCompany, openApp, press, screen, waitFor } from '@/test';

test('More names the member, and signing out ends the session on the server', async () => {
  const company = await newCompany({ ownerName: 'Olu Ade', companyName: 'Acme' });
  await openApp('/more', company);
  expect(await screen.findByText('Olu Ade')).toBeVisible();
  expect(screen.getByText('Owner · Acme')).toBeVisible();
  await press('Sign out');
  await waitFor(() => expect(currentPath()).toBe('/welcome'));
  await waitFor(() => expect(company.call('GET', '/account')).rejects.toMatchObject({ status: 401 }));
});

test('a theme is saved on the member, and the system’s own parts follow it', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const company = await newCompany();
  await openApp('/more/theme', company);
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  await waitFor(async () => expect((await company.call('GET', '/account')).theme).toBe('dark'));
  fireEvent.press(screen.getByRole('radio', { name: 'System' }));
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('unspecified'));
});

test('signing out warns of a setting that was changed offline', async () => {
  await openApp('/more/theme', await newCompany());
  await network.goOffline();
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await screen.findByText(/Always dark/);
  await press('Back');
  await press('Sign out');
  expect(await screen.findByText('1 edit hasn’t been sent')).toBeVisible();
  await press('Stay signed in');
  expect(currentPath()).toBe('/more');
});
