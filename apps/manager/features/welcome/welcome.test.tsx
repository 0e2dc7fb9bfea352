import * as SecureStore from 'expo-secure-store';
import { randomUUID } from 'node:crypto';
import { currentSession } from '@/api/session-state';
import {
  currentPath,
  fill,
  fireEvent,
  network,
  newCompany,
  openApp,
  press,
  screen,
  serverUrl,
  startApp,
  waitFor,
} from '@/test';

const newEmail = () => `${randomUUID()}@example.com`;
const expectTeam = () =>
  waitFor(() => expect([currentPath(), currentSession() !== null]).toEqual(['/', true]));

test('a signed-out link to any screen opens Welcome', async () => {
  await openApp('/customers');
  expect(await screen.findByRole('button', { name: 'Create company' })).toBeVisible();
  expect(currentPath()).toBe('/welcome');
});

test('a token that the keychain kept from an earlier install is wiped', async () => {
  await SecureStore.setItemAsync('session-token', 'old');
  await startApp();
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});

describe('Create company', () => {
  const details = () => ({
    'Company name': 'Acme',
    'Your name': 'Olu Ade',
    Email: newEmail(),
    Password: 'long enough',
  });

  test('starts in the device’s zone, takes another found by country, and opens Team', async () => {
    await openApp('/create-company');
    await fill(details());
    await press('Time zone: London, United Kingdom');
    await fill({ Search: 'kolkata india' });
    fireEvent.press(await screen.findByText('Kolkata, India'));
    await press('Create company');
    await expectTeam();
    expect(currentSession().company).toMatchObject({ name: 'Acme', timeZone: 'Asia/Kolkata' });
  });

  test('shows each mistake beside its field and sends nothing', async () => {
    await openApp('/create-company');
    await fill({ ...details(), 'Company name': ' ', Email: 'olu', Password: 'short' });
    await press('Create company');
    expect(await screen.findByText('Enter a name.')).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
    expect(screen.getByText(/Enter an email address/)).toBeVisible();
    expect(network.requests).toEqual([]);
  });

  test('puts the server’s refusal of a taken email beside that field', async () => {
    const { email } = await newCompany();
    await openApp('/create-company');
    await fill({ ...details(), Email: email });
    await press('Create company');
    await waitFor(() => expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(/already/i));
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Acme');
  });
});

describe('Sign in', () => {
  test('refuses a wrong password, says when there is no connection, then signs in', async () => {
    const { email, password } = await newCompany();
    await openApp('/sign-in');
    await fill({ Email: ` ${email.toUpperCase()} `, Password: 'not the one' });
    await press('Sign in');
    expect(await screen.findByText(/email.*password/i)).toBeVisible();

    await network.goOffline();
    await fill({ Password: password });
    await press('Sign in');
    expect(await screen.findByText(/Connection needed/)).toBeVisible();

    await network.goOnline();
    await press('Sign in');
    await expectTeam();
    expect(await SecureStore.getItemAsync('session-token')).toBe(currentSession().token);
  });
});

describe('Join', () => {
  test('refuses a wrong code, and makes a manager with the right one', async () => {
    const office = await newCompany();
    const { code } = await office.call('POST', '/members/invites', {});
    await openApp('/join');
    await fill({
      'Invite code': 'WRONG',
      'Your name': 'Mia Chen',
      Email: newEmail(),
      Password: 'long enough',
    });
    await press('Join');
    expect(await screen.findByRole('alert')).toHaveTextContent(/code/i);
    await fill({ 'Invite code': code });
    await press('Join');
    await expectTeam();
    expect(currentSession().member).toMatchObject({ role: 'manager', companyId: office.company.id });
  });
});

describe('Forgot password', () => {
  test('says whom to ask when the server sends no mail', async () => {
    await openApp('/forgot-password');
    expect(await screen.findByText(/Ask the person who runs it/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send link' })).toBeNull();
  });

  test('carries the typed address over, and does not say whether it has an account', async () => {
    network.intercept(async (request, pass) => {
      const response = await pass();
      return request.url === '/server-info'
        ? { ...response, data: { ...JSON.parse(response.data), mailEnabled: true } }
        : response;
    });
    await openApp('/sign-in');
    await fill({ Email: 'nobody@example.com' });
    await press('Forgot password?');
    await press('Send link');
    expect(await screen.findByText(/^If nobody@example.com has an account/)).toBeVisible();
  });
});

describe('Reset password', () => {
  test('offers a new link when this one is refused', async () => {
    await openApp('/reset-password?token=stale');
    await fill({ 'New password': 'long enough' });
    await press('Save password');
    expect(await screen.findByRole('button', { name: 'Ask for a new link' })).toBeVisible();
    expect(network.requests.at(-1).body).toEqual({ token: 'stale', newPassword: 'long enough' });
  });

  test('opens for someone who is signed in', async () => {
    await openApp('/reset-password?token=any', await newCompany());
    expect(await screen.findByLabelText('New password')).toBeVisible();
  });
});

describe('Server address', () => {
  async function connectTo(address) {
    await fill({ Address: address });
    await press('Connect');
  }

  test('is asked for first, checked, and may be the browser app’s link', async () => {
    await startApp();
    await press('Connect to your server');
    await connectTo('not an address');
    expect(await screen.findByText(/such as team.example.com/)).toBeVisible();
    await network.goOffline();
    await connectTo(serverUrl);
    expect(await screen.findByText(/Nothing answers/)).toBeVisible();
    await network.goOnline();
    await connectTo(` ${serverUrl}/app/ `);
    expect(await screen.findByRole('button', { name: `Server: ${serverUrl}` })).toBeVisible();
  });

  test('refuses plain http outside development, without calling it', async () => {
    await startApp('/server-address');
    await screen.findByLabelText('Address');
    const development = jest.replaceProperty(globalThis, '__DEV__', false);
    await connectTo(serverUrl);
    expect(await screen.findByText(/must start with https/)).toBeVisible();
    development.restore();
    expect(network.requests).toEqual([]);
  });
});
