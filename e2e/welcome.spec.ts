import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from './support';

// On disk, so that the reset-link command can open the same database.
const DATA_DIR = join(tmpdir(), `field-team-tracker-${randomUUID()}`);
test.use({ serverSettings: { DATA_DIR } });
test.describe.configure({ mode: 'serial' });
test.afterAll(() => rmSync(DATA_DIR, { recursive: true, force: true }));

test('a newcomer creates a company, and Team opens empty with the add prompt', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create company' }).click();
  await page.getByLabel('Company name').fill('Acme Field Sales');
  await page.getByLabel('Your name').fill('Olu Ade');
  await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('long enough');
  await page.getByRole('button', { name: 'Time zone: London, United Kingdom' }).click();
  await page.getByPlaceholder('Search').fill('sao paulo');
  await page.getByRole('radio', { name: /Sao Paulo, Brazil/ }).click();
  await page.getByRole('button', { name: 'Create company' }).click();

  await expect(page.getByText('Add your first employee').first()).toBeVisible();
  await page.reload();
  await expect(page.getByText('Add your first employee').first()).toBeVisible();
});

test('signing in works from the keyboard, and a wrong password says so', async ({ page, company }) => {
  await page.goto('/app/reports');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(company.email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type('not the one');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await page.getByLabel('Password', { exact: true }).fill(company.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
});

test('a reset link sets a new password', async ({ page, company, serverUrl }) => {
  const link = execFileSync(
    process.execPath,
    ['--import=tsx', 'apps/server/src/cli/main.ts', 'reset-link', company.email],
    { env: { DATA_DIR, PUBLIC_URL: serverUrl }, encoding: 'utf8' },
  );
  await page.goto(link.trim());
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByLabel('Email').fill(company.email);
  await page.getByLabel('Password', { exact: true }).fill('a new password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
});

test('a spent reset link leads to asking again', async ({ page }) => {
  await page.goto('/app/reset-password?token=spent');
  await page.getByLabel('New password').fill('long enough');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('button', { name: 'Ask for a new link' }).click();
  await expect(page.getByText(/Ask the person who runs it/)).toBeVisible();
  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
