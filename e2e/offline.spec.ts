import { expect, test } from './support';

const BANNER = /^Offline — last updated \d\d:\d\d$/;
const isApi = (url) => !url.pathname.startsWith('/app');
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const cached = (page, path) =>
  expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(path);

async function retag(page, tag) {
  await page.getByRole('button', { name: 'Edit customer' }).click();
  await page.getByRole('button', { name: /^Tag:/ }).click();
  await page.getByRole('radio', { name: tag, exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).not.toHaveURL(/edit$/);
}

function recordPatches(context) {
  const bodies = [];
  context.on(
    'requestfinished',
    (request) => request.method() === 'PATCH' && bodies.push(request.postDataJSON()),
  );
  return bodies;
}

test('a tag changed in airplane mode shows under the offline banner, and syncs on reconnecting', async ({
  page,
  context,
  company,
  openApp,
}) => {
  const { id } = await company.addCustomer({ name: 'Corner Shop', address: '1 High St' });
  const patches = recordPatches(context);
  await openApp('/customers');
  await page.getByRole('button', { name: /^Corner Shop/ }).waitFor();

  await context.setOffline(true);
  await page.getByRole('button', { name: /^Corner Shop/ }).click();
  await retag(page, 'Lost');
  await expect(shown(page, BANNER)).toBeVisible();
  await expect(shown(page, '1 edit waiting')).toBeVisible();
  await expect(shown(page, /^Lost$/)).toBeVisible();
  await company.call('PATCH', `/customers/${id}`, { address: '2 Low Rd' });

  await context.setOffline(false);
  await expect(shown(page, /Offline —|edit waiting/)).toHaveCount(0);
  expect(await company.call('GET', `/customers/${id}`)).toMatchObject({ tag: 'lost', address: '2 Low Rd' });
  expect(patches).toEqual([{ tag: 'lost' }]);
});

test('with the server down, screens and waiting edits outlive a reload', async ({
  page,
  context,
  company,
  openApp,
}) => {
  const { id } = await company.addCustomer({ name: 'Corner Shop' });
  await company.addEmployee({ name: 'Asha Rao' });
  const patches = recordPatches(context);
  await openApp('/');
  await cached(page, '/live');
  await page.goto(`/app/customer/${id}`);
  await cached(page, `/customers/${id}`);

  await context.route(isApi, (route) => route.abort());
  await retag(page, 'Active');
  await retag(page, 'Lost');
  await page.reload();
  await expect(shown(page, BANNER)).toBeVisible();
  await expect(shown(page, /^Lost$/)).toBeVisible();

  await page.goto('/app/');
  await expect(shown(page, 'Asha Rao')).toBeVisible();
  await expect(shown(page, BANNER)).toBeVisible();
  await page.getByRole('button', { name: '2 edits waiting' }).click();
  await expect(shown(page, 'Corner Shop')).toHaveCount(2);

  await context.unroute(isApi);
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect(patches).toEqual([{ tag: 'active' }, { tag: 'lost' }]);
  expect(await company.call('GET', `/customers/${id}`)).toMatchObject({ tag: 'lost' });
});

test('two tabs share one queue, and each edit is sent once', async ({ page, context, company, openApp }) => {
  const [first, second] = [
    await company.addCustomer({ name: 'Alpha' }),
    await company.addCustomer({ name: 'Beta' }),
  ];
  const patches = recordPatches(context);
  await openApp(`/customer/${first.id}`);
  const otherTab = await context.newPage();
  await otherTab.goto(`/app/customer/${second.id}`);
  await Promise.all([cached(page, `/customers/${first.id}`), cached(page, `/customers/${second.id}`)]);

  await context.route(isApi, (route) => route.abort());
  await retag(page, 'Active');
  await retag(otherTab, 'Lost');
  await expect(shown(page, '2 edits waiting')).toBeVisible();

  // The first edit stays on its way until both tabs are back online, so that both could send it.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route(`**/customers/${first.id}`, (route) => released.then(() => route.continue()));
  await context.unroute(isApi);
  for (const tab of [page, otherTab]) await expect(shown(tab, BANNER)).toHaveCount(0);
  release();
  for (const tab of [page, otherTab]) await expect(shown(tab, /Offline —|waiting/)).toHaveCount(0);
  expect(patches).toEqual([{ tag: 'active' }, { tag: 'lost' }]);
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expect(shown(otherTab, /^Lost$/)).toBeVisible();
});
