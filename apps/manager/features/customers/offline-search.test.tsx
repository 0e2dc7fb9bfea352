import { fill, network, newCompany, openApp, screen, waitFor } from '@/test';

async function openOffline(customers) {
  const company = await newCompany();
  for (const customer of customers) await company.call('POST', '/customers', customer);
  await openApp('/customers', company);
  await screen.findByText('Acme');
  await network.goOffline();
}
const search = (text) => fill({ 'Search name, phone or area': text });

test('offline, a new search is answered from the cached list', async () => {
  await openOffline([
    { name: 'Acme', phone: '+442079460018' },
    { name: 'Émile’s', address: '9 Mill Lane' },
  ]);
  await search('mill emile');
  await waitFor(() => expect(screen.queryByText('Acme')).not.toBeOnTheScreen());
  expect(screen.getByText('Émile’s')).toBeVisible();
  await search('020 7946');
  expect(await screen.findByText('Acme')).toBeVisible();
  expect(screen.queryByText(/Émile|kept on this device/)).not.toBeOnTheScreen();
});

test('and says so when that list is not the whole', async () => {
  await openOffline([{ name: 'Acme' }, ...Array.from({ length: 100 }, (_, at) => ({ name: `Shop ${at}` }))]);
  await search('nowhere');
  expect(await screen.findByText('Only the 100 customers kept on this device were searched.')).toBeVisible();
});
