import sharp from 'sharp';
import { button, field, heading } from './support/account-screens';
import { waitForStatus } from './support/api';
import { DESK } from './support/browser';
import {
  addPhotos,
  addStaff,
  choosePhotos,
  fillIssue,
  labelBarcode,
  newBarcode,
  photoFile,
  saveSheet,
  scan,
  shown,
} from './support/desk';
import { enlargeText, expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

/** A seller's box of new items, each given as a row of the buy list with its `qty` and `condition`. */
async function shipBox(api, ...contents) {
  const items = await api.items(
    ...contents.map(({ qty, condition, ...row }) => ({ sealed: '25.00', barcodes: newBarcode(), ...row })),
  );
  const seller = await api.seller({ name: 'Robin Ortega' });
  const shipment = await api.shipment(
    seller,
    items.map((item, index) => ({ ...contents[index], item })),
  );
  return { seller, shipment, codes: items.map((item) => item.barcodes[0]), path: `/staff/shipments/${shipment.id}` };
}

async function openReceived({ api, openAs, page }, ...contents) {
  const [staff, box] = [await api.staff(), await shipBox(api, ...contents)];
  await staff.post(`/api${box.path}/receive`);
  await openAs(staff, box.path);
  await expect(button(page, 'Add an item')).toBeVisible();
  return { ...box, staff, stored: () => staff.get(`/api${box.path}`) };
}

test('Acceptance check 7: staff receive a box and revise a line, and the seller sees the photos', async ({
  page,
  api,
  openAs,
  secondPage,
}) => {
  const { seller, shipment } = await shipBox(
    api,
    { name: 'Harbor Lighthouse', complete: '17.00' },
    { name: 'Night Courier' },
  );
  await openAs(await api.staff(), '/staff');
  await page.getByRole('searchbox').fill(seller.email);
  await page.getByRole('button', { name: shipment.code }).click();
  await screenshot(page, 'box-expected', ['phone', 'desk']);
  await button(page, 'Mark as received').click();
  await button(page, 'Issue: Harbor Lighthouse, sealed').click();
  await fillIssue(page, { cannedNote: 'Crushed corner', dollars: '5', photos: 2 });
  await screenshot(page, 'issue', ['phone', 'dark', 'small', 'desk']);
  await expectAccessible(page);
  await button(page, 'Save the issue').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await screenshot(page, 'box', ['phone', 'dark', 'small']);
  await expectAccessible(page);
  await button(page, 'OK: Night Courier, sealed').click();
  await button(page, 'Complete review').click();
  await button(page, 'Send to the seller').click();
  await expect(shown(page, 'The revised offers have gone out')).toBeVisible();

  const phone = await secondPage(seller, `/shipments/${shipment.id}`);
  await expect(shown(phone, 'Revised offer')).toBeVisible();
  await expect(shown(phone, '$5.00')).toBeVisible();
  for (const number of [1, 2]) {
    const picture = button(phone, `Photo ${number} of 2: Harbor Lighthouse`).locator('img');
    await expect(picture).toHaveJSProperty('naturalWidth', 1600);
  }
  for (const name of ['Accept', 'Reject']) await expect(button(phone, name)).toBeVisible();
});

test('the Box screen and the Issue form fit a small phone at twice the text size', async ({ page, api, openAs }) => {
  await enlargeText(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await openReceived({ api, openAs, page }, { name: 'Intergalactic Lighthouse Keeper, Anniversary Edition', qty: 3 });
  await screenshot(page, 'box-large-text', ['small']);
  await page.getByRole('button', { name: /^Issue:/ }).click();
  await fillIssue(page, { reason: 'Missing' });
  await screenshot(page, 'issue-large-text', ['small']);
  await button(page, 'Save the issue').click();
  await expect(heading(page, '1 of 3 items marked')).toBeVisible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK });

  test('a clean 20-item box goes from label scan to Approved with the scanner and one key', async ({
    page,
    api,
    openAs,
  }) => {
    const contents = [5, 4, 3, 2, 1, 1, 1, 1, 1, 1].map((qty, index) => ({ qty, name: `Orbit Crew No. ${index + 1}` }));
    const { seller, shipment, codes } = await shipBox(api, ...contents);
    await openAs(await api.staff(), '/staff');
    await expect(heading(page, 'To review')).toBeVisible();
    await page.evaluate(() => {
      const heard = { otherKeys: [], clicks: 0, notes: 0 };
      const { start } = OscillatorNode.prototype;
      OscillatorNode.prototype.start = function (when) {
        heard.notes++;
        start.call(this, when);
      };
      addEventListener('keydown', ({ key }) => /^(\d|Enter)$/.test(key) || heard.otherKeys.push(key), true);
      addEventListener('pointerdown', () => heard.clicks++, true);
      Object.assign(window, { heard });
    });

    await scan(page, labelBarcode(shipment));
    await expect(heading(page, '0 of 20 items marked')).toBeVisible();
    for (const [index, { qty }] of contents.entries()) {
      for (let unit = 0; unit < qty; unit++) await scan(page, codes[index]);
      if (index === 2) await screenshot(page, 'box', ['desk', 'deskDark']);
    }
    await page.keyboard.press('F9');

    await expect(shown(page, 'Approved: $500.00')).toBeVisible();
    const { timeline } = await waitForStatus(seller, shipment.id, 'Paid');
    expect(timeline.map(({ status }) => status)).toContain('Approved');
    // A note for the label and for each item but the last, then two chimes of three.
    expect(await page.evaluate(() => window.heard)).toEqual({ otherKeys: ['F9'], clicks: 0, notes: 26 });
    await expectAccessible(page);
  });

  test("a mixed box goes through the seller's answers to its return leaving", async ({
    page,
    api,
    openAs,
    secondPage,
  }) => {
    const { seller, shipment, codes } = await shipBox(
      api,
      { name: 'Canyon Rover', qty: 5, sealed: '24.00', complete: '15.00', loose: '6.00' },
      { name: 'Tin Pilot', sealed: '30.00' },
      { name: 'Glacier Quest', category: 'videoGame', condition: 'complete', sealed: '90.00', complete: '40.00' },
    );
    const [extra] = await api.items({ name: 'Pocket Comet', sealed: '12.00', loose: '4.00', barcodes: newBarcode() });
    await openAs(await api.staff(), '/staff');
    await expect(heading(page, 'To review')).toBeVisible();
    await scan(page, shipment.code);
    await expect(heading(page, '0 of 7 items marked')).toBeVisible();

    for (let unit = 0; unit < 5; unit++) await scan(page, codes[0]);
    await page.keyboard.press('i');
    await fillIssue(page, { units: 2, cannedNote: 'Crushed corner' });
    await expect(field(page, 'Revised offer, each')).toHaveValue('15.00');
    await saveSheet(page);
    await button(page, 'Issue: Tin Pilot, sealed').click();
    await fillIssue(page, { reason: 'Missing' });
    await saveSheet(page);
    await scan(page, codes[2]);
    await page.keyboard.press('i');
    await fillIssue(page, { reason: 'Better than declared', cannedNote: 'Still sealed' });
    await saveSheet(page);
    await scan(page, extra.barcodes[0]);
    await expect(shown(page, 'Not on the list')).toBeVisible();
    await screenshot(page, 'box-mixed', ['desk']);
    await page.keyboard.press('+');
    await page.getByRole('button', { name: 'Pocket Comet' }).click();
    await page.getByRole('radio', { name: 'Sealed' }).click();
    await addPhotos(page);
    await screenshot(page, 'extra', ['desk']);
    await saveSheet(page);
    await page.keyboard.press('F9');
    await expect(page.getByRole('dialog')).toContainText('$204.00');
    await screenshot(page, 'last-look', ['desk', 'phone']);
    await saveSheet(page);
    const bin = /bin (\d+)/.exec(await shown(page, 'Keep the revised items in bin').innerText())[1];

    const phone = await secondPage(seller, `/shipments/${shipment.id}`);
    for (const [name, answer] of [
      ['Canyon Rover', 'Reject'],
      ['Tin Pilot', 'Reject'],
      ['Glacier Quest', 'Accept'],
      ['Pocket Comet', 'Accept'],
    ]) {
      await phone.getByLabel(`Your answer on ${name}`).getByRole('button', { name: answer }).click();
      await phone
        .getByRole('dialog')
        .getByRole('button', { name: /^(Confirm|Accept|Sell)/ })
        .click();
      await expect(phone.getByRole('dialog')).toHaveCount(0);
    }
    const { payoutCents, returnLabel } = await waitForStatus(seller, shipment.id, 'Paid');
    expect(payoutCents).toBe(3 * 2400 + 9000 + 1200);

    await button(page, 'Back').click();
    await page.getByRole('radio', { name: 'Returns to pack' }).click();
    await page.getByRole('button', { name: new RegExp(`${shipment.code}.*Bin ${bin}`) }).click();
    await expect(heading(page, `Pack the return from bin ${bin}`)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Pick list' }).getByRole('checkbox')).toHaveText([/2 × Canyon Rover/]);
    await screenshot(page, 'box-return', ['desk', 'phone']);
    await expectAccessible(page);
    await button(page, 'Print the return label').click();
    await expect(heading(page, 'Return label')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Mark as returned')).toBeVisible();
    await scan(page, labelBarcode(returnLabel));
    await expect(shown(page, `The return of ${shipment.code} has left`)).toBeVisible();
    expect((await seller.get(`/api/shipments/${shipment.id}`)).returnSentAt).not.toBeNull();

    await button(page, 'Close the dispute').click();
    await field(page, 'What you found').fill('Searched the packing twice');
    await saveSheet(page);
    await expect(shown(page, /Missing item on .*Searched the packing twice/)).toBeVisible();
    await expect(button(page, 'Close the dispute')).toHaveCount(0);
  });

  test('a second reviewer sees who has the box, and takes it over', async ({
    page,
    api,
    server,
    openAs,
    secondPage,
  }) => {
    const { codes, path, stored } = await openReceived({ api, openAs, page }, { qty: 3 });
    await scan(page, codes[0]);
    await expect.poll(async () => (await stored()).holder?.name).toBe('Demo Staff');
    const second = await secondPage(await addStaff(api, server, 'Sam Okafor'), path);
    await expect(shown(second, 'Demo Staff has this box')).toBeVisible();
    await scan(second, codes[0]);
    await expect(shown(second, 'The item was not ticked.')).toBeVisible();
    await screenshot(second, 'box-taken', ['desk']);
    await button(second, 'Take it over').click();
    await expect(button(second, 'The rest are OK')).toBeVisible();

    await page.keyboard.press('F2');
    await expect(shown(page, 'Sam Okafor has this box')).toBeVisible();
    await expect(heading(page, '1 of 3 items marked')).toBeVisible();
    expect((await stored()).lines).toMatchObject([{ ticks: 1, lineState: 'pending' }]);
  });

  test('no scan presses a key or a button, and a shared barcode asks which item it is', async ({
    page,
    api,
    openAs,
  }) => {
    const barcodes = newBarcode();
    const { stored } = await openReceived(
      { api, openAs, page },
      { name: 'Owl', barcodes, sealed: '10.00' },
      { name: 'Owl [Chase]', barcodes, sealed: '60.00' },
    );
    await button(page, 'The rest are OK').focus();
    await scan(page, 'O U I + https://example.com/?F2');
    await expect(shown(page, 'No shipment has that code')).toBeVisible();
    await scan(page, barcodes);
    await expect(shown(page, 'Which one is this?')).toBeVisible();
    await screenshot(page, 'box-which', ['desk', 'phone']);
    expect((await stored()).status).toBe('Received');

    await page.keyboard.press('2');
    await expect(shown(page, 'Owl has the same barcode')).toBeVisible();
    await page.keyboard.press('F9');
    await expect(shown(page, '1 line is not marked yet')).toBeVisible();
    await expect.poll(async () => (await stored()).lines.map(({ lineState }) => lineState)).toEqual(['pending', 'ok']);
    await page.keyboard.press('F2');
    await page.keyboard.press('F9');
    await expect(shown(page, 'Approved: $62.01')).toBeVisible();
  });

  test('scans made without a signal, or whose answer is lost, are saved once', async ({ page, api, openAs }) => {
    const { codes, stored } = await openReceived({ api, openAs, page }, { qty: 5 });
    await page.route('**/ticks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await scan(page, codes[0]);
    await expect(shown(page, 'Not saved yet')).toBeVisible();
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
      await expect(shown(page, message)).toBeVisible();
    }
    await field(page, 'Note for the seller').fill('<b>Water</b> stain');
    await button(page, 'Nothing $0.00').click();
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();

    await choosePhotos(page, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') }]);
    await expect(shown(page, "can't read that file as a photo")).toBeVisible();
    const sideways = sharp((await photoFile()).buffer)
      .resize(4000, 3000)
      .withMetadata({ orientation: 6 });
    await page.route('**/api/staff/photos', (route) => route.abort(), { times: 1 });
    await choosePhotos(page, [{ name: 'b.jpg', mimeType: 'image/jpeg', buffer: await sideways.jpeg().toBuffer() }]);
    await button(page, 'Try again').click();
    await expect(shown(page, 'Photos (1 of 6)')).toBeVisible();
    await saveSheet(page);

    await expect(shown(page, '<b>Water</b> stain')).toBeVisible();
    const headers = { authorization: `Bearer ${staff.token}` };
    const photo = await page.request.get((await stored()).lines[0].issuePhotoUrls[0], { headers });
    expect(await sharp(await photo.body()).metadata()).toMatchObject({ width: 1920, height: 2560 });
  });
});
