import type { Page } from '@playwright/test';

/** Brings up another state of a screen: a sheet, a dialog, a step. A sheet or dialog is closed afterwards. */
export type State = (page: Page) => Promise<unknown>;
export interface Visit {
  href: unknown;
  states?: Record<string, State>;
}

export function pathOf(href: unknown) {
  const { pathname, params } = href as { pathname: string; params: Record<string, string> };
  const path = pathname.replace(/\[(\w+)\]/g, (_, name: string) => params[name] ?? '');
  const query = Object.entries(params).filter(([name]) => !pathname.includes(`[${name}]`));
  return `/app${path}?${new URLSearchParams(query)}`;
}

/** Waits until nothing is loading or fading in. */
async function settle(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForFunction(
    () =>
      !document.querySelector('[role=progressbar], [aria-busy=true]') &&
      document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
}

/** Opens each screen and each of its states, and calls `look` on it. */
export async function tour(
  page: Page,
  screens: Record<string, Visit>,
  look: (name: string) => Promise<void>,
) {
  for (const [screen, { href, states = {} }] of Object.entries(screens)) {
    await page.goto(pathOf(href));
    await settle(page);
    await look(screen);
    for (const [state, enter] of Object.entries(states)) {
      await enter(page);
      await settle(page);
      await look(`${screen}, ${state}`);
      if (await page.getByRole('dialog').count()) {
        await page.keyboard.press('Escape');
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }
    }
  }
}
