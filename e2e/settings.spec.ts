import { expect, minutesAgo, test } from './support';

test('a longer offline time is saved, and takes a silent person off Attention', async ({
  page,
  company,
  openApp,
}) => {
  await (await company.hire('Asha Rao')).startDay(minutesAgo(20));
  await openApp('/attention');
  await expect(page.getByText('Asha Rao', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Company settings' }).click();
  await page.getByLabel('Offline after').fill('241');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 240.');
  await page.getByLabel('Offline after').fill('30');
  await page.getByLabel('Company name').fill('Acme & Sons');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Owner · Acme & Sons')).toBeVisible();

  await page.getByRole('tab', { name: 'Attention' }).click();
  await expect(page.getByText('All clear')).toBeVisible();
});

test('a night shift and a holiday are still there after a reload', async ({ page, company, openApp }) => {
  await openApp('/more/working-days');
  await page.getByRole('button', { name: 'Sat', exact: true }).click();
  await page.getByLabel('Day starts').fill('22:00');
  await page.getByLabel('Day ends').fill('06:00');
  await page.getByLabel('New holiday').fill('2040-12-25');
  await page.getByRole('button', { name: 'Add holiday' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();

  await page.goto('/app/more/working-days');
  await expect(page.getByText(/^Night shift/)).toBeVisible();
  await expect(page.getByText('Tue 25 Dec 2040')).toBeVisible();
  expect(await company.call('GET', '/company')).toMatchObject({
    workingDays: [0, 1, 2, 3, 4, 5],
    dayStart: '22:00',
    dayEnd: '06:00',
    holidays: ['2040-12-25'],
  });
});

test('the theme follows the device until one is chosen, and then follows the member', async ({
  page,
  company,
  openApp,
}) => {
  const root = page.locator('html');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp('/more/theme');
  await expect(root).toHaveCSS('color-scheme', 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(root).toHaveCSS('color-scheme', 'light');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(root).toHaveCSS('color-scheme', 'dark');
  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute('content', '#004D43');
  await expect.poll(() => company.call('GET', '/account')).toMatchObject({ theme: 'dark' });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(root).toHaveCSS('color-scheme', 'light');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(company.email);
  await page.getByLabel('Password', { exact: true }).fill(company.password);
  await page.keyboard.press('Enter');
  await expect(root).toHaveCSS('color-scheme', 'dark');
});

test('Privacy names the server and the phone’s map, and leads to erasing', async ({
  page,
  openApp,
  serverUrl,
}) => {
  await openApp('/more');
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText(new URL(serverUrl).host)).toBeVisible();
  await expect(page.getByText(/area in view from Apple or Google/)).toBeVisible();
  await page.getByRole('button', { name: 'Open Profile' }).click();
  await expect(page.getByRole('button', { name: /Delete account/ })).toBeVisible();
});
