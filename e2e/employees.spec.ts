import { pairPhone } from '../apps/server/src/simulator/phone';
import { exactButton, expect, minutesAgo, test } from './support';

test('an employee is added, paired and deactivated', async ({ page, serverUrl, openApp }) => {
  await openApp('/more/employees');
  await exactButton(page, 'Add employee').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Asha Rao');
  await page.getByLabel('Phone', { exact: true }).fill('07400 123456');
  await page.getByLabel('Employee code').fill('AR1');
  await page.keyboard.press('Enter');

  await exactButton(page, 'Get pairing code').click();
  await expect(page.getByText(serverUrl, { exact: true })).toBeVisible();
  await expect(page.getByText(/^Works once, until /)).toBeVisible();
  const phone = await pairPhone(serverUrl, await page.getByTestId('pairing-code').innerText());
  expect(phone.employee.phone).toBe('+447400123456');
  await expect(page.getByText('Phone paired')).toBeVisible();
  await phone.startDay(minutesAgo(5));

  await exactButton(page, 'Deactivate employee').click();
  await exactButton(page, 'Deactivate').click();
  await expect(page.getByText('Employee deactivated')).toBeVisible();
  await expect(phone.call('GET', '/companion/customers')).rejects.toMatchObject({ status: 401 });
  await expect(exactButton(page, 'Delete employee')).toHaveCount(0);
  await exactButton(page, 'Back').click();
  await expect(exactButton(page, 'Deactivated, 1')).toBeVisible();
});

test('search finds people by name, code and number, and one with no history is deleted', async ({
  page,
  company,
  openApp,
}) => {
  await company.addEmployee({ name: 'Zoë Müller', code: 'ZM7' });
  await company.addEmployee({ name: 'Ben Cole', phone: '+447400123456' });
  await openApp('/more/employees');
  const shown = page.getByText(/^(Zoë Müller|Ben Cole)$/).filter({ visible: true });
  for (const [typed, name] of [
    ['muller zoe', 'Zoë Müller'],
    ['07400 123', 'Ben Cole'],
    ['zm7', 'Zoë Müller'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(shown).toHaveText([name]);
  }

  await shown.click();
  await exactButton(page, 'Delete employee').click();
  await exactButton(page, 'Delete').click();
  await expect(page.getByText('Nobody matches')).toBeVisible();
  expect((await company.call('GET', '/employees')).items).toMatchObject([{ name: 'Ben Cole' }]);
});
