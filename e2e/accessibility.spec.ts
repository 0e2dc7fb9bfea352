import axe from 'axe-core';
import { HISTORY_DAYS, createDemoCompany } from '../apps/server/src/simulator/demo';
import { expect, signIn, test } from './support';
import { addManager } from './support/manager';
import { routes, signedInScreens, signedOutScreens } from './support/screens';
import { tour } from './support/tour';

test.use({
  serverSettings: { LATE_DATA_DAYS: String(HISTORY_DAYS + 1) },
  actionTimeout: 20_000,
});

/** The serious and critical faults of these screens, light and dark. */
async function faultsOf(page, screens) {
  // The page's policy refuses an added script tag, but not a script that the browser is given.
  await page.addInitScript(axe.source);
  const found = [];
  await tour(page, screens, async (screen) => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForFunction((now) => document.documentElement.style.colorScheme === now, colorScheme);
      const { violations } = await page.evaluate((options) => window.axe.run(options), {
        resultTypes: ['violations'],
        preload: false,
        ...(colorScheme === 'dark' && { runOnly: ['color-contrast'] }),
      });
      for (const { id, impact, nodes } of violations) {
        if (impact !== 'serious' && impact !== 'critical') continue;
        found.push(
          `${screen} (${colorScheme}): ${id} × ${nodes.length}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
      }
    }
  });
  return found;
}

test('the scan covers every screen', () => {
  const covered = Object.keys({ ...signedOutScreens, ...signedInScreens({}) });
  expect(covered.sort()).toEqual(Object.keys(routes).sort());
});

test('no screen before signing in has a serious fault', async ({ page }) => {
  expect(await faultsOf(page, signedOutScreens)).toEqual([]);
});

test('no screen of a busy company has a serious fault', async ({ page, serverUrl }) => {
  test.setTimeout(480_000);
  const { office } = await createDemoCompany(serverUrl, Date.now());
  await addManager(serverUrl, office, 'Test Manager');
  const [note] = (await office.call('GET', '/notes?flagged=true&status=open')).items;
  const visits = (await office.call('GET', `/visits?employeeId=${note.employeeId}`)).items;
  await signIn(page, office);

  const screens = signedInScreens({
    employeeId: note.employeeId,
    pastDate: visits.at(-1).workDayId.slice(-10),
    customerId: note.customerId,
    noteId: note.id,
  });
  expect(await faultsOf(page, screens)).toEqual([]);
});
