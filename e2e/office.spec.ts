import { readFileSync } from 'node:fs';
import { button } from './support/account-screens';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test.use({ ownServer: {} });

test('staff read the reports, choose other days, and export one', async ({ page, api, openAs }) => {
  await openAs(await api.staff(), '/staff/reports');
  await expect(page.getByText('On 3 boxes, before fees')).toBeVisible();
  await expect(page.getByRole('img', { name: /, by day$/ })).toHaveCount(5);
  await expect(page.getByRole('table', { name: 'Stock bought' }).getByRole('row').nth(1)).toContainText('TB-');
  await expectAccessible(page);
  await screenshot(page, 'reports', ['phone', 'dark', 'desk']);

  const saved = page.waitForEvent('download');
  await button(page, 'Export Spend as CSV').click();
  expect(
    readFileSync(await (await saved).path(), 'utf8')
      .trim()
      .split('\n'),
  ).toHaveLength(31);

  await page.getByRole('checkbox', { name: 'Other days' }).click();
  await page.getByLabel('First day').fill('2020-02-30');
  await page.getByLabel('Last day').fill('2020-12-31');
  await button(page, 'Show').click();
  await expect(page.getByText('Enter a date like 2027-01-31.')).toBeVisible();
  await page.getByLabel('First day').fill('2020-01-01');
  await button(page, 'Show').click();
  await expect(page.getByText('On 0 boxes, before fees')).toBeVisible();
  await expect(page.getByRole('img', { name: /, by month$/ })).toHaveCount(5);
});

test('staff change the settings, with each fault beside its field', async ({ page, api, openAs }) => {
  await openAs(await api.staff(), '/staff/settings');
  await page.getByLabel('Business name').fill('Attic Toys');
  await page.getByLabel('Shipping fee').fill('5.999');
  await button(page, 'Save settings').click();
  await expect(page.getByText('Enter an amount in dollars, like 12.50.')).toBeVisible();
  await page.getByLabel('Shipping fee').fill('$6');
  await page.getByLabel('Days to ship').fill('10');
  await button(page, 'Save settings').click();
  await expect(page.getByText('The reminder must come before the ship-by day.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'settings', ['phone', 'desk']);

  await page.getByLabel('Remind on day').fill('7');
  await button(page, 'The 50 states and DC').click();
  await page.getByRole('checkbox', { name: 'Hawaii' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save settings').click();
  await expect(page.getByText('Settings saved').first()).toBeVisible();
  const saved = await api.guest.get('/api/business');
  expect(saved).toMatchObject({
    name: 'Attic Toys',
    terms: { shippingFeeCents: 600, shipByDays: 10, returnFeeCents: 799 },
  });
  expect(saved.servedStates).not.toContain('HI');
});

test('staff add a colleague and remove them, but never the last member', async ({ page, api, openAs }) => {
  const colleague = await api.seller();
  await openAs(await api.staff(), '/staff/members');
  await page.getByLabel("Their account's email").fill('nobody@example.com');
  await button(page, 'Make staff').click();
  await expect(page.getByText('No account has the email nobody@example.com')).toBeVisible();
  await expect(button(page, 'Remove')).toHaveCount(0);

  await page.getByLabel("Their account's email").fill(colleague.email);
  await button(page, 'Make staff').click();
  await expect(button(page, 'Remove')).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'staff-members');
  const { staff } = await colleague.get('/api/staff/members');
  await button(page, 'Remove')
    .nth(staff.findIndex(({ email }) => email === colleague.email))
    .click();
  await button(page, 'Remove').last().click();
  await expect.poll(async () => (await colleague.get('/api/me')).role).toBe('seller');
});

test('a seller reads their notices and follows one; staff read its email', async ({
  page,
  api,
  openAs,
  secondPage,
}) => {
  const seller = await api.demoSeller();
  await openAs(seller, '/notices');
  await expect(page.getByText('New', { exact: true }).first()).toBeVisible();
  await expect.poll(async () => (await seller.get('/api/notices')).unread).toBe(0);
  await expectAccessible(page);
  await screenshot(page, 'notices', ['phone', 'dark']);
  await page
    .getByRole('button', { name: /You have a revised offer/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/shipments\/shp_/);

  const desk = await secondPage(await api.staff(), '/staff/mail');
  await desk
    .getByRole('button', { name: /You have a revised offer/ })
    .first()
    .click();
  await expect(desk.getByText(/With no answer, the new offer is accepted/)).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'mail', ['desk']);
});
