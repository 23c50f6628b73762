import { randomUUID } from 'node:crypto';
import { signOut } from './support/account-screens';
import { button, field, heading, shownExactly, tab } from './support/locators';
import { enlargeText, expectAccessible, screenshot } from './support/looks';
import { expectPdfSaying, KART, RANGER, review, sellerWithBox } from './support/shipments';
import { expect, test } from './support/test';

test('cancelling asks first, voids the label and clears the dot', async ({ page, api, openAs }) => {
  const { seller, box } = await sellerWithBox(api);
  await openAs(seller, '/shipments');
  await expect(tab(page, 'Shipments, needs you')).toBeVisible();
  await page.getByRole('button', { name: box.code }).click();
  await button(page, 'Cancel shipment').click();
  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'You cancelled this shipment')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: box.code })).toContainText('Cancelled');
  await expect(tab(page, 'Shipments')).toHaveAccessibleName('Shipments');
  await page.goto(`/shipments/${box.id}/label`);
  await expect(heading(page, 'You cancelled this shipment')).toBeVisible();
});

test('offline, the list is marked stale and an opened label still opens, until sign-out', async ({
  page,
  context,
  api,
  openAs,
}) => {
  const { seller, box } = await sellerWithBox(api);
  const keptFiles = () =>
    page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
      const store = (await done(indexedDB.open('toyback.papers'))).transaction('files').objectStore('files');
      return done(store.count());
    });
  await openAs(seller, '/shipments');
  await page.getByRole('button', { name: box.code }).click();
  await button(page, 'Open label').click();
  await expectPdfSaying(page, 'NOT POSTAGE');
  await expect.poll(keptFiles).toBe(3);
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await context.setOffline(true);
  await expect(shownExactly(page, /You're offline. This may be out of date/)).toBeVisible();
  await screenshot(page, 'offline');
  await page.getByRole('button', { name: box.code }).click();
  await button(page, 'Open label').click();
  await page.getByRole('radio', { name: '4×6 label' }).click();
  await expectPdfSaying(page, box.code);
  await context.setOffline(false);

  // The app starts again with the server out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expectPdfSaying(page, box.code);
  await page.goto('/shipments');
  await expect(shownExactly(page, /Couldn't refresh/)).toBeVisible();
  await expect(page.getByRole('button', { name: box.code })).toBeVisible();

  await signOut(page);
  await expect.poll(keptFiles).toBe(0);
});

test('a message survives a lost answer, and the reply leads from the tab to the thread', async ({
  page,
  api,
  openAs,
}) => {
  const { seller, box } = await sellerWithBox(api);
  const staff = await api.staff();
  await staff.post(`/api/staff/shipments/${box.id}/carrier-scan`, {});
  await openAs(seller, `/shipments/${box.id}`);
  await button(page, 'Message us').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText('A message is required.');

  const question = 'I forgot the packing slip. Is that <b>OK</b>?';
  await field(page, 'Your message').fill(question);
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText("couldn't reach the server");
  await button(page, 'Send').click();
  await expect(field(page, 'Your message')).toHaveValue('');
  await expect(page.getByRole('list', { name: 'Messages' }).getByRole('listitem')).toHaveCount(1);

  const reply = { text: "That's fine. We find your box by its label." };
  await staff.post(`/api/staff/shipments/${box.id}/messages`, reply, { 'idempotency-key': randomUUID() });
  await page.goto('/shipments');
  await expect(tab(page, 'Shipments, needs you')).toBeVisible();
  await page.getByRole('button', { name: '1 new message' }).click();
  await button(page, 'Read').click();
  await expect(shownExactly(page, question)).toBeVisible();
  await expect(shownExactly(page, reply.text)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'messages', ['phone', 'dark']);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(tab(page, 'Shipments')).toHaveAccessibleName('Shipments');
});

test('the list starts empty, and later pages down to the oldest shipment', async ({ page, api, openAs }) => {
  const seller = await api.seller();
  await openAs(seller, '/shipments');
  await expect(heading(page, 'No shipments yet — scan something to start.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'empty');

  const [ranger, kart] = await api.items(RANGER, KART);
  const staff = await api.staff();
  const oldest = await api.shipment(seller, [{ item: ranger }]);
  for (let count = 0; count < 50; count++) {
    await seller.post(`/api/shipments/${(await api.shipment(seller, [{ item: ranger }])).id}/cancel`, {});
  }
  await review(staff, await api.shipment(seller, [{ item: kart, qty: 4 }]));
  await review(staff, await api.shipment(seller, [{ item: ranger, qty: 3 }]), { 0: { revisedCents: 1500 } });
  await staff.post(`/api/staff/shipments/${(await api.shipment(seller, [{ item: kart }])).id}/carrier-scan`, {});
  await page.reload();
  await expect(shownExactly(page, 'On its way to us')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'list', ['phone', 'dark', 'small', 'desk']);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: oldest.code })).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a long shipment shows its first lines, and the rest on request', async ({ page, api, openAs }) => {
  const seller = await api.seller();
  const items = await api.items(
    ...Array.from({ length: 9 }, (_, index) => ({ name: `Ranger ${index + 1}`, sealed: '5.00' })),
  );
  const box = await api.shipment(
    seller,
    items.map((item) => ({ item })),
  );
  await openAs(seller, `/shipments/${box.id}`);
  await expect(shownExactly(page, /^Ranger \d$/)).toHaveCount(6);
  await button(page, 'Show 3 more').click();
  await expect(shownExactly(page, /^Ranger \d$/)).toHaveCount(9);
});

test("another seller's shipment is not found", async ({ page, api, openAs }) => {
  const { box } = await sellerWithBox(api);
  await openAs(await api.seller(), `/shipments/${box.id}/label`);
  await expect(heading(page, 'Not found')).toBeVisible();
});

test('a revised offer can be answered at 200% text', async ({ page, api, openAs }) => {
  const { seller, box } = await sellerWithBox(api);
  await review(await api.staff(), box, { 0: { revisedCents: 500 } });
  await enlargeText(page);
  await openAs(seller, '/shipments');
  await expect(shownExactly(page, 'Revised offer')).toBeVisible();
  await screenshot(page, 'large-list');
  await page.getByRole('button', { name: box.code }).click();
  await button(page, 'Reject').scrollIntoViewIfNeeded();
  await screenshot(page, 'large-revised');
  await button(page, 'Reject').click();
  await screenshot(page, 'large-reject');
  await button(page, 'Confirm return').click();
  await expect(heading(page, 'We paid you $33.51')).toBeVisible();
});
