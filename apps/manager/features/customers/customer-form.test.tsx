import { nativeMap, phone } from '@/test/native-maps';
import { fill, fireEvent, minutesAgo, network, newCompany, openApp, press, screen, waitFor } from '@/test';

const SHOP = {
  name: 'Corner Shop',
  phone: '+442079460018',
  address: '1 High St',
  lat: 53.7997,
  lng: -1.5492,
};

const saves = () =>
  network.requests.filter(({ method, path }) => method !== 'GET' && path.startsWith('/customers'));

async function savedBody() {
  await waitFor(() => expect(saves()).toHaveLength(1));
  return saves()[0].body;
}

async function choose(field, option) {
  await press(field);
  fireEvent.press(await screen.findByRole('radio', { name: option }));
}

async function editShop(fields = {}) {
  const company = await newCompany();
  const { id } = await company.addCustomer({ ...SHOP, ...fields });
  await openApp(`/customer/${id}/edit`, company);
  return company;
}

test('a new customer is saved with an E.164 phone, and then listed', async () => {
  const company = await newCompany();
  const asha = await company.addEmployee({ name: 'Asha Rao' });
  await openApp('/customer/new', company);
  await fill({ Name: ' Corner Shop ', Phone: '020 7946 0018', Coordinates: '53.7997, -1.5492' });
  expect(screen.getByText('Will be saved as +44 20 7946 0018')).toBeVisible();
  await choose('Tag: Lead', 'Active');
  await choose('Assignee: Unassigned', /Asha Rao/);
  await press('Save');

  expect(await screen.findByText('Corner Shop')).toBeVisible();
  const { items } = await company.call('GET', '/customers');
  expect(items).toMatchObject([{ ...SHOP, address: null, tag: 'active', assigneeId: asha.id }]);
});

test('each bad field says what is wrong, and nothing is sent', async () => {
  await openApp('/customer/new', await newCompany());
  expect(await screen.findByText(/Without coordinates, visits .* can’t be verified/)).toBeVisible();
  await fill({ Phone: '12', Coordinates: '91.5, 0.5', Address: 'a'.repeat(301) });
  await press('Save');
  for (const message of [
    'Enter a name.',
    /not a phone number in GB/,
    /latitude and longitude/,
    /at most 300/,
  ]) {
    expect(await screen.findByText(message)).toBeVisible();
  }
  expect(saves()).toEqual([]);
});

test('an address that the server can place gives the pin', async () => {
  await openApp('/customer/new', await newCompany());
  await fill({ Name: 'Depot', Address: '51.5072, -0.1276' });
  await press('Save');
  expect(await savedBody()).toMatchObject({ lat: 51.5072, lng: -0.1276 });
});

test('an address with no result asks for a pin, which is then placed on the map', async () => {
  await openApp('/customer/new', await newCompany());
  await fill({ Name: 'Depot', Address: 'Behind the old mill' });
  await press('Save');
  await press('Drop a pin');
  fireEvent(await screen.findByLabelText(/^Map\. Drag/), 'touchStart');
  fireEvent(nativeMap(), 'cameraMove', {
    nativeEvent: { coordinates: { latitude: 51.5, longitude: -0.12 } },
  });
  await screen.findByText('51.5, -0.12');
  await press('Use this place');
  await press('Save');
  expect(await savedBody()).toMatchObject({ address: 'Behind the old mill', lat: 51.5, lng: -0.12 });
});

test('with no map, an address with no result asks for typed coordinates', async () => {
  phone.hasModule = false;
  await openApp('/customer/new', await newCompany());
  await fill({ Name: 'Depot', Address: 'Behind the old mill' });
  await press('Find from address');
  expect(await screen.findByText(/doesn’t look up addresses. Type or paste/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Place on map' })).toBeNull();
  await press('Save');
  expect(await savedBody()).toMatchObject({ lat: null, lng: null });
});

test('an edit sends only what changed, even beside a number that the form would refuse', async () => {
  await editShop({ phone: '+9991234567', lat: 10, lng: -1.549212345678901 });
  expect(await screen.findByDisplayValue('10.0, -1.549212')).toBeVisible();
  await choose('Tag: Lead', 'Lost');
  await press('Save');
  expect(await savedBody()).toEqual({ tag: 'lost' });
});

test('a changed address keeps its old pin only when told to', async () => {
  await editShop();
  await fill({ Address: '9 Mill Lane, York' });
  expect(screen.getByText('The pin is still at the old address.')).toBeVisible();
  await press('Save');
  await press('Change the pin');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(saves()).toEqual([]);

  await press('Save');
  await press('Keep pin and save');
  expect(await savedBody()).toEqual({ address: '9 Mill Lane, York' });
});

test.each([
  ['a first pin', { lat: null, lng: null }, /will be judged by it, and only once/],
  ['a moved pin', {}, /Earlier visits keep their result/],
])('the form says what %s does to earlier visits', async (_, pin, notice) => {
  const company = await newCompany();
  const { id } = await company.addCustomer({ ...SHOP, ...pin });
  const asha = await company.hire('Asha Rao');
  await asha.startDay(minutesAgo(30));
  await asha.reportVisit({ customerId: id, arriveAt: minutesAgo(20), leaveAt: minutesAgo(10) });
  await openApp(`/customer/${id}/edit`, company);
  expect(await screen.findByText(notice)).toBeVisible();
});

test('a customer seen only in the list is opened and edited offline', async () => {
  const company = await newCompany();
  const { id } = await company.addCustomer(SHOP);
  await openApp('/customers', company);
  await screen.findByText('Corner Shop');
  await network.goOffline();
  await press(/Corner Shop/);
  await press('Edit customer');
  await fill({ Name: 'Corner Store' });
  await press('Remove pin');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Corner Store' })).toBeVisible();

  await network.goOnline();
  expect(await savedBody()).toEqual({ name: 'Corner Store', lat: null, lng: null });
  await waitFor(async () =>
    expect((await company.call('GET', `/customers/${id}`)).name).toBe('Corner Store'),
  );
});
