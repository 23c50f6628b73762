import { type Account, ADDRESS } from './support/api';
import { button, field, fill } from './support/locators';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

const carrierSays = (page, json) => page.route('**/api/addresses/check', (route) => route.fulfill({ json }));
const street = async (seller) => (await seller.get('/api/me')).address.line1;

let seller: Account;

test.beforeEach(async ({ page, api, openAs }) => {
  seller = await api.seller();
  await openAs(seller, '/account/address');
  await fill(page, { 'Street address': '9 Peacan St', 'Apartment or suite (optional)': 'rear' });
});

test("the carrier's spelling is offered, and fills the form", async ({ page }) => {
  await carrierSays(page, { deliverable: true, suggestion: { ...ADDRESS, line1: '9 Pecan St' }, message: null });
  await button(page, 'Save').click();
  await expect(page.getByText('Did you mean this?')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'did-you-mean');
  expect(await street(seller)).toBe(ADDRESS.line1);

  await button(page, 'Use this address').click();
  await expect(field(page, 'Apartment or suite (optional)')).toHaveValue('');
  await button(page, 'Save').click();
  await expect.poll(() => street(seller)).toBe('9 Pecan St');
});

test('an address that the carrier doubts can be saved as typed', async ({ page }) => {
  await carrierSays(page, { deliverable: false, suggestion: null, message: 'There is no such street.' });
  await button(page, 'Save').click();
  await expect(page.getByText('There is no such street.')).toBeVisible();
  await button(page, 'Save as typed').click();
  await expect.poll(() => street(seller)).toBe('9 Peacan St');
});

test('a check that fails does not hold up the save', async ({ page }) => {
  await page.route('**/api/addresses/check', (route) => route.abort());
  await button(page, 'Save').click();
  await expect.poll(() => street(seller)).toBe('9 Peacan St');
});
