import { Buffer } from 'node:buffer';
import { fireEvent, network, newCompany, openApp, press, screen, waitFor } from '@/test';

const mockFile = { bytes: null, deleted: false };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: 'list.csv', uri: 'file:///cache/list.csv' }],
  }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = mockFile.bytes.length;
    arrayBuffer = async () => new Uint8Array(mockFile.bytes).buffer;
    delete = () => void (mockFile.deleted = true);
  },
}));

async function pick(text, encoding = 'utf8') {
  Object.assign(mockFile, { bytes: Buffer.from(text, encoding), deleted: false });
  await press('Choose a file');
}

async function choose(field, option, search = '') {
  await press(field);
  if (search) fireEvent.changeText(screen.getByPlaceholderText('Search'), search);
  fireEvent.press(await screen.findByRole('radio', { name: option }));
}

const uploads = () => network.requests.filter(({ path }) => path.endsWith('/import'));

async function openImport(path) {
  const company = await newCompany();
  await openApp(path, company);
  return company;
}

test('customers are previewed, imported, and summed up with skipped rows and duplicates', async () => {
  const company = await openImport('/customers/import');
  await pick('name,phone\nZoë’s Café,020 7946 0018\n,020 7946 0019\nZoë’s Café,020 7946 0018\n');
  await press('Preview');
  expect(screen.getByRole('button', { name: 'Country for phone numbers: United Kingdom' })).toBeVisible();
  expect((await company.call('GET', '/customers')).items).toEqual([]);
  await press('Import 2 customers');

  expect(await screen.findByText('2 imported, 1 skipped')).toBeVisible();
  const [skipped, warning] = await screen.findAllByTestId('remark');
  expect(skipped).toHaveTextContent(/Row 3.*name/i);
  expect(warning).toHaveTextContent(/Row 4.*Duplicate/);
  const cafe = { name: 'Zoë’s Café', phone: '+442079460018' };
  expect((await company.call('GET', '/customers')).items).toMatchObject([cafe, cafe]);
  expect(mockFile.deleted).toBe(true);
});

test('a column that was not guessed is chosen, and so is another country', async () => {
  const company = await openImport('/employee/import');
  await pick('Wer,phone,code\nAsha Rao,098765 43210,E1\n');
  expect(await screen.findByText('Choose the column that holds this.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  await choose('Name: Choose', 'Wer');
  await screen.findByRole('button', { name: 'Name: Wer' });
  await press('Preview');
  await choose(/^Country for phone numbers/, /^India/, 'india');
  await screen.findByText(/\+91 98765 43210/);
  await press('Import 1 employee');

  await screen.findByText('1 imported, 0 skipped');
  const { items } = await company.call('GET', '/employees');
  expect(items).toMatchObject([{ name: 'Asha Rao', phone: '+919876543210' }]);
});

test('confirming again after the answer was lost imports once', async () => {
  const company = await openImport('/customers/import');
  await pick('name\nCorner Shop\n');
  await press('Preview');
  network.intercept(async (request, pass) => {
    const answer = await pass();
    if (request.params?.importId) throw network.noAnswer(request);
    return answer;
  });
  await press('Import 1 customer');
  await screen.findByText(/^Connection needed/);
  network.intercept(null);
  await network.goOnline();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import 1 customer' })).toBeEnabled());
  await press('Import 1 customer');

  await screen.findByText('1 imported, 0 skipped');
  expect((await company.call('GET', '/customers')).items).toHaveLength(1);
});

test('a file over 2 MB is refused without being sent, and one in another encoding by the server', async () => {
  await openImport('/customers/import');
  await pick('a'.repeat(2 * 1024 * 1024 + 1));
  expect(await screen.findByText(/over 2 MB/)).toBeVisible();
  expect(uploads()).toEqual([]);

  await pick('name\nCafé\n', 'latin1');
  expect(await screen.findByText(/not a UTF-8 CSV file/)).toBeVisible();
});

test('offline, the import says that a connection is needed', async () => {
  await network.goOffline();
  await openImport('/employee/import');
  expect(await screen.findByText(/^Connection needed/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
