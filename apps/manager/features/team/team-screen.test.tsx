import { nativeMap, phone as device } from '@/test/native-maps';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, RefreshControl } from 'react-native';
import {
  act,
  currentPath,
  fireEvent,
  killApp,
  minutesAgo,
  network,
  newCompany,
  north,
  openApp,
  press,
  screen,
  startApp,
  waitFor,
} from '@/test';

const ping = (minutes, fields = {}) => ({
  t: minutesAgo(minutes),
  ...north(0),
  accuracyM: 10,
  speedMps: 0,
  ...fields,
});
const row = (name) => screen.findByRole('button', { name });

async function working(company, name, ...pings) {
  const phone = await company.hire(name);
  await phone.startDay(minutesAgo(60));
  await phone.sendPings(pings);
  return phone;
}

test('an empty team asks for its first employee', async () => {
  await openApp('/', await newCompany());
  await press('Add your first employee');
  await waitFor(() => expect(currentPath()).toBe('/employee/new'));
});

test('a row gives the status, last seen and warnings, calls, and opens the day', async () => {
  const company = await newCompany();
  const { employee } = await working(company, 'Asha Rao', ping(20, { batteryPct: 20, mocked: true }));
  await working(company, 'Ben Okafor', ping(0, { speedMps: 5, batteryPct: 21 }));
  await company.addEmployee({ name: 'Chen Li' });
  await openApp('/', company);

  const asha = await row('Asha Rao, offline, last seen 20 min · 0.0 km, Mock location reported, Battery 20%');
  expect(await row('Ben Okafor, moving, last seen just now · 0.0 km')).toBeVisible();
  expect(await row('Chen Li, not started, Expected at 09:00, Phone not paired')).toBeVisible();
  expect(await screen.findByLabelText('Attention, 2')).toBeVisible();

  await press('Offline, 1');
  await waitFor(() => expect(screen.queryByText('Ben Okafor')).toBeNull());
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Call Asha Rao');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${employee.phone}`);
  fireEvent.press(asha);
  await waitFor(() => expect(currentPath()).toBe(`/day/${employee.id}`));
});

test('pulling the list down asks the server again', async () => {
  const company = await newCompany();
  const phone = await working(company, 'Asha Rao', ping(20));
  await openApp('/', company);
  await row(/^Asha Rao, offline/);

  await phone.endDay(minutesAgo(1));
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await row(/^Asha Rao, ended/)).toBeVisible();
});

test('an answer stored hours ago is shown as last known, even before the server is missed', async () => {
  const company = await newCompany();
  await working(company, 'Asha Rao', ping(0, { speedMps: 5 }));
  await openApp('/', company);
  await row(/^Asha Rao, moving/);
  await waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.join()).toContain('/live');
  });
  await killApp();

  const realNow = Date.now;
  const later = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 3 * 60 * 60_000);
  network.intercept(() => new Promise(() => undefined));
  try {
    await startApp('/');
    expect(await row(/^Asha Rao, last known: moving, last seen \d\d:\d\d/)).toBeVisible();
    expect(await row('Offline, 0')).toBeVisible();
  } finally {
    later.mockRestore();
  }
});

test('the native map gets a marker for each open day, and a marker opens that day', async () => {
  const company = await newCompany();
  const { employee } = await working(company, 'Asha Rao', ping(1, north(500)));
  await (await working(company, 'Ben Okafor', ping(5))).endDay(minutesAgo(2));
  await openApp('/', company);
  await press('Show map');

  await waitFor(() => expect(nativeMap().props.markers).toHaveLength(1));
  const [marker] = nativeMap().props.markers;
  expect(marker.title).toContain('Asha');
  expect(marker.coordinates.latitude).toBeCloseTo(north(500).lat, 4);
  act(() => nativeMap().props.onMarkerClick({ nativeEvent: marker }));
  await waitFor(() => expect(currentPath()).toBe(`/day/${employee.id}`));
});

test('a phone with no map is not offered one', async () => {
  const company = await newCompany();
  await working(company, 'Asha Rao', ping(1));
  device.hasModule = false;
  await openApp('/', company);
  await row(/^Asha Rao, stationary/);
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});
