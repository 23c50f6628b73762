import { expect, test } from 'vitest';
import { transact } from '../database/transact';
import { findShipment } from '../shipments/find';
import { approve } from '../shipments/settle';
import { PASSWORD } from '../testing/create-server';
import { startTestServer } from '../testing/server';
import { reread, submitBox } from '../testing/shipments';

test('smoke', async () => {
  const server = await startTestServer();
  const seller = await server.addSeller({ paypalEmail: 'a@b.invalid' });
  const s = await submitBox(server, seller);
  await server.ctx.db.updateTable('shipments').set({ status: 'UnderReview' }).execute();
  await transact(server.ctx, async (c) => approve(c, await findShipment(c.db, s.id), 'approved'));
  await server.work();
  expect((await reread(seller, s)).status).toBe('PayoutFailed');
  await seller.patch('/api/me', { paypalEmail: 'a@b.com', password: PASSWORD });
  await seller.post(`/api/shipments/${s.id}/payout/retry`);
  await server.work();
  expect(await reread(seller, s)).toMatchObject({ status: 'Paid', payout: { state: 'sent' } });
});
