import sharp from 'sharp';
import { newBarcode } from './support/barcodes';
import { DESK } from './support/browser';
import { addStaff, choosePhotos, openReceived, photoFile, saveSheet, scan } from './support/desk';
import { button, field, firstShown, heading } from './support/locators';
import { screenshot } from './support/looks';
import { expect, test } from './support/test';

test.use({ viewport: DESK });

test('a second reviewer sees who has the box, and takes it over', async ({ page, api, server, openAs, secondPage }) => {
  const { codes, path, stored } = await openReceived({ api, openAs, page }, { qty: 3 });
  await scan(page, codes[0]);
  await expect.poll(async () => (await stored()).holder?.name).toBe('Demo Staff');
  const second = await secondPage(await addStaff(api, server, 'Sam Okafor'), path);
  await expect(firstShown(second, 'Demo Staff has this box')).toBeVisible();
  await scan(second, codes[0]);
  await expect(firstShown(second, 'The item was not ticked.')).toBeVisible();
  await screenshot(second, 'box-taken', ['desk']);
  await button(second, 'Take it over').click();
  await expect(button(second, 'The rest are OK')).toBeVisible();

  await page.keyboard.press('F2');
  await expect(firstShown(page, 'Sam Okafor has this box')).toBeVisible();
  await expect(heading(page, '1 of 3 items marked')).toBeVisible();
  expect((await stored()).lines).toMatchObject([{ ticks: 1, lineState: 'pending' }]);
});

test('no scan presses a key or a button, and a shared barcode asks which item it is', async ({ page, api, openAs }) => {
  const barcodes = newBarcode();
  const { stored } = await openReceived(
    { api, openAs, page },
    { name: 'Owl', barcodes, sealed: '10.00' },
    { name: 'Owl [Chase]', barcodes, sealed: '60.00' },
  );
  await button(page, 'The rest are OK').focus();
  await scan(page, 'O U I + https://example.com/?F2');
  await expect(firstShown(page, 'No shipment has that code')).toBeVisible();
  await scan(page, barcodes);
  await expect(firstShown(page, 'Which one is this?')).toBeVisible();
  await screenshot(page, 'box-which', ['desk', 'phone']);
  expect((await stored()).status).toBe('Received');

  await page.keyboard.press('2');
  await expect(firstShown(page, 'Owl has the same barcode')).toBeVisible();
  await page.keyboard.press('F9');
  await expect(firstShown(page, '1 line is not marked yet')).toBeVisible();
  await expect.poll(async () => (await stored()).lines.map(({ lineState }) => lineState)).toEqual(['pending', 'ok']);
  await page.keyboard.press('F2');
  await page.keyboard.press('F9');
  await expect(firstShown(page, 'Approved: $62.01')).toBeVisible();
});

test('scans made without a signal, or whose answer is lost, are saved once', async ({ page, api, openAs }) => {
  const { codes, stored } = await openReceived({ api, openAs, page }, { qty: 5 });
  await page.route('**/ticks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await scan(page, codes[0]);
  await expect(firstShown(page, 'Not saved yet')).toBeVisible();
  await page.context().setOffline(true);
  for (let unit = 0; unit < 2; unit++) await scan(page, codes[0]);
  await expect(heading(page, '3 of 5 items marked')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await stored()).lines[0].ticks).toBe(3);
  await page.reload();
  await expect(heading(page, '3 of 5 items marked')).toBeVisible();
  await page.keyboard.press('u');
  await expect.poll(async () => (await stored()).lines[0].ticks).toBe(0);
});

test('the Issue form names what is missing, and loses neither words nor photos', async ({ page, api, openAs }) => {
  const { staff, stored } = await openReceived({ api, openAs, page }, {});
  await page.keyboard.press('i');
  await button(page, 'Save the issue').click();
  for (const message of [
    'A note for the seller is required.',
    'Add at least one photo.',
    'Enter an amount in dollars',
  ]) {
    await expect(firstShown(page, message)).toBeVisible();
  }
  await field(page, 'Note for the seller').fill('<b>Water</b> stain');
  await button(page, 'Nothing $0.00').click();
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();

  await choosePhotos(page, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') }]);
  await expect(firstShown(page, "can't read that file as a photo")).toBeVisible();
  const sideways = sharp((await photoFile()).buffer)
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 });
  await page.route('**/api/staff/photos', (route) => route.abort(), { times: 1 });
  await choosePhotos(page, [{ name: 'b.jpg', mimeType: 'image/jpeg', buffer: await sideways.jpeg().toBuffer() }]);
  await button(page, 'Try again').click();
  await expect(firstShown(page, 'Photos (1 of 6)')).toBeVisible();
  await saveSheet(page);

  await expect(firstShown(page, '<b>Water</b> stain')).toBeVisible();
  const headers = { authorization: `Bearer ${staff.token}` };
  const photo = await page.request.get((await stored()).lines[0].issuePhotoUrls[0], { headers });
  expect(await sharp(await photo.body()).metadata()).toMatchObject({ width: 1920, height: 2560 });
});
