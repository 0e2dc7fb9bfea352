import { addDays, instantAt } from '@field-team-tracker/core/time';
import type { Page } from '@playwright/test';
import { button, expect, minutesAgo, north, stay, test, walk } from './support';
import type { TestCompany } from './support/company';

const exactly = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
const scale = (page: Page) => page.locator('.leaflet-control-scale-line').filter({ visible: true });

/** An open day: a walk, a visit, an idle period, a silence, and a walk that ends at 5 km. */
async function busyDay(company: TestCompany, customerName = 'Corner Shop') {
  const phone = await company.hire('Asha Rao');
  const customer = await company.addCustomer({ name: customerName, ...north(1000) });
  const now = Date.now();
  const ago = (minutes: number) => now - minutes * 60_000;
  await phone.startDay(ago(120));
  await phone.sendPings([
    ...walk({ from: ago(120), to: ago(110), toM: 1000 }),
    ...stay({ from: ago(110), to: ago(100), atM: 1000 }),
    ...walk({ from: ago(100), to: ago(90), fromM: 1000, toM: 2000 }),
    ...stay({ from: ago(90), to: ago(70), atM: 2000 }),
    ...walk({ from: ago(15), to: ago(5), fromM: 4000, toM: 5000 }),
  ]);
  await phone.reportVisit({ customerId: customer.id, arriveAt: ago(110), leaveAt: ago(100) });
  return { phone, customer, path: `/day/${phone.employee.id}` };
}

test('a 2 km path with one fix 5 km away shows 2.0 km, and says what was left out', async ({
  page,
  company,
  openApp,
}) => {
  const phone = await company.hire('Asha Rao');
  const pings = walk({ from: minutesAgo(30), to: minutesAgo(5), toM: 2000 });
  Object.assign(pings[25], north(6000));
  await phone.startDay(pings[0].t);
  await phone.sendPings(pings);
  await openApp(`/day/${phone.employee.id}`);

  await expect(exactly(page, '2.0 km')).toBeVisible();
  await expect(page.getByText('Left out of the distance: 1 GPS jump (of 51 recorded).')).toBeVisible();
  // The outlier is not drawn: the line reaches no further north than the last position.
  const line = await page.locator('.map-route').boundingBox();
  const lastSeen = await button(page, /^Last seen/)
    .first()
    .boundingBox();
  expect(line.y).toBeGreaterThan(lastSeen.y);
});

test('the timeline and the map show each other, and a visit leads to its customer', async ({
  page,
  company,
  openApp,
}) => {
  const { customer, path } = await busyDay(company);
  await openApp(path);
  const timeline = page.getByTestId('timeline');
  await expect(timeline).toHaveText(
    /Started.*Corner Shop.*10 min · 0 m.*Verified.*Idle.*No signal.*55 min.*Last seen/,
  );
  await expect(page.locator('.map-gap')).toHaveCount(1);

  await timeline.getByRole('button', { name: /Idle/ }).click();
  await expect(page.locator('.map-focus')).toBeInViewport();
  await expect(scale(page)).toHaveText('100 m');

  await button(page, 'Show everything').click();
  await expect(page.locator('.map-focus')).toHaveCount(0);
  // A marker also answers while the map is partly scrolled out of sight.
  await expect(async () => {
    // The wheel is ignored until the page has finished gliding to the map.
    await page.mouse.wheel(0, 60);
    await expect(page.getByTestId('map')).not.toBeInViewport({ ratio: 0.9, timeout: 1000 });
  }).toPass();
  await button(page, 'Stop 1: Corner Shop').click();
  await expect(timeline.getByRole('button', { pressed: true })).toContainText('Corner Shop');

  await button(page, 'Open Corner Shop').click();
  await expect(page).toHaveURL(new RegExp(`/customer/${customer.id}`));
});

test("an open day grows by itself, without moving the page or the user's view of the map", async ({
  page,
  company,
  openApp,
}) => {
  const { phone, path } = await busyDay(company);
  await page.clock.install();
  await openApp(path);
  await expect(exactly(page, '5.0 km')).toBeVisible();

  const start = button(page, /^Started \d/).first();
  const unmoved = await start.boundingBox();
  const map = await page.getByTestId('map').boundingBox();
  await page.mouse.move(map.x + 40, map.y + 100);
  await page.mouse.down();
  await page.mouse.move(map.x + 120, map.y + 100, { steps: 4 });
  await page.waitForTimeout(200);
  await page.mouse.up();
  await button(page, 'Correct times').scrollIntoViewIfNeeded();
  const before = await start.boundingBox();
  expect(before.x).toBeGreaterThan(unmoved.x + 40);
  expect(before.y).toBeLessThan(unmoved.y);

  await phone.sendPings(walk({ from: minutesAgo(4), to: minutesAgo(0), fromM: 5000, toM: 7000 }));
  await page.clock.fastForward(15_000);
  await expect(exactly(page, '7.0 km')).toBeAttached();
  expect(await start.boundingBox()).toEqual(before);
});

test("the full-screen map steps through the day, and a customer's name stays text", async ({
  page,
  company,
  openApp,
}) => {
  const name = '<b>Bold</b> & Sons';
  await openApp((await busyDay(company, name)).path);
  await button(page, 'Full-screen map').click();
  await expect(page.getByText('Step through the day')).toBeVisible();

  await button(page, `Stop 1: ${name}`).hover();
  await expect(page.getByRole('tooltip')).toHaveText(`Stop 1: ${name}`);
  await button(page, 'Next place').click();
  await button(page, 'Next place').click();
  await expect(page.getByText(/10 min · 0 m/).filter({ visible: true })).toHaveCount(1);
  await expect(scale(page)).not.toHaveText(/km/);
});

test('a route across the date line is drawn at street scale', async ({ page, company, openApp }) => {
  const phone = await company.hire('Asha Rao');
  await phone.startDay(minutesAgo(5));
  await phone.sendPings(
    [179.999, -179.999].map((lng, index) => ({
      t: minutesAgo(3 - index),
      lat: -16.8,
      lng,
      accuracyM: 10,
      speedMps: 3.5,
    })),
  );
  await openApp(`/day/${phone.employee.id}`);
  await expect(exactly(page, '0.2 km')).toBeVisible();
  await expect(scale(page)).toHaveText('100 m');
  await expect(page.locator('.map-start')).toBeInViewport();
  await expect(page.locator('.map-current')).toBeInViewport();
});

test('a forgotten end is found by its date and corrected, with its reason kept', async ({
  page,
  company,
  openApp,
}) => {
  const phone = await company.hire('Asha Rao');
  const date = addDays(company.today, -3);
  const at = (time: string) => instantAt(date, time, company.timeZone);
  await phone.startDay(at('09:00'));
  await phone.sendPings(walk({ from: at('17:00'), to: at('17:40'), toM: 4000 }));
  await openApp(`/day/${phone.employee.id}`);
  await expect(page.getByText('Day not started')).toBeVisible();
  await expect(button(page, 'Next day')).toBeDisabled();

  await page.getByLabel('Date', { exact: true }).fill(date);
  await expect(page.getByText(/Its hours stop at 17:40/)).toBeVisible();
  await button(page, 'Correct times').click();
  await page.getByLabel('End time').fill('17:20');
  await page.getByLabel('Reason').fill('Drove home after the last call');
  await expect(page.getByText('Makes the day 8 h 20 min, not 8 h 40 min')).toBeVisible();
  await button(page, 'Save correction').click();

  for (const text of [
    '8:20',
    '2.0 km',
    'Corrected',
    'End set to 17:20; none was recorded',
    'Drove home after the last call',
  ]) {
    await expect(exactly(page, text)).toBeVisible();
  }
});

test('the map fits the route again when the window is turned, unless the user has moved it', async ({
  page,
  company,
  openApp,
}) => {
  const { path } = await busyDay(company);
  await openApp(`${path}/map`);
  const start = button(page, /^Started/);
  await expect(start).toBeInViewport();
  const upright = await scale(page).innerText();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(scale(page)).not.toHaveText(upright);
  await expect(start).toBeInViewport();

  const fitted = await scale(page).innerText();
  await button(page, 'Zoom in').click();
  await expect(scale(page)).not.toHaveText(fitted);
  const zoomed = await scale(page).innerText();
  const { y } = await start.boundingBox();
  await page.setViewportSize({ width: 844, height: 1200 });
  await expect.poll(async () => (await start.boundingBox()).y).toBeGreaterThan(y);
  await expect(scale(page)).toHaveText(zoomed);
});

test("an open day is still found after the company's zone has moved to an earlier date", async ({
  page,
  newCompany,
  openApp,
}) => {
  const company = await newCompany({ timeZone: 'Pacific/Kiritimati' });
  const phone = await company.hire('Asha Rao');
  await phone.startDay(minutesAgo(30));
  await phone.sendPings(walk({ from: minutesAgo(29), to: minutesAgo(4), toM: 2000 }));
  await company.changeCompany({ timeZone: 'Pacific/Pago_Pago' });
  await openApp('/', { ...company, company: await company.call('GET', '/company') });
  await page.getByText('Asha Rao').click();
  await expect(exactly(page, '2.0 km')).toBeVisible();
  await expect(exactly(page, 'Kiritimati time')).toBeVisible();
});
