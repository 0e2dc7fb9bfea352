import { currentPath, fill, network, newCompany, openApp, press, screen, waitFor } from '@/test';
import { pick } from '@/test/pick';

const sent = () => network.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => body);
const untilClosed = () => waitFor(() => expect(currentPath()).toBe('/more'));

describe('Company settings', () => {
  test('sends only what was changed, leaving a colleague’s change alone', async () => {
    const company = await newCompany();
    await openApp('/more/company', company);
    await fill({ 'Company name': ' Acme ', 'Visit radius': '200' });
    await company.changeCompany({ graceMinutes: 45 });
    await press('Save');
    await untilClosed();
    expect(sent()).toEqual([{ name: 'Acme', visitRadiusM: 200 }]);
    expect(await company.call('GET', '/company')).toMatchObject({ visitRadiusM: 200, graceMinutes: 45 });
  });

  test('opens on what the server has now, not on what was stored', async () => {
    const company = await newCompany();
    await company.changeCompany({ graceMinutes: 45 });
    await openApp('/more/company', company);
    await waitFor(() => expect(screen.getByLabelText('Grace period')).toHaveDisplayValue('45'));
  });

  test('refuses a blank, a fraction and a number out of bounds, each beside its field', async () => {
    await openApp('/more/company', await newCompany());
    await fill({ 'Grace period': '', 'Offline after': '7.5', 'Visit radius': '5001' });
    await press('Save');
    expect(await screen.findByText('Enter a whole number from 0 to 240.')).toBeVisible();
    expect(screen.getByText('Enter a whole number from 1 to 240.')).toBeVisible();
    expect(screen.getByText('Enter a whole number from 10 to 5,000.')).toBeVisible();
    expect(sent()).toEqual([]);
  });

  test('warns of an offline time near the heartbeat, and asks before dropping it', async () => {
    await openApp('/more/company', await newCompany());
    expect(screen.queryByText(/reports every 5 minutes/)).toBeNull();
    await fill({ 'Offline after': '5' });
    expect(await screen.findByText(/reports every 5 minutes/)).toBeVisible();
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Offline after')).toHaveDisplayValue('5');
  });
});

describe('Working days', () => {
  test('saves a night shift on fewer days', async () => {
    await openApp('/more/working-days', await newCompany());
    await press('Sun');
    await pick('Day starts', '22:00');
    await pick('Day ends', '06:00');
    expect(await screen.findByText('Night shift: the day ends at 06:00 on the next date.')).toBeVisible();
    await press('Save');
    await untilClosed();
    expect(sent()).toEqual([{ workingDays: [1, 2, 3, 4, 5, 6], dayStart: '22:00', dayEnd: '06:00' }]);
  });

  test('adds and removes holidays, counting one that was picked but not added', async () => {
    const company = await newCompany({ settings: { holidays: ['2040-01-01', '2040-05-01'] } });
    await openApp('/more/working-days', company);
    await press('Remove Tue 1 May 2040');
    await pick('New holiday', '2040-12-25');
    await press('Add holiday');
    expect(await screen.findByText('Tue 25 Dec 2040')).toBeVisible();
    await pick('New holiday', '2040-12-26');
    await press('Save');
    await untilClosed();
    expect(sent()).toEqual([{ holidays: ['2040-01-01', '2040-12-25', '2040-12-26'] }]);
  });

  test('keeps a holiday that a colleague added while the form was open', async () => {
    const company = await newCompany();
    await openApp('/more/working-days', company);
    await pick('New holiday', '2040-12-25');
    await company.changeCompany({ holidays: ['2040-01-01'] });
    await press('Save');
    await untilClosed();
    expect(sent()).toEqual([{ holidays: ['2040-01-01', '2040-12-25'] }]);
  });
});
