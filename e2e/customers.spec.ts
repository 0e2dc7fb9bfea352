import { addDays } from '@field-team-tracker/core/time';
import { button, expect, minutesAgo, north, stay, test } from './support';

test('a flagged note that is answered and marked reviewed leaves Reviews', async ({
  page,
  company,
  openApp,
}) => {
  const phone = await company.hire('Asha Rao');
  const { id: customerId } = await company.addCustomer({ name: 'Corner Shop' });
  await phone.writeNote({ customerId, text: 'Wants a discount', flagged: true });
  // More than a page of later notes, so that the flagged one has to be loaded and scrolled to.
  for (let later = 0; later < 25; later += 1) {
    await phone.writeNote({ customerId, text: `Called in ${later}`, flagged: false });
  }
  await openApp('/');
  await page.getByRole('tab', { name: 'Customers, 1' }).click();
  await button(page, 'Reviews 1 flagged note waiting').click();
  await button(page, /Wants a discount/).click();

  const note = page.getByTestId('note').filter({ hasText: 'Wants a discount' });
  await expect(note).toBeInViewport({ ratio: 0.9 });
  await note.getByLabel('Reply', { exact: true }).fill('Offer 5% on the next order');
  await button(note, 'Mark reviewed').click();
  await expect(page.getByText('Marked reviewed')).toBeVisible();
  await expect(note).toContainText('Reply from Test OwnerOffer 5% on the next order');

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Customers', exact: true })).toBeVisible();
  expect((await phone.call('GET', '/companion/notes')).items).toContainEqual(
    expect.objectContaining({ reply: 'Offer 5% on the next order', status: 'reviewed' }),
  );
});

test('another company’s customer is not found by search, and cannot be opened', async ({
  page,
  company,
  newCompany,
  openApp,
}) => {
  await company.addCustomer({ name: 'Corner Shop' });
  const theirs = await (await newCompany()).addCustomer({ name: 'Secret Buyer' });
  await openApp('/customers');
  await page.getByRole('searchbox').fill('Secret');
  await expect(page.getByText('No customers match')).toBeVisible();

  const refusal = page.waitForResponse((response) => response.url().endsWith(`/customers/${theirs.id}`));
  await page.goto(`/app/customer/${theirs.id}`);
  expect((await refusal).status()).toBe(403);
  await expect(page.getByText((await (await refusal).json()).message)).toBeVisible();
  await expect(page.getByText('Secret Buyer')).toHaveCount(0);
});

test('search and the three filters narrow the list', async ({ page, company, openApp }) => {
  const asha = await company.addEmployee({ name: 'Asha Rao' });
  await company.addCustomer({ name: 'Shop Café', address: '1 High St, Leeds', tag: 'active' });
  await company.addCustomer({ name: 'Shop Depot', phone: '+442079460018', assigneeId: asha.id });
  await company.addCustomer({ name: 'Shop Mill', followUpDate: addDays(company.today, -1) });
  await openApp('/customers');
  const shown = page.getByText(/^Shop /).filter({ visible: true });

  await page.getByRole('searchbox').fill('leeds');
  await expect(shown).toHaveText(['Shop Café']);
  await page.getByRole('searchbox').fill('7946 0018');
  await expect(shown).toHaveText(['Shop Depot']);
  await button(page, 'Clear search').click();

  await button(page, 'Follow-up due').click();
  await expect(shown).toHaveText(['Shop Mill']);
  await button(page, 'Follow-up due').click();
  await button(page, 'Assignee').click();
  await page.getByRole('radio', { name: /Asha Rao/ }).click();
  await expect(shown).toHaveText(['Shop Depot']);
  await button(page, 'Tag').click();
  await page.getByRole('radio', { name: 'Active', exact: true }).click();
  await button(page, 'Clear search and filters').click();
  await expect(shown).toHaveCount(3);
});

test('an address with no result gets its pin from the map', async ({ page, company, openApp }) => {
  await company.addCustomer({ name: 'Neighbour', ...north(0) });
  await openApp('/customers');
  await button(page, 'Add customer').click();
  await page.getByLabel('Name', { exact: true }).fill('Corner Shop');
  await page.getByLabel('Follow-up date').fill(company.today);
  await page.getByLabel('Address', { exact: true }).fill('Behind the old mill');
  await button(page, 'Find from address').click();
  await expect(page.getByRole('alert')).toContainText('Drop a pin');

  await button(page, 'Place on map').click();
  await page.getByLabel(/^Map\. Drag/).hover();
  await page.mouse.down();
  await page.mouse.move(195, 600, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Use this place').click();
  await button(page, 'Save').click();

  await expect(button(page, /Corner Shop/)).toContainText('Follow up today');
  const [saved] = (await company.call('GET', '/customers?q=corner')).items;
  expect(saved.lat).toBeGreaterThan(north(0).lat);
  expect(saved.lat).toBeLessThan(north(2000).lat);
});

test('with no streets to show, saving an unknown address asks for coordinates', async ({ page, openApp }) => {
  await openApp('/customer/new');
  await page.getByLabel('Name', { exact: true }).fill('Corner Shop');
  await page.getByLabel('Address', { exact: true }).fill('Behind the old mill');
  await button(page, 'Save').click();
  await button(page, 'Enter coordinates').click();
  await expect(page.getByLabel('Coordinates', { exact: true })).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('visits are listed newest first, and stay when the customer is deleted', async ({
  page,
  company,
  openApp,
}) => {
  const phone = await company.hire('Asha Rao');
  const { id: customerId } = await company.addCustomer({ name: 'Corner Shop', ...north(0) });
  const now = minutesAgo(0);
  const visit = async (minutesBack, atM) => {
    const [from, to] = [now - minutesBack * 60_000, now - (minutesBack - 10) * 60_000];
    await phone.sendPings(stay({ from, to, atM }));
    await phone.reportVisit({ customerId, arriveAt: from, leaveAt: to });
  };
  await phone.startDay(minutesAgo(90));
  await visit(60, 80);
  await visit(30, 400);
  await openApp('/customers');
  await button(page, /Corner Shop/).click();
  await expect(page.getByTestId('visit-history').getByRole('button')).toHaveText([
    /Unverified.*10 min · 400 m/,
    /Verified.*10 min · 80 m/,
  ]);

  await button(page, 'Delete customer').click();
  await expect(page.getByRole('dialog')).toContainText('deleted customer');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  expect((await company.call('GET', '/visits')).items).toHaveLength(2);
});
