import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { fileForm } from '../../server/testing/client';
import type { Account } from './api';

/** A PDF's first page, once it is drawn. Its name holds the page's words. */
export async function expectPdfSaying(page: Page, words: string) {
  const firstPage = page.getByRole('img', { name: /^Page 1:/ });
  await expect(firstPage).toHaveAccessibleName(new RegExp(words.replace(/[$.]/g, '\\$&')));
  await expect.poll(() => firstPage.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  return firstPage;
}

async function uploadPhoto(staff: Account, shade: string): Promise<string> {
  const dentedBox = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900"><rect width="1200" height="900" fill="#d9d2c5"/>
    <path d="M350 150h400l100 130v470H350z" fill="${shade}"/><path d="M750 150l-30 110 130 20" fill="#fff" stroke="#222" stroke-width="6"/></svg>`;
  const photo = await sharp(Buffer.from(dentedBox)).jpeg().toBuffer();
  return (await staff.post('/api/staff/photos', fileForm(photo, 'fault.jpg'))).id;
}

/** Receives and reviews a box through the API. `issues` holds, by line index, what differs from a damaged line. */
export async function review(staff: Account, shipment, issues: Record<number, object> = {}) {
  const path = `/api/staff/shipments/${shipment.id}`;
  await staff.post(`${path}/receive`, {});
  for (const [index, line] of shipment.lines.entries()) {
    const mark = issues[index] && {
      result: 'issue',
      reason: 'damaged',
      note: 'The top corner of the box is crushed.',
      photoIds: [await uploadPhoto(staff, '#2b5fa8'), await uploadPhoto(staff, '#a8402b')],
      ...issues[index],
    };
    await staff.put(`${path}/lines/${line.id}`, mark ?? { result: 'ok' });
  }
  return staff.post(`${path}/complete`, {});
}

export const RANGER = { name: 'Harbor Ranger', sealed: '25.00' };
export const KART = { name: 'Turbo Kart Rally', category: 'videoGame', sealed: '41.50' };

export async function sellerWithBox(api) {
  const seller = await api.seller();
  const [ranger, kart] = await api.items(RANGER, KART);
  return { seller, ranger, box: await api.shipment(seller, [{ item: ranger, qty: 2 }, { item: kart }]) };
}
