import type { Change } from '../database/transact';
import type { ShipmentRow } from '../shipments/tables';
import { addNote } from './notes';

/** A seller who rejects a missing item says that it was in the box. Somebody should look again. */
export async function openDispute({ db, now }: Change, shipmentId: string): Promise<void> {
  await db
    .insertInto('disputes')
    .values({ shipmentId, since: now })
    .onConflict((existing) => existing.doNothing())
    .execute();
}

export async function settleDispute(change: Change, shipment: ShipmentRow, finding: string): Promise<void> {
  const closed = await change.db.deleteFrom('disputes').where('shipmentId', '=', shipment.id).returningAll().execute();
  if (closed.length > 0) await addNote(change, shipment, `Missing item on ${shipment.code}: ${finding}`);
}
