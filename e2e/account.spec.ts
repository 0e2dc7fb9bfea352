import { randomUUID } from 'node:crypto';
import { expect, test } from './support';

const press = (page, name) => page.getByRole('button', { name }).click();

async function signInAs(page, email, password) {
  await press(page, 'Sign in');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

test('deleting the company signs out, wipes the browser, and the credentials stop working', async ({
  page,
  company,
  openApp,
}) => {
  await company.hire('Asha Rao');
  await openApp('/');
  await expect(page.getByText('Asha Rao')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Profile');
  await press(page, 'Delete company');
  await page.getByLabel('Company name').fill('Another Company');
  await press(page, 'Delete everything');
  await expect(page.getByRole('alert')).toHaveText('Type the name as it is shown above.');
  await page.getByLabel('Company name').fill(company.companyName);
  await press(page, 'Delete everything');

  await expect(page.getByText('The company has been deleted')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await signInAs(page, company.email, company.password);
  await expect(page.getByRole('alert').filter({ hasText: /password/i })).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);
});

test('deleting needs a connection, and nothing is queued for later', async ({
  page,
  context,
  company,
  openApp,
}) => {
  await openApp('/more/delete-company');
  await page.getByLabel('Company name').fill(company.companyName);
  await context.setOffline(true);
  await expect(page.getByText(/^Connection needed/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  expect(await company.call('GET', '/company')).toMatchObject({ name: company.companyName });
});

test('an invited manager joins, takes over as owner, and the founder leaves', async ({
  page,
  company,
  openApp,
}) => {
  const mia = { email: `${randomUUID()}@example.com`, password: 'long enough' };
  await openApp('/more/members');
  await press(page, 'Invite a manager');
  const code = await page.getByTestId('invite-code').innerText();
  await press(page, 'Done');
  await press(page, 'Back');
  await press(page, 'Sign out');

  await press(page, 'Join with an invite code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByLabel('Your name').fill('Mia Chen');
  await page.getByLabel('Email').fill(mia.email);
  await page.getByLabel('Password', { exact: true }).fill(mia.password);
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Manager · Test Company')).toBeVisible();
  await press(page, 'Managers');
  await expect(page.getByText('Test Owner')).toBeVisible();
  await expect(page.getByRole('button', { name: /Invite|Remove|Make/ })).toHaveCount(0);
  await page.goto('/app/more/delete-company');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page.getByText('Delete company')).toHaveCount(0);
  await press(page, 'Back');
  await press(page, 'Sign out');

  await signInAs(page, company.email, company.password);
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Profile');
  await press(page, 'Delete account');
  await press(page, 'Hand over the company');
  await press(page, 'Make owner: Mia Chen');
  await press(page, 'Yes, make owner');
  await expect(page.getByText('Mia Chen is now an owner')).toBeVisible();
  await press(page, 'Back');
  await page.getByLabel('Your password').fill(company.password);
  await press(page, 'Delete my account');

  await signInAs(page, mia.email, mia.password);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Owner · Test Company')).toBeVisible();
  await press(page, 'Managers');
  await expect(page.getByText(`You · ${mia.email}`)).toBeVisible();
  await expect(page.getByText('Test Owner')).toHaveCount(0);
});
