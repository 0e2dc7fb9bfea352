import { expect, minutesAgo, test } from './support';

/** A test cannot reach the system's tray or prompt, so the page gets a tray of its own. */
const withNotifications = (page, permission, answer = permission) =>
  page.addInitScript(
    ([permission, answer]) => {
      window.tray = [];
      window.prompts = 0;
      window.Notification = class {
        static permission = permission;
        static async requestPermission() {
          window.prompts++;
          return (this.permission = answer);
        }
        constructor(title, { body }) {
          window.tray.push(Object.assign(this, { title, body }));
          queueMicrotask(() => this.onshow());
        }
        close() {}
      };
    },
    [permission, answer],
  );

const titles = (page) => page.evaluate(() => window.tray.map(({ title }) => title));

async function nextRound(page) {
  // The jump would time out a font that is still loading.
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const collected = page.waitForResponse('**/alerts/collect?*');
  await page.clock.fastForward(30_000);
  await collected;
}

test.beforeEach(({ page }) => page.clock.install());

test('someone going silent reaches the running app once, and opens their day', async ({
  page,
  company,
  openApp,
}) => {
  const phone = await company.hire('Asha Rao');
  await withNotifications(page, 'granted');
  await openApp('/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();

  await phone.startDay(minutesAgo(20));
  await nextRound(page);
  await nextRound(page);
  await expect.poll(() => titles(page)).toEqual(['Asha Rao is offline']);
  expect((await company.call('GET', '/account')).pushTokens).toHaveLength(1);

  await page.evaluate(() => window.tray[0].onclick());
  await expect(page).toHaveURL(new RegExp(`/day/${phone.employee.id}`));
  await expect(page.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
});

test('without the permission, alerts wait in the app and open their screens', async ({
  page,
  company,
  openApp,
}) => {
  const phone = await company.hire('Asha Rao');
  const shop = await company.addCustomer({ name: 'Corner Shop', followUpDate: company.today });
  await phone.startDay(minutesAgo(1));
  await phone.writeNote({ customerId: shop.id, visitId: null, text: 'Wants a refund', flagged: true });
  await openApp('/more/profile');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await nextRound(page);

  const toast = page.getByTestId('alert-toast');
  await expect(toast).toContainText('1 more');
  await nextRound(page);
  await toast.getByText('1 follow-up is due').click();
  await expect(page.getByRole('heading', { name: 'Attention' })).toBeVisible();
  await toast.getByText('Asha Rao flagged a note on Corner Shop').click();
  await expect(page).toHaveURL(new RegExp(`/customer/${shop.id}\\?noteId=`));
  await expect(toast).toHaveCount(0);
  await expect(page.getByText('Wants a refund')).toBeVisible();
});

test('only the Alerts screen asks, and a refusal shows until it is undone', async ({ page, openApp }) => {
  await withNotifications(page, 'default', 'denied');
  await openApp('/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await nextRound(page);
  expect(await page.evaluate(() => window.prompts)).toBe(0);

  await page.getByRole('button', { name: 'Alerts' }).click();
  await expect(page.getByText('Alerts off in system settings')).toBeVisible();
  await expect(page.getByText(/only while the app is open/)).toBeVisible();
  await page.evaluate(() => {
    Notification.permission = 'granted';
    dispatchEvent(new Event('focus'));
  });
  await expect(page.getByText('Alerts off in system settings')).toHaveCount(0);
});

test('quiet hours hold an alert back until they end, and a switch stops its kind', async ({
  page,
  company,
  openApp,
}) => {
  await withNotifications(page, 'granted');
  await openApp('/more/alerts');
  await page.getByRole('switch', { name: 'Follow-ups are due' }).click();
  await page.getByRole('switch', { name: 'Keep quiet hours' }).click();
  await page.getByLabel('Quiet from').fill('13:00');
  await page.getByRole('button', { name: 'Save quiet hours' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await company.addCustomer({ name: 'Corner Shop', followUpDate: company.today });
  await (await company.hire('Asha Rao')).startDay(minutesAgo(20));
  await nextRound(page);
  expect(await titles(page)).toEqual([]);

  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Keep quiet hours' }).click();
  await saved;
  await nextRound(page);
  await expect.poll(() => titles(page)).toEqual(['Asha Rao is offline']);
});
