import { isRunningInExpoGo } from 'expo';
import { AndroidImportance, tray } from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { collectAlerts, emitAlert } from '@/platform/push';
import {
  act,
  currentPath,
  fireEvent,
  minutesAgo,
  network,
  newCompany,
  openApp,
  press,
  screen,
  waitFor,
} from '@/test';
import { pick } from '@/test/pick';

// The presets pose as Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

beforeEach(() => {
  tray.reset();
  isRunningInExpoGo.mockReturnValue(false);
});

const untilAt = (path) => waitFor(() => expect(currentPath()).toBe(path));
const untilSaved = (company, alerts) =>
  waitFor(async () => expect((await company.call('GET', '/account')).alerts).toMatchObject(alerts));

const alertOf = (kind, links = {}) => ({
  id: kind,
  kind,
  title: `Title of ${kind}`,
  body: 'Body',
  createdAt: new Date().toISOString(),
  ...{ employeeId: null, date: null, customerId: null, noteId: null, ...links },
});

describe('the Alerts screen', () => {
  test('is the only one that asks, and follows a refusal that is undone in system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    tray.answer = 'denied';
    await openApp('/more', await newCompany());
    await act(collectAlerts);
    expect(tray.prompts).toBe(0);

    await press('Alerts');
    expect(await screen.findByText('Alerts off in system settings')).toBeVisible();
    expect(tray.prompts).toBe(1);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();

    tray.status = 'granted';
    const [, onAppState] = AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change');
    await act(async () => onAppState('active'));
    expect(screen.queryByText('Alerts off in system settings')).toBeNull();
  });

  test('takes a channel that was turned off on Android for a refusal, and alerts then show in the app', async () => {
    Object.assign(tray, { status: 'granted', channel: { importance: AndroidImportance.NONE } });
    await openApp('/more/alerts', await newCompany());
    await act(async () => emitAlert(alertOf('offline')));
    const inApp = screen.queryAllByText(/^(Alerts off in system settings|Title of offline)$/);
    expect([inApp.length, tray.shown.length]).toEqual(Platform.OS === 'android' ? [2, 0] : [0, 1]);
  });

  test('leaves the library alone in Expo Go on Android, where loading it throws', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    tray.answer = 'denied';
    await openApp('/more/alerts', await newCompany());
    const notice = Platform.OS === 'android' ? /aren’t available here/ : /off in system settings/;
    expect(await screen.findByText(notice)).toBeVisible();
  });

  test('saves each switch as it is moved', async () => {
    const company = await newCompany();
    await openApp('/more/alerts', company);
    fireEvent(await screen.findByLabelText('Someone goes offline'), 'valueChange', false);
    fireEvent(screen.getByLabelText('A note is flagged'), 'valueChange', false);
    await untilSaved(company, { offline: false, notStarted: true, followUpsDue: true, flaggedNotes: false });
  });

  test('sets quiet hours across midnight, refuses an empty span and turns them off', async () => {
    const company = await newCompany();
    await openApp('/more/alerts', company);
    fireEvent(await screen.findByLabelText('Keep quiet hours'), 'valueChange', true);
    await pick('Quiet until', '22:00');
    await press('Save quiet hours');
    expect(await screen.findByText('Choose a time other than the start.')).toBeVisible();
    await pick('Quiet until', '06:30');
    await press('Save quiet hours');
    await untilSaved(company, { quietStart: '22:00', quietEnd: '06:30' });
    fireEvent(screen.getByLabelText('Keep quiet hours'), 'valueChange', false);
    await untilSaved(company, { quietStart: '00:00', quietEnd: '00:00' });
  });
});

describe('an alert', () => {
  test('from the server is shown once, opens that person’s day, and goes with the session', async () => {
    tray.status = 'granted';
    const company = await newCompany();
    const phone = await company.hire('Asha Rao');
    await phone.startDay(minutesAgo(20));
    await openApp('/more', company);
    await act(collectAlerts);
    await act(collectAlerts);
    await waitFor(() => expect(tray.shown).not.toEqual([]));
    expect(tray.shown.map(({ content }) => content.title)).toEqual([expect.stringContaining('Asha Rao')]);
    expect((await company.call('GET', '/account')).pushTokens).toEqual([expect.stringMatching(/^local-/)]);

    act(() => tray.tap(tray.shown[0]));
    await untilAt(`/day/${phone.employee.id}`);
    await press('Back');
    await press('Sign out');
    await waitFor(() => expect(tray.shown).toEqual([]));
    const { member } = await company.call('POST', '/auth/login', {
      email: company.email,
      password: company.password,
    });
    expect(member.pushTokens).toEqual([]);
  });

  test('whose answer was lost is shown at the next round, once', async () => {
    tray.status = 'granted';
    const company = await newCompany();
    await (await company.hire('Asha Rao')).startDay(minutesAgo(20));
    await openApp('/more', company);
    network.intercept(async (request, pass) => {
      const response = await pass();
      if (request.url === '/alerts/collect') throw network.noAnswer(request);
      return response;
    });
    await act(collectAlerts);
    expect(tray.shown).toEqual([]);
    network.intercept(null);
    await network.goOffline();
    await network.goOnline();
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
    await act(collectAlerts);
    await act(collectAlerts);
    await waitFor(() => expect(tray.shown).toHaveLength(1));
  });

  test('that started the app opens its screen', async () => {
    const company = await newCompany();
    const { id } = await company.addCustomer({ name: 'Corner Shop' });
    tray.tap({ content: { data: alertOf('flagged_note', { customerId: id, noteId: 'note' }) } });
    await openApp('/', company);
    await untilAt(`/customer/${id}`);
    expect(tray.last).toBeNull();
  });

  test('waits inside the app, behind earlier ones, where notifications are not allowed', async () => {
    await openApp('/waiting-edits', await newCompany());
    await act(async () =>
      ['offline', 'not_started', 'follow_up'].forEach((kind) => emitAlert(alertOf(kind))),
    );
    expect(await screen.findByText('Title of offline')).toBeVisible();
    expect(screen.getByText('2 more')).toBeVisible();
    await press('Dismiss alert');
    await press(/Title of not_started/);
    await untilAt('/attention');
    expect(screen.getByText('Title of follow_up')).toBeVisible();
    expect(tray).toMatchObject({ shown: [], prompts: 0 });
  });
});
