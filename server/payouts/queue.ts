import { newId } from '../database/ids';
import type { Change } from '../database/transact';
import { enqueue } from '../jobs/enqueue';
import type { JobKind } from '../jobs/kind';
import type { ShipmentRow } from '../shipments/tables';

export const SEND_PAYOUT: JobKind = { name: 'payouts.send', title: 'Sending a payout' };

/** Commits with the approval of a shipment that is owed something. */
export async function queuePayout(change: Change, shipment: ShipmentRow): Promise<void> {
  await change.db
    .insertInto('payouts')
    .values({
      id: newId('pay'),
      shipmentId: shipment.id,
      method: shipment.payoutMethod,
      amountCents: shipment.payoutCents,
      state: 'queued',
      createdAt: change.now,
    })
    .execute();
  await enqueue(change, SEND_PAYOUT, shipment.id);
}
