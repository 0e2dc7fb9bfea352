import { addDays, instantAt, toIso } from '@field-team-tracker/core/time';
import { fill, network, newCompany, openApp, press, screen } from '@/test';
import { pick } from '@/test/pick';

/** Opens the form on a night shift from 22:00:30 that was ended at 23:00. */
async function openNightShift() {
  const company = await newCompany({ timeZone: 'Asia/Kolkata' });
  const phone = await company.hire('Asha Rao');
  const date = addDays(company.today, -3);
  const at = (time, days = 0) => instantAt(addDays(date, days), time, 'Asia/Kolkata');
  await phone.startDay(at('22:00') + 30_000);
  await phone.endDay(at('23:00'));
  await openApp(`/day/${phone.employee.id}?date=${date}`, company);
  await press('Correct times');
  return { date, at };
}

const corrections = () => network.requests.filter(({ path }) => path.endsWith('/corrections'));

test('an end after midnight is sent alone, and listed with its original, author and reason', async () => {
  const { date, at } = await openNightShift();
  await pick('End time', '06:00');
  await fill({ Reason: 'The battery died' });
  await press('Save correction');
  expect(await screen.findByText(/For a night shift, choose the next date/)).toBeVisible();

  await pick('End date', addDays(date, 1));
  expect(await screen.findByText('Makes the day 8 h, not 1 h')).toBeVisible();
  await press('Save correction');

  expect(await screen.findByText('End changed from 23:00 to 06:00 (+1)')).toBeVisible();
  for (const text of ['8:00', 'Corrected', 'The battery died', /^Test Owner · /]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(corrections().map(({ body }) => body)).toEqual([
    { id: expect.any(String), endAt: toIso(at('06:00', 1)), reason: 'The battery died' },
  ]);
});

test('needs a change and a reason, and a start before the end', async () => {
  await openNightShift();
  await press('Save correction');
  expect(await screen.findByText('Change the start or the end.')).toBeVisible();
  expect(screen.getByText('Say why the time is corrected.')).toBeVisible();

  await pick('Start time', '23:30');
  expect(await screen.findByText('The start must be before the end.')).toBeVisible();
  expect(corrections()).toEqual([]);
});

test('a correction made offline waits, says so, and counts once it is sent', async () => {
  await openNightShift();
  await pick('Start time', '21:15');
  await fill({ Reason: 'Loading the van' });
  await network.goOffline();
  await press('Save correction');
  expect(await screen.findByText('Correction waiting')).toBeVisible();
  expect(screen.getByText('1:00')).toBeVisible();

  await network.goOnline();
  expect(await screen.findByText('Start changed from 22:00 to 21:15')).toBeVisible();
  expect(screen.getByText('1:45')).toBeVisible();
});
