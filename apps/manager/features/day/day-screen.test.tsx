import { hasNativeMap, nativeMap, phone as device } from '@/test/native-maps';
import { addDays, instantAt } from '@field-team-tracker/core/time';
import {
  currentPath,
  fireEvent,
  minutesAgo,
  network,
  newCompany,
  north,
  openApp,
  press,
  screen,
  stay,
  waitFor,
  walk,
  within,
} from '@/test';

/** A 2 km walk with a ten-minute visit halfway, 80 m from the customer's pin. */
async function walkedDay() {
  const company = await newCompany();
  const phone = await company.hire('Asha Rao');
  const customer = await company.addCustomer({
    name: 'Corner Shop',
    ...north(1000),
    lng: north(1000).lng + 0.00073,
  });
  const [start, arriveAt, leaveAt, end] = [40, 26, 16, 2].map(minutesAgo);
  await phone.startDay(start);
  await phone.sendPings([
    ...walk({ from: start, to: arriveAt, toM: 1000 }),
    ...stay({ from: arriveAt, to: leaveAt, atM: 1000 }),
    ...walk({ from: leaveAt, to: end, fromM: 1000, toM: 2000 }),
  ]);
  await phone.reportVisit({ customerId: customer.id, arriveAt, leaveAt });
  return { company, phone, customer, path: `/day/${phone.employee.id}` };
}

const timeline = async () => within(await screen.findByTestId('timeline'));

test('shows the figures and the timeline, and hands the route and its stops to the native map', async () => {
  const { company, path } = await walkedDay();
  await openApp(path, company);

  expect(await screen.findByText('2.0 km')).toBeVisible();
  expect(screen.getByText('moving')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call Asha Rao' })).toBeVisible();
  expect((await timeline()).getByText(/10 min · 80 m/)).toBeVisible();
  expect((await timeline()).getByText('Verified')).toBeVisible();

  const { markers, polylines } = nativeMap().props;
  expect(markers.map(({ title }) => title.replace(/ \d\d:\d\d$/, ''))).toEqual([
    'Started',
    'Stop 1: Corner Shop',
    'Last seen',
  ]);
  expect(polylines[0].coordinates.at(-1).latitude).toBeCloseTo(north(2000).lat, 5);
});

test('a timeline row moves the map to its place', async () => {
  const { company, path } = await walkedDay();
  await openApp(path, company);
  fireEvent.press((await timeline()).getByText('Started'));
  expect(device.setCameraPosition.mock.lastCall[0].coordinates.latitude).toBeCloseTo(north(0).lat, 4);
  await press('Next place');
  expect(device.setCameraPosition.mock.lastCall[0].coordinates.latitude).toBeCloseTo(north(1000).lat, 3);
  expect(screen.getByText('Stop 1: Corner Shop')).toBeVisible();
});

test('with no map the timeline stands alone, and a visit opens its customer', async () => {
  const { company, customer, path } = await walkedDay();
  device.hasModule = false;
  await openApp(path, company);
  expect(await screen.findByText('2.0 km')).toBeVisible();
  expect(hasNativeMap()).toBe(false);
  expect(screen.queryByRole('button', { name: 'Full-screen map' })).toBeNull();

  fireEvent.press((await timeline()).getByText('Corner Shop'));
  await waitFor(() => expect(currentPath()).toBe(`/customer/${customer.id}`));
});

test('says "No tracking recorded" and "Day not started", and has no next day after today', async () => {
  const company = await newCompany();
  const phone = await company.hire('Asha Rao');
  await phone.startDay(minutesAgo(5));
  await openApp(`/day/${phone.employee.id}?date=2999-01-01`, company);
  expect(await screen.findByText('No tracking recorded')).toBeVisible();
  expect(hasNativeMap()).toBe(false);
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();

  await press('Previous day');
  expect(await screen.findByText('Day not started')).toBeVisible();
  expect(screen.getByText(/^Yesterday/)).toBeVisible();
});

test('the day of someone with no phone paired leads to pairing it', async () => {
  const company = await newCompany();
  const { id } = await company.addEmployee({ name: 'Asha Rao', code: 'AR1', phone: '+447400123456' });
  await openApp(`/day/${id}`, company);
  await press('Pair their phone');
  expect(await screen.findByRole('button', { name: 'Get pairing code' })).toBeVisible();
});

test("a date that cannot be loaded never shows another date's figures", async () => {
  const { company, path } = await walkedDay();
  await openApp(path, company);
  await screen.findByText('2.0 km');
  await network.goOffline();
  await press('Previous day');
  expect(await screen.findByText('Connection needed')).toBeVisible();
  expect(screen.queryByText('2.0 km')).toBeNull();
  await press('Next day');
  expect(await screen.findByText('2.0 km')).toBeVisible();
});

test('a day that nobody ended says where its hours stop, in the zone that it names', async () => {
  const company = await newCompany({ timeZone: 'Pacific/Chatham' });
  const phone = await company.hire('Asha Rao');
  const date = addDays(company.today, -3);
  const at = (time) => instantAt(date, time, 'Pacific/Chatham');
  await phone.startDay(at('10:00'));
  const pings = walk({ from: at('17:00'), to: at('17:40'), toM: 3000 });
  await phone.sendPings(pings.map((ping, index) => ({ ...ping, mocked: index < 2 })));
  await openApp(`/day/${phone.employee.id}?date=${date}`, company);

  expect(await screen.findByText(/Its hours stop at 17:40/)).toBeVisible();
  for (const text of ['7:40', 'Chatham time', 'Late start', 'Mock location reported']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect((await timeline()).getByText('10:00–17:00 · 7 h')).toBeVisible();
});

test('says how much of "No signal" was a phone with no usable position', async () => {
  const company = await newCompany();
  const phone = await company.hire('Asha Rao');
  const from = minutesAgo(90);
  const to = from + 40 * 60_000;
  await phone.startDay(from);
  await phone.sendPings(stay({ from, to }).map((ping) => ({ ...ping, accuracyM: 400 })));
  await openApp(`/day/${phone.employee.id}`, company);
  expect(await screen.findByText(/^No signal includes 40 min when/)).toBeVisible();
});
