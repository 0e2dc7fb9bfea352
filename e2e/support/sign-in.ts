import type { Session } from '@field-team-tracker/core/contract';
import type { Page } from '@playwright/test';

/** Leaves a session where the app keeps one, as signing in does. Signing out removes it for good. */
export async function signIn(page: Page, { token, member, company }: Session) {
  await page.goto('/health');
  await page.evaluate(
    (entries) => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    { 'session-token': token, 'session.v1': JSON.stringify({ member, company }) },
  );
}
