import { exactButton, expect, test } from './support';

async function pick(page, lines, encoding = 'utf8') {
  const chooser = page.waitForEvent('filechooser');
  await exactButton(page, 'Choose a file').click();
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test('of ten customers, two with blank names are skipped with reasons', async ({ page, openApp }) => {
  const names = ['Shop A', 'Shop B', '', 'Shop C', 'Shop D', 'Shop E', ' ', 'Shop F', 'Shop G', 'Shop H'];
  await openApp('/customers');
  await exactButton(page, 'Import CSV').first().click();
  await pick(page, ['name,phone,tag', ...names.map((name, index) => `${name},020 7946 001${index},active`)]);
  await exactButton(page, 'Preview').click();
  await exactButton(page, 'Import 8 customers').dblclick();

  await expect(page.getByText('8 imported, 2 skipped')).toBeVisible();
  await expect(page.getByTestId('remark')).toHaveText([/^Row 4.*name/i, /^Row 8.*name/i]);
  await exactButton(page, 'Done').click();
  await expect(page.getByText('Shop A')).toHaveCount(1);
});

test('a file that is not UTF-8 is refused, saying how to save it', async ({ page, openApp }) => {
  await openApp('/employee/import');
  await pick(page, ['name,phone,code', 'Zoë Müller,07400 123456,E1'], 'latin1');
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
});

test('of 5,000 warnings only those in view are drawn, and the last can be reached', async ({
  page,
  openApp,
}) => {
  await openApp('/customers/import');
  await pick(page, ['name', ...Array(5000).fill('Corner Shop')]);
  await exactButton(page, 'Preview').click();
  await exactButton(page, 'Import 5,000 customers').click();
  await expect(page.getByText('5,000 imported, 0 skipped')).toBeVisible();

  await page.getByTestId('remark').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText('Row 5001')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('remark').count()).toBeLessThan(100);
});
