import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, signIn, signOut } from '@/api';
import { act, network, newCompany, press, screen, waitFor } from '@/test';
import { add, namesOnServer, openRoll, save, untilSent } from '@/test/roll';
import { currentSession } from '../session-state';
import { keysUnder } from '../storage';
import { sendWaitingEdits } from './sender';

const namesNow = async () => (await http.get('/employees')).data.items.map(({ name }) => name);

async function signInAgain({ email, password, call }) {
  const session = await call('POST', '/auth/login', { email, password });
  await act(() => signIn(session));
}

describe('edits belong to one member', () => {
  async function expireWithAnEditWaiting() {
    const { office } = await openRoll();
    await network.goOffline();
    await save(add('Ben', 'B1'));
    await office.call('POST', '/auth/logout');
    await network.goOnline();
    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
    await waitFor(async () => expect((await keysUnder('cache.')).join()).not.toContain('/employees'));
    return office;
  }

  test('after a 401 they are sent when the same member signs in', async () => {
    await signInAgain(await expireWithAnEditWaiting());
    await untilSent();
    expect(await namesNow()).toEqual(['Asha', 'Ben']);
  });

  test('another member neither sees, sends nor wipes them', async () => {
    const office = await expireWithAnEditWaiting();
    const other = await newCompany();
    await act(() => signIn(other));
    await act(sendWaitingEdits);
    expect(screen.queryByText(/Ben|waiting/)).not.toBeOnTheScreen();
    expect(await namesOnServer(other)).toEqual([]);
    expect(await act(signOut)).toBe(true);

    await signInAgain(office);
    await untilSent();
    expect(await namesNow()).toEqual(['Asha', 'Ben']);
  });

  test('signing out warns of them, and then wipes them with the cache', async () => {
    await openRoll();
    await network.goOffline();
    await save(add('Ben', 'B1'));
    const declined = signOut();
    expect(await screen.findByText('1 edit hasn’t been sent')).toBeVisible();
    await press('Stay signed in');
    expect(await declined).toBe(false);

    const agreed = signOut();
    await press('Discard and sign out');
    expect(await act(() => agreed)).toBe(true);
    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['installed.v1', 'server-address.v1']);
  });

  test('signing out ends the session on the server', async () => {
    const { office } = await openRoll();
    await act(signOut);
    expect(currentSession()).toBeNull();
    await waitFor(() => expect(office.call('GET', '/account')).rejects.toMatchObject({ status: 401 }));
  });

  test('signing out offline ends it once the server is back, and leaves the next session alone', async () => {
    const { office } = await openRoll();
    await network.goOffline();
    await act(signOut);
    await office.call('GET', '/account');
    await signInAgain(office);
    await network.goOnline();
    await waitFor(() => expect(office.call('GET', '/account')).rejects.toMatchObject({ status: 401 }));
    expect(await namesNow()).toEqual(['Asha']);
  });
});
