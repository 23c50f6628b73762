import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test.use({ ownServer: {} });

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
