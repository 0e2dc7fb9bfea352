import { MINUTE, SECOND } from '@field-team-tracker/core/time';
import type { Page } from '@playwright/test';
import { button, expect, minutesAgo, north, stay, test, walk } from './support';
import type { TestCompany } from './support/company';

const POLL = 15 * SECOND;

const card = (page: Page, name: string) => page.getByTestId('person').filter({ hasText: name });

/** Someone who started an hour ago and was last heard from, at rest, this many minutes ago. */
async function resting(company: TestCompany, name: string, minutes: number, atM = 0) {
  const phone = await company.hire(name);
  const seen = minutesAgo(minutes);
  await phone.startDay(minutesAgo(60));
  await phone.sendPings(stay({ from: seen - 6 * MINUTE, to: seen, atM }));
  return phone;
}

/** The list reuses its rows, so their order in the document is not the one on screen. */
const namesInOrder = (page: Page) =>
  page
    .getByTestId('person')
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((one) => one.querySelector('[aria-label]').ariaLabel.split(',')[0]),
    );

test('someone silent for 20 minutes is offline, and appears under Attention', async ({
  page,
  company,
  openApp,
}) => {
  await resting(company, 'Asha Rao', 20);
  await openApp();

  await expect(card(page, 'Asha Rao').getByText('offline', { exact: true })).toBeVisible();
  await expect(card(page, 'Asha Rao')).toContainText('last seen 20 min');
  await expect(button(page, 'Offline, 1')).toBeVisible();

  await page.getByRole('tab', { name: 'Attention, 1' }).click();
  await expect(page.getByTestId('offline')).toContainText(/Asha Rao.*last seen 20 min/);
});

test('a new ping changes the chip with no action by the user', async ({ page, company, openApp }) => {
  const phone = await resting(company, 'Asha Rao', 20);
  await page.clock.install();
  await openApp();
  await expect(card(page, 'Asha Rao')).toContainText('offline');

  await phone.sendPings(walk({ from: minutesAgo(2), to: minutesAgo(0), toM: 600 }));
  await page.clock.fastForward(POLL);
  await expect(card(page, 'Asha Rao')).toContainText(/moving.*last seen just now · 0.6 km/);
  await expect(button(page, 'Offline, 0')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Attention', exact: true })).toBeVisible();
});

test('the chip turns offline between polls, by the server’s clock', async ({ page, company, openApp }) => {
  await resting(company, 'Asha Rao', 14.3);
  await page.clock.install({ time: minutesAgo(-300) });
  await openApp();
  await expect(card(page, 'Asha Rao')).toContainText(/stationary.*last seen 14 min/);

  // Either answer would set the app's clock back to the real server's.
  await page.route(/\/(live|attention)$/, () => undefined);
  await page.clock.fastForward(43 * SECOND);
  await expect(card(page, 'Asha Rao')).toContainText(/offline.*last seen 15 min/);
});

test('with this device offline, statuses are marked as old and nobody is called offline', async ({
  page,
  context,
  company,
  openApp,
}) => {
  await resting(company, 'Asha Rao', 1);
  await page.clock.install();
  await openApp();
  await expect(card(page, 'Asha Rao')).toContainText('stationary');

  await context.setOffline(true);
  await page.clock.fastForward(60 * MINUTE);
  await expect(page.getByText(/Offline — last updated/)).toBeVisible();
  await expect(button(page, /Asha Rao, last known: stationary, last seen \d\d:\d\d/)).toBeVisible();
  await expect(card(page, 'Asha Rao').getByText('stationary').locator('..')).toHaveCSS(
    'border-style',
    'dashed',
  );
  await expect(button(page, 'Offline, 0')).toBeVisible();
});

test('sorts, filters and searches, and a marker opens the day', async ({ page, company, openApp }) => {
  await resting(company, 'Asha Rao', 1);
  await company.addEmployee({ name: 'Ben Okafor' });
  const zoe = await resting(company, 'Zoë Müller', 30, 2000);
  await openApp();
  await expect.poll(() => namesInOrder(page)).toEqual(['Zoë Müller', 'Ben Okafor', 'Asha Rao']);
  await expect(card(page, 'Ben Okafor')).toContainText('Phone not paired');

  await button(page, /^Sort by/).click();
  await page.getByRole('radio', { name: /^Name/ }).click();
  await expect.poll(() => namesInOrder(page)).toEqual(['Asha Rao', 'Ben Okafor', 'Zoë Müller']);
  await button(page, 'Not started, 1').click();
  await expect.poll(() => namesInOrder(page)).toEqual(['Ben Okafor']);
  await page.getByRole('searchbox').fill('muller zoe');
  await expect(page.getByText('Nobody has this status right now.')).toBeVisible();
  await button(page, 'All, 1').click();
  await expect.poll(() => namesInOrder(page)).toEqual(['Zoë Müller']);

  await button(page, 'Clear search').click();
  await button(page, 'Show map').click();
  await expect(page.getByText('2 of 3 shown')).toBeVisible();
  await button(page, 'Zoë Müller, offline').click();
  await expect(page).toHaveURL(`/app/day/${zoe.employee.id}?date=${company.today}`);
});

test('a poll leaves the rows in sight where they are, until the list is back at its top', async ({
  page,
  company,
  openApp,
}) => {
  const first = await company.hire('Aaron First');
  for (let added = 0; added < 30; added++) await company.addEmployee();
  await page.clock.install();
  await openApp();
  const list = page.getByTestId('team-list');
  await card(page, 'Aaron First').hover();
  await page.mouse.wheel(0, 1000);
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(1000);
  const watched = card(page, 'Employee 014');
  await expect(watched).toBeInViewport();
  const before = await watched.boundingBox();

  await first.startDay(minutesAgo(1));
  await first.sendPings([{ t: minutesAgo(0), ...north(0), accuracyM: 10, speedMps: 5 }]);
  await page.clock.fastForward(POLL);
  await expect(button(page, 'Moving, 1')).toBeVisible();
  expect(await watched.boundingBox()).toEqual(before);

  await page.mouse.wheel(0, -1000);
  await expect.poll(async () => (await namesInOrder(page))[0]).toBe('Employee 002');
});
