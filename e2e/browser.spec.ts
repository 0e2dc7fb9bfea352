import { expect, minutesAgo, stay, test } from './support';

const CREDIT = '© <b>Test</b> contributors';
test.use({ serverSettings: { MAP_TILES_CREDIT: CREDIT } });

test('the tab is named after the screen in view, also after going back', async ({ page, openApp }) => {
  await openApp('/more');
  await page.getByRole('button', { name: 'Employees' }).click();
  await expect(page).toHaveTitle('Employees · Field Team Tracker');
  await page.goBack();
  await expect(page).toHaveTitle('More · Field Team Tracker');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page).toHaveTitle('Reports · Field Team Tracker');
});

test('the page follows a dark system before the script runs', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/app/');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light dark');
});

test('a wide window shows every status chip whole', async ({ page, company, openApp }) => {
  await company.addEmployee();
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp('/');
  await expect(page.getByRole('button', { name: 'Ended, 0' })).toBeInViewport({ ratio: 1 });
});

test('map tiles carry their credit, as plain text', async ({ page, company, serverUrl, openApp }) => {
  // The server's port isn't known when it is set up, so its icon is put in as the tiles here.
  await page.route('**/server-info', async (route) => {
    const info = await (await route.fetch()).json();
    await route.fulfill({ json: { ...info, mapTilesUrl: `${serverUrl}/app/favicon.ico?{z}/{x}/{y}` } });
  });
  const phone = await company.hire('Asha Rao');
  await phone.startDay(minutesAgo(10));
  await phone.sendPings(stay({ from: minutesAgo(9), to: minutesAgo(1) }));
  await openApp(`/day/${phone.employee.id}/map`);
  await expect(page.getByText(CREDIT)).toBeInViewport({ ratio: 1 });
});
