import { expect, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { reviewBox, submitBox } from '../testing/shipments';

test('an issue on part of a line splits it', async () => {
  const server = await startTestServer();
  const [seller, staff] = [await server.addSeller(), await server.addStaff()];
  const shipment = await submitBox(server, seller, [[5, 2400]]);
  const reviewed = await reviewBox(staff, shipment, { 0: { qty: 2, revisedCents: 500 } });
  expect(reviewed).toMatchObject({ status: 'Revised', subtotalCents: 12000, payoutCents: 8200 });
  expect(reviewed.lines).toMatchObject([
    { id: shipment.lines[0].id, qty: 2, lineState: 'revised' },
    { qty: 3, lineState: 'ok' },
  ]);
  expect((await seller.send('GET', reviewed.lines[0].issuePhotoUrls[0])).status).toBe(200);
});
