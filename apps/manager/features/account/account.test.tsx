import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { randomUUID } from 'node:crypto';
import { fill, network, newCompany, openApp, press, screen, serverUrl, untilAt, waitFor } from '@/test';
import { addManager } from '../../../../e2e/support/manager';

const errorOf = (label) => screen.getByLabelText(label).props.accessibilityHint;

async function expectDeviceWiped() {
  await untilAt('/welcome');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['installed.v1', 'server-address.v1']),
  );
  expect(SecureStore.keychain.size).toBe(0);
}

test('a name is checked, saved and shown on More', async () => {
  const company = await newCompany();
  await openApp('/more/profile', company);
  await fill({ 'Your name': 'x'.repeat(81) });
  await press('Save name');
  expect(await screen.findByText('Use at most 80 characters.')).toBeVisible();
  await fill({ 'Your name': 'Olu Ade ' });
  await press('Save name');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save name' })).toBeNull());
  expect((await company.call('GET', '/account')).name).toBe('Olu Ade');
  await press('Back');
  expect(await screen.findByText('Olu Ade')).toBeVisible();
});

test('a new email needs the password, and then shows on Profile', async () => {
  const company = await newCompany();
  const email = `${randomUUID()}@example.com`;
  await openApp('/more/profile', company);
  await press(/Change email/);
  await fill({ 'New email': email, 'Your password': 'not the one' });
  await press('Save email');
  await waitFor(() => expect(errorOf('Your password')).toMatch(/wrong/));
  await fill({ 'Your password': company.password });
  await press('Save email');
  await untilAt('/more/profile');
  expect(await screen.findByText(email)).toBeVisible();
});

test('a password changes only with the current one, and this device stays signed in', async () => {
  const company = await newCompany();
  await openApp('/more/change-password', company);
  await fill({ 'Current password': 'not the one', 'New password': 'a better one' });
  await press('Save password');
  await waitFor(() => expect(errorOf('Current password')).toMatch(/wrong/));
  await fill({ 'Current password': company.password });
  await press('Save password');
  await untilAt('/more');
  const session = await company.call('POST', '/auth/login', {
    email: company.email,
    password: 'a better one',
  });
  expect(session.member.uid).toBe(company.member.uid);
});

test('a manager deletes their account, which wipes the device, and cannot delete the company', async () => {
  const company = await newCompany();
  const manager = await addManager(serverUrl, company, 'Mia Chen');
  await openApp('/more/profile', manager);
  await screen.findByText('Delete account');
  expect(screen.queryByText('Delete company')).toBeNull();
  await press(/Delete account/);
  await fill({ 'Your password': manager.password });
  await press('Delete my account');
  await expectDeviceWiped();
  expect((await company.call('GET', '/members')).items).toHaveLength(1);
});

test('the only owner is offered a hand-over, and may leave after it', async () => {
  const company = await newCompany();
  const manager = await addManager(serverUrl, company, 'Mia Chen');
  await openApp('/more/delete-account', company);
  await press('Hand over the company');
  await press('Make owner: Mia Chen');
  await press('Yes, make owner');
  await screen.findByRole('button', { name: 'Make manager: Mia Chen' });
  await press('Back');
  await fill({ 'Your password': company.password });
  await press('Delete my account');
  await expectDeviceWiped();
  expect((await manager.call('GET', '/members')).items).toMatchObject([{ name: 'Mia Chen', role: 'owner' }]);
});

test('deleting the company takes its name and a connection, and wipes the device', async () => {
  const company = await newCompany({ companyName: 'Ade’s Tools' });
  await openApp('/more/delete-company', company);
  await fill({ 'Company name': 'Ade' });
  await press('Delete everything');
  expect(await screen.findByText('Type the name as it is shown above.')).toBeVisible();

  await fill({ 'Company name': "ade's tools" });
  await network.goOffline();
  expect(await screen.findByText(/^Connection needed/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();

  await network.goOnline();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled());
  await press('Delete everything');
  await expectDeviceWiped();
  await expect(company.call('GET', '/company')).rejects.toMatchObject({ status: 401 });
});

test('a deletion whose answer never comes still signs out and wipes the device', async () => {
  const company = await newCompany();
  await openApp('/more/delete-company', company);
  network.intercept(async (request, pass) => {
    const response = await pass();
    if (request.method === 'delete') throw network.noAnswer(request);
    return response;
  });
  await fill({ 'Company name': company.companyName });
  await press('Delete everything');
  expect(await screen.findByText(/didn’t answer in time/)).toBeOnTheScreen();
  await expectDeviceWiped();
});
