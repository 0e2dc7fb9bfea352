import { addDays, instantAt } from '@field-team-tracker/core/time';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button, expect, minutesAgo, north, stay, test, walk } from './support';
import type { TestCompany } from './support/company';

const clockOf = (company: TestCompany) => (days: number, time: string) =>
  instantAt(addDays(company.today, days), time, company.company.timeZone);

async function chooseRange(page: Page, from: string, to: string) {
  await button(page, 'This week').click();
  await page.getByRole('radio', { name: /Custom range/ }).click();
  await page.getByLabel('First day').fill(from);
  await page.getByLabel('Last day').fill(to);
}

async function showLastDays(page: Page, company: TestCompany, days: number) {
  await chooseRange(page, addDays(company.today, 1 - days), company.today);
  await button(page, 'Show these dates').click();
}

async function exportCsv(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  return readFile(await (await download).path(), 'utf8');
}

/** The table's rows from the top, as a screen reader says them. */
const spokenRows = (page: Page) =>
  page
    .getByTestId('attendance-row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => [...row.querySelectorAll('[aria-label]')].map((cell) => cell.ariaLabel).join(' ')),
    );

test('a three-person week exports a row per person and worked day, with the hours on screen', async ({
  page,
  company,
  openApp,
}) => {
  const at = clockOf(company);
  for (const [index, name] of ['Asha Rao', 'Ben Okafor', 'Zoë Müller'].entries()) {
    const phone = await company.hire(name);
    for (const day of [-6, -4, -3, -1].slice(index)) {
      await phone.startDay(at(day, '09:00'));
      await phone.sendPings(walk({ from: at(day, '09:00'), to: at(day, '09:20'), toM: 1000 * (index + 1) }));
      await phone.endDay(at(day, `17:${index}${-day}`));
    }
    if (index === 0) await phone.startDay(minutesAgo(90));
  }
  await page.setViewportSize({ width: 390, height: 1200 });
  await openApp('/reports');
  await showLastDays(page, company, 7);
  await expect(page.getByTestId('attendance-row')).toHaveCount(10);

  const [header, ...rows] = (await exportCsv(page)).split('\r\n').filter(Boolean);
  expect(header).toBe('\uFEFFemployee,code,date,start,end,hours,distance_km');
  expect(rows[0]).toBe(`Asha Rao,E001,${addDays(company.today, -6)},09:00,17:06,8:06,1.00`);
  const asSpoken = (row: string) => {
    const [name, , , start, end, hours, km] = row.split(',');
    return expect.stringMatching(`^${name}, .* Start ${start} End ${end || 'open'} Hours ${hours} km ${km}`);
  };
  expect(await spokenRows(page)).toEqual(rows.map(asSpoken));
});

test('marks days, totals each person, keeps deactivated people, and fits a narrow phone', async ({
  page,
  company,
  openApp,
}) => {
  const at = clockOf(company);
  const asha = await company.hire('Asha Rao');
  await asha.startDay(at(-2, '10:00'));
  await asha.endDay(at(-2, '12:00'));
  await asha.startDay(at(-2, '13:00'));
  await asha.endDay(at(-2, '17:00'));
  const ben = await company.hire('Ben Okafor');
  await ben.startDay(at(-2, '09:00'));
  const { id } = await ben.endDay(at(-2, '17:00'));
  await company.call('POST', `/work-days/${id}/corrections`, {
    endAt: new Date(at(-2, '16:30')).toISOString(),
    reason: 'Left early',
  });
  await company.call('DELETE', `/employees/${ben.employee.id}`);
  await page.setViewportSize({ width: 320, height: 844 });
  await openApp('/reports');
  await showLastDays(page, company, 3);

  await expect(button(page, /^Asha Rao.*Hours 7:00.*Late start Break 1 h$/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Ben Okafor.*End 16:30 Hours 7:30.*Corrected$/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('attendance-totals')).toContainText('14:30');
  await button(page, 'People, 2').click();
  await button(page, /^Asha Rao Days 1 Hours 7:00/).click();
  await expect(button(page, 'Days, 1')).toBeVisible();

  await page.getByRole('button', { name: 'Asha Rao', exact: true }).click();
  await page.getByRole('checkbox', { name: /Asha Rao/ }).click();
  await page.getByRole('checkbox', { name: /Ben Okafor.*deactivated/ }).click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('attendance-totals')).toContainText('7:30');
  expect(await exportCsv(page)).not.toContain('Asha');
  await page.getByTestId('attendance-row').click();
  await expect(page).toHaveURL(`/app/day/${ben.employee.id}?date=${addDays(company.today, -2)}`);
});

test('names the zone of a day that was worked before the zone changed', async ({
  page,
  newCompany,
  openApp,
}) => {
  const company = await newCompany({ timeZone: 'Asia/Tokyo' });
  const phone = await company.hire('Asha Rao');
  for (const [days, timeZone] of [
    [-4, 'Asia/Dubai'],
    [-2, 'Asia/Tokyo'],
  ] as const) {
    await company.changeCompany({ timeZone });
    await phone.startDay(instantAt(addDays(company.today, days), '09:00', timeZone));
    await phone.endDay(instantAt(addDays(company.today, days), '17:00', timeZone));
  }
  await openApp('/reports', company);
  await showLastDays(page, company, 7);
  await expect(page.getByTestId('attendance-row')).toHaveCount(2);
  await expect(page.getByTestId('attendance-row').getByText(/ time$/)).toHaveText(['Dubai time']);
  await expect(page.getByText('Tokyo time', { exact: true })).toBeVisible();
});

test('refuses a range that runs backwards or is too long, and has nothing to export from an empty one', async ({
  page,
  company,
  openApp,
}) => {
  await openApp('/reports');
  await expect(page.getByRole('heading', { name: 'No work days' })).toBeVisible();
  await expect(button(page, 'Export CSV')).toBeDisabled();

  await chooseRange(page, company.today, addDays(company.today, -1));
  await expect(page.getByText('The last day is before the first.')).toBeVisible();
  await page.getByLabel('First day').fill(addDays(company.today, -400));
  await expect(page.getByText('Choose at most 366 days.')).toBeVisible();
  await expect(button(page, 'Show these dates')).toBeDisabled();
});

test('a 10-minute visit is verified at 80 m and unverified at 400 m, and opens its customer', async ({
  page,
  company,
  openApp,
}) => {
  const [arriveAt, leaveAt] = [minutesAgo(20), minutesAgo(10)];
  async function visit(employee: string, name: string, atM: number) {
    const phone = await company.hire(employee);
    const customer = await company.addCustomer({ name, ...north(0) });
    await phone.startDay(minutesAgo(30));
    await phone.sendPings(stay({ from: arriveAt, to: leaveAt, atM }));
    await phone.reportVisit({ customerId: customer.id, arriveAt, leaveAt });
    return customer;
  }
  const near = await visit('Asha Rao', 'Corner Shop', 80);
  await visit('Ben Okafor', 'Harbour Café', 400);
  await company.call('DELETE', `/customers/${(await visit('Ben Okafor', 'Closed Down', 0)).id}`);
  await openApp('/reports');
  await page.getByRole('radio', { name: 'Visits' }).click();

  const visits = page.getByTestId('visit');
  await expect(visits.filter({ hasText: 'Corner Shop' })).toContainText(/Verified.*Asha Rao.*10 min · 80 m/);
  await expect(visits.filter({ hasText: 'Harbour Café' })).toContainText(
    /Unverified.*10 min · 400 m.*Too far/,
  );
  await expect(visits.filter({ hasText: /deleted customer/i })).toBeVisible();
  await expect(button(page, /deleted customer/i)).toHaveCount(0);

  await button(page, 'All visits').click();
  await page.getByRole('radio', { name: /^Not verified/ }).click();
  await expect(visits).toHaveText([/Harbour Café/]);
  await button(page, 'Everyone').click();
  await page.getByRole('radio', { name: /Asha Rao/ }).click();
  await expect(page.getByText('No visit on these dates matches the filters.')).toBeVisible();
  await button(page, 'Not verified').click();
  await page.getByRole('radio', { name: /^Verified only/ }).click();
  await visits.click();
  await expect(page).toHaveURL(`/app/customer/${near.id}`);
});
