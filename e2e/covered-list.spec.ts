import { button, expect, test } from './support';

test('a list under the screen that was opened loads no further pages', async ({ page, company, openApp }) => {
  await Promise.all(
    Array.from({ length: 120 }, (_, index) => company.addCustomer({ name: `Shop ${100 + index}` })),
  );
  const laterPages: string[] = [];
  page.on('request', (request) => request.url().includes('cursor=') && laterPages.push(request.url()));

  await openApp('/customers/import');
  await page.waitForLoadState('networkidle');
  await button(page, 'Back').click();
  await expect(page.getByText('Shop 100')).toBeVisible();
  await expect(page.getByText('Shop 190')).toHaveCount(0);
  expect(laterPages).toEqual([]);
});
