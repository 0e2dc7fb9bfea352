import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { LIMITS } from '@field-team-tracker/core/contract';
import { MINUTE } from '@field-team-tracker/core/time';
import { router } from 'expo-router';
import { http, reads, serverNow, useRead } from '@/api';
import { QueryView, Screen, Text } from '@/components';
import {
  act,
  killApp,
  minutesAgo,
  network,
  newCompany,
  openApp,
  press,
  screen,
  startApp,
  untilAt,
  waitFor,
} from '@/test';
import { answerWith } from '@/test/roll';
import { openCache } from './cache-storage';
import { queryClient } from './query-client';
import { readUnder } from './storage';

const screenReading = (read) => ({
  './(app)/probe.tsx': function Probe() {
    return (
      <Screen title="Probe">
        <QueryView query={useRead(read)}>{(data) => <Text>{data.name ?? 'Loaded'}</Text>}</QueryView>
      </Screen>
    );
  },
});
const callsTo = (path) => network.requests.filter((request) => request.path === path);

test('a failing read is tried three times, and then offers to try again', async () => {
  const office = await newCompany();
  const { id } = await office.addEmployee({ name: 'Asha' });
  network.intercept(async (request, pass) => {
    const response = await pass();
    if (request.url !== `/employees/${id}`) return response;
    return answerWith(500, request);
  });
  await openApp('/probe', office, screenReading(reads.employee(id)));
  await screen.findByText('Couldn’t load this');
  expect(callsTo(`/employees/${id}`)).toHaveLength(3);
  network.intercept(null);
  await press('Try again');
  expect(await screen.findByText('Asha')).toBeVisible();
});

test('another company’s record shows the server’s message, and is asked for once', async () => {
  const [ours, theirs] = [await newCompany(), await newCompany()];
  const { id } = await theirs.addEmployee();
  const { message } = await ours.call('GET', `/employees/${id}`).catch((error) => error);
  await openApp('/probe', ours, screenReading(reads.employee(id)));
  expect(await screen.findByText(message)).toBeVisible();
  expect(callsTo(`/employees/${id}`)).toHaveLength(1);
});

test('a record that turns out to be deleted is not kept for offline use', async () => {
  const office = await newCompany();
  const { id } = await office.addCustomer({ name: 'Corner Shop' });
  const stored = async () => (await readUnder('cache.')).join();
  await openApp('/probe', office, screenReading(reads.customer(id)));
  await waitFor(async () => expect(await stored()).toContain('Corner Shop'));
  await killApp();

  await office.call('DELETE', `/customers/${id}`);
  await startApp('/probe', screenReading(reads.customer(id)));
  expect(await screen.findByText('This customer does not exist.')).toBeVisible();
  await waitFor(async () => expect(await stored()).not.toContain('Corner Shop'));
});

test('a refused download gives the server’s message too', async () => {
  await openApp('/', await newCompany());
  const params = { from: '2027-01-02', to: '2027-01-01' };
  await expect(
    http.get('/reports/attendance.csv', { params, responseType: 'arraybuffer' }),
  ).rejects.toMatchObject({ fields: { to: 'The last day is before the first.' } });
});

test('what was never loaded asks for a connection, and loads when the server is back', async () => {
  network.loseServer();
  await openApp('/probe', await newCompany(), screenReading(reads.live()));
  expect(await screen.findByText('Connection needed')).toBeVisible();
  network.reset();
  expect(await screen.findByText('Loaded')).toBeVisible();
});

test('the time comes from the server, not from this device', async () => {
  network.intercept(async (request, pass) => {
    const response = await pass();
    if (request.url !== '/live' && request.url !== '/attention') return response;
    return {
      ...response,
      data: { ...JSON.parse(response.data), now: new Date(Date.now() + 90 * MINUTE).toISOString() },
    };
  });
  await openApp('/probe', await newCompany(), screenReading(reads.live()));
  await screen.findByText('Loaded');
  expect(Math.round((serverNow() - Date.now()) / MINUTE)).toBe(90);
});

test('the stored cache is bounded: searches make way, and a long list keeps its first pages', async () => {
  await openCache('member');
  const page = { items: ['x'.repeat(200_000)], nextCursor: 'more' };
  const pages = (count) => ({ pages: Array(count).fill(page), pageParams: Array(count).fill({}) });
  queryClient.setQueryData(reads.customers().queryKey, pages(8), { updatedAt: 1 });
  for (let search = 0; search < 20; search++) {
    queryClient.setQueryData(reads.customers({ q: `${search}` }).queryKey, pages(1), {
      updatedAt: 2 + search,
    });
  }
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('"19"'));
  expect((await readUnder('cache.')).map(([, text]) => text).join('').length).toBeLessThan(2_000_000);

  await openCache('member');
  expect(queryClient.getQueryData(reads.customers().queryKey).pages).toHaveLength(2);
  expect(queryClient.getQueryData(reads.customers({ q: '0' }).queryKey)).toBeUndefined();
  await openCache('someone-else');
  expect(await readUnder('cache.')).toEqual([]);
});

test('Team is kept whole for the largest company, whatever else is stored', async () => {
  const office = await newCompany();
  await (await office.hire('Priyanka Venkataraman')).startDay(minutesAgo(5));
  const live = await office.call('GET', '/live');
  const row = { ...live.items[0], lastLat: 51.5072178, lastLng: -0.1275862, distanceTodayM: 41_250 };
  const items = Array.from({ length: LIMITS.employees }, (_, at) => ({ ...row, code: `E${at}` }));
  const team = { ...live, items: [{ extra: true, ...row }, ...items] };
  await openCache('member');
  queryClient.setQueryData(reads.live().queryKey, team, { updatedAt: 1 });
  for (const { queryKey } of [reads.attention(), reads.employees(), reads.customers()])
    queryClient.setQueryData(queryKey, 'x'.repeat(590_000), { updatedAt: 2 });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('/live'));

  await openCache('member');
  expect(queryClient.getQueryData(reads.live().queryKey)).toEqual(team);
});

test('a damaged cache entry is skipped', async () => {
  const office = await newCompany();
  await openApp('/probe', office, screenReading(reads.live()));
  await killApp();
  await AsyncStorage.setItem(`cache.v1/${office.member.uid}/broken`, '{"queryKey":');
  await startApp('/probe', screenReading(reads.live()));
  expect(await screen.findByText('Loaded')).toBeVisible();
});

test('netinfo’s probe of an outside address is off', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('a screen that throws shows a retry view, and recovers', async () => {
  const silence = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  await openApp('/fragile', await newCompany(), { './(app)/fragile.tsx': Fragile });
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  broken = false;
  await press('Try again');
  await waitFor(() => expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen());
  silence.mockRestore();
});

test('trying again asks the server anew, since a cached answer may be what broke the screen', async () => {
  const silence = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const office = await newCompany();
  const { id } = await office.addCustomer({ name: 'Unshowable' });
  function Fragile() {
    const name = useRead(reads.customer(id)).data?.name;
    if (name === 'Unshowable') throw new Error('Broken');
    return <Text>{name}</Text>;
  }
  await openApp('/reports/fragile', office, { './(app)/(tabs)/reports/fragile.tsx': Fragile });
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  await office.call('PATCH', `/customers/${id}`, { name: 'Mended' });
  await press('Try again');
  await untilAt('/reports');
  act(() => router.push('/reports/fragile'));
  expect(await screen.findByText('Mended')).toBeVisible();
  silence.mockRestore();
});
