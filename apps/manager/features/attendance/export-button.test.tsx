import { shareAsync } from 'expo-sharing';
import { signOut } from '@/api';
import { act, minutesAgo, network, newCompany, openApp, press, screen, waitFor, within } from '@/test';

const mockDisk = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
    exists = true;
    delete() {
      [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => mockDisk.delete(uri));
    }
  },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder.uri}/${name}`;
    }
    create() {}
    write(bytes) {
      mockDisk.set(this.uri, bytes);
    }
  },
}));

beforeEach(() => shareAsync.mockReset().mockResolvedValue(undefined));

async function openReport() {
  const company = await newCompany();
  await (await company.hire('Zoë Müller')).startDay(minutesAgo(90));
  let asOf;
  network.intercept(async (request, pass) => {
    const response = await pass();
    if (request.url === '/reports/attendance') asOf = JSON.parse(response.data).asOf;
    return response;
  });
  await openApp('/reports', company);
  const row = within(await screen.findByRole('button', { name: /^Zoë Müller, / }));
  expect(row.getByLabelText('End open')).toBeVisible();
  return { company, asOf, row };
}

test('shares the server’s bytes, byte-order mark included, as of the moment on screen', async () => {
  const { company, asOf, row } = await openReport();
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(new RegExp(`^file:///cache/shared/attendance-.{10}-to-${company.today}\\.csv$`));
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  const bytes = mockDisk.get(uri);
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const [name, , , start, , hours] = new TextDecoder().decode(bytes).split('\r\n')[1].split(',');
  for (const label of [new RegExp(`^${name}, `), `Start ${start}`, `Hours ${hours}`])
    expect(row.getByLabelText(label)).toBeVisible();
  expect(network.requests.find(({ path }) => path.endsWith('.csv')).params.asOf).toBe(asOf);
});

test('can export again when the share sheet never answers, and says when it fails', async () => {
  await openReport();
  shareAsync.mockReturnValueOnce(new Promise(() => undefined)).mockRejectedValueOnce(new Error('No room'));
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled());
  await press('Export CSV');
  expect(await screen.findByText('The file couldn’t be saved on this device.')).toBeOnTheScreen();
});

test.each([
  ['with no connection', () => network.goOffline()],
  [
    'when a sign-in page answers in the server’s place',
    () =>
      network.intercept(async (request, pass) =>
        request.url.endsWith('.csv')
          ? { ...(await pass()), headers: { 'content-type': 'text/html' } }
          : pass(),
      ),
  ],
])('shares nothing %s', async (_when, breakConnection) => {
  await openReport();
  await breakConnection();
  await press('Export CSV');
  expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the app’s copy of an export is gone after signing out', async () => {
  await openReport();
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await act(signOut);
  expect(mockDisk.size).toBe(0);
});
