import { DESK } from './support/browser';
import { addPhotos, openReceived } from './support/desk';
import { button, field, firstShown, heading } from './support/locators';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test.use({ viewport: DESK });

/** The server's clock can't be moved from here, so its refusal is played. */
const lapse = (context, { token }) =>
  context.route('**/api/**', (route) => {
    const request = route.request();
    const isRefused = request.headers().authorization === `Bearer ${token}` && !request.url().includes('/api/sessions');
    return isRefused
      ? route.fulfill({ status: 401, json: { code: 'session_lapsed', message: 'No.' } })
      : route.fallback();
  });

const sheetOn = (page) => page.getByRole('dialog', { name: 'Sign in again' });

test('a staff session that lapses loses nothing, in this tab or another', async ({ page, context, api, openAs }) => {
  const { staff, stored } = await openReceived({ api, openAs, page }, {});
  const other = await context.newPage();
  await other.goto('/account/address');
  await field(other, 'City').fill('Half typed');
  await page.bringToFront();
  await page.keyboard.press('i');
  await field(page, 'Note for the seller').fill('Water stain');
  await button(page, 'Nothing $0.00').click();
  await addPhotos(page);

  await lapse(context, staff);
  await page.keyboard.press('F9');
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');
  await expect(sheetOn(page).getByText("don't match")).toBeVisible();
  await screenshot(page, 'sign-in-again', ['desk', 'dark', 'small']);
  await expectAccessible(page);
  await field(page, 'Password').fill(staff.password);
  await button(page, 'Sign in').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(firstShown(page, 'Water stain')).toBeVisible();
  expect((await stored()).lines[0].issuePhotoUrls).toHaveLength(1);
  await expect(sheetOn(other)).toBeHidden();
  await expect(field(other, 'City')).toHaveValue('Half typed');
});

test('keys do nothing behind the sheet, and somebody else can sign out', async ({ page, context, api, openAs }) => {
  const { staff, stored } = await openReceived({ api, openAs, page }, {});
  await expect(heading(page, /^0 of 1/)).toBeVisible();
  await lapse(context, staff);
  await page.keyboard.press('o');
  await button(page, 'Sign out').focus();
  await page.keyboard.press('F9');
  await page.keyboard.press('i');
  await expectAccessible(page);
  await expect(field(page, 'Note for the seller')).toHaveCount(0);
  expect((await stored()).status).toBe('Received');

  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect(sheetOn(page)).toBeHidden();
  await expect(staff.get('/api/me')).rejects.toMatchObject({ code: 'signed_out' });
});
