import { addDays, localTime } from '@field-team-tracker/core/time';
import { LIMITS } from '@field-team-tracker/core/contract';
import { expect, minutesAgo, test } from './support';

test('lists someone who has not started 31 minutes into the day, and not before the grace period ends', async ({
  page,
  company,
  openApp,
}) => {
  const startedAgo = (minutes: number) => ({
    dayStart: localTime(minutesAgo(minutes), company.company.timeZone),
  });
  const { employee } = await company.hire('Asha Rao');
  await company.changeCompany(startedAgo(27));
  await openApp('/attention');
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();

  await company.changeCompany(startedAgo(31));
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('heading', { name: 'Not started' })).toBeVisible();
  await expect(page.getByTestId('notStarted')).toContainText(/Asha Rao.*Added today/);
  await expect(page.getByText('Nobody is offline.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Asha Rao' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Attention, 1' })).toBeVisible();

  await page.getByRole('button', { name: /^Asha Rao/ }).click();
  await expect(page).toHaveURL(`/app/day/${employee.id}?date=${company.today}`);
});

test('a due follow-up names its assignee and opens the customer', async ({ page, company, openApp }) => {
  const phone = await company.hire('Asha Rao');
  await phone.startDay(minutesAgo(1));
  const due = (name: string, days: number, fields = {}) =>
    company.addCustomer({ name, followUpDate: addDays(company.today, days), ...fields });
  const late = await due('Corner Shop', -2, { assigneeId: phone.employee.id });
  await due('Harbour Café', 0);
  await due('Not Yet Ltd', 1);
  await openApp('/attention');

  await expect(page.getByTestId('followUps')).toHaveText([
    /Corner Shop.*2 days overdue.*Asha Rao/,
    /Harbour Café.*Due today.*Unassigned/,
  ]);
  await page.getByRole('button', { name: /^Corner Shop/ }).click();
  await expect(page).toHaveURL(`/app/customer/${late.id}`);
});

test('says how many more follow-ups are due than it lists', async ({ page, company, openApp }) => {
  const total = LIMITS.pageSize + 3;
  await company.addEmployee();
  for (let added = 0; added < total; added++)
    await company.addCustomer({ name: `Shop ${added}`, followUpDate: company.today });
  await openApp('/attention');

  await page.getByRole('button', { name: `Follow-ups, ${total}` }).click();
  await expect(page.getByTestId('notStarted')).toHaveCount(0);
  await page.getByText('Shop 1', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText(/^3 more due/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
