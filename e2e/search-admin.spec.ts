import { button } from './support/locators';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test.use({ ownServer: {} });

const found = async (api, q) =>
  (await api.guest.get(`/api/catalog/search?q=${encodeURIComponent(q)}`)).items.map((item) => item.name);

test('staff turn a search that found nothing into a nickname, and dismiss a barcode', async ({ page, api, openAs }) => {
  await api.items({ name: 'Quillon the Brave', sealed: '25.00' });
  for (const q of ['hedgeknight', 'hedgeknight', 'clockwork narwhal lighthouse'])
    expect(await found(api, q)).toEqual([]);
  await api.guest.get('/api/catalog/barcodes/96385074');

  await openAs(await api.staff(), '/staff/not-found');
  await expect(button(page, /hedgeknight/)).toContainText('2 times');
  await expectAccessible(page);
  await screenshot(page, 'misses', ['phone', 'desk']);

  await button(page, /hedgeknight/).click();
  await screenshot(page, 'miss', ['dark']);
  await button(page, 'Make it a nickname').click();
  await page.getByLabel('The catalog says').fill('Quillon');
  await expect(page.getByText('Quillon the Brave')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'nickname', ['phone', 'small', 'desk']);
  await button(page, 'Save').click();
  await expect(button(page, /^hedgeknight/)).toBeHidden();
  expect(await found(api, 'hedgeknight')).toEqual(['Quillon the Brave']);

  await page.getByRole('radio', { name: 'Barcodes' }).click();
  await button(page, /96385074/).click();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Nothing is missing')).toBeVisible();
  await screenshot(page, 'no-misses');
});

test('staff add, change and remove a nickname, and a refusal keeps what they typed', async ({ page, api, openAs }) => {
  await api.items({ name: 'Tin Zeppelin', sealed: '25.00' });
  await openAs(await api.staff(), '/staff/nicknames');
  await expect(button(page, /BotW/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'nicknames', ['phone', 'desk']);

  await button(page, 'Add a nickname').click();
  await page.getByLabel('Sellers type').fill('ps2');
  await page.getByLabel('The catalog says').fill('Playstation 2');
  await button(page, 'Save').click();
  await expect(page.getByText('That nickname already has this meaning.')).toBeVisible();
  await expect(page.getByLabel('Sellers type')).toHaveValue('ps2');
  await page.getByLabel('Sellers type').fill('skywhale');
  await button(page, 'Save').click();

  await page.getByRole('searchbox').fill('skywh');
  await button(page, /^skywhale/).click();
  await page.getByLabel('The catalog says').fill('Tin Zeppelin');
  await button(page, 'Save').click();
  await expect(button(page, /^skywhale/)).toContainText('finds Tin Zeppelin');
  expect(await found(api, 'skywhale')).toEqual(['Tin Zeppelin']);

  await button(page, /^skywhale/).click();
  await button(page, 'Remove nickname').click();
  await button(page, /^Remove$/).click();
  await expect(page.getByText('No such nickname')).toBeVisible();
  expect(await found(api, 'skywhale')).toEqual([]);
});
