import { UNSETTLED } from '@toyback/core/shipments/status';
import type { Change } from '../database/transact';
import { updateShipment } from './move';
import type { ShipmentRow } from './tables';

// Returns are free on a seller's first shipment. One shipment holds that right until it is finished.

export async function isFirstShipmentFree({ db }: Change, sellerId: string): Promise<boolean> {
  const holder = await db
    .selectFrom('shipments')
    .select('id')
    .where((eb) => eb.and({ sellerId, isFirstShipment: eb.lit(1) }))
    .executeTakeFirst();
  return holder === undefined;
}

/** A shipment that was cancelled or lost hands the right to the oldest that is still open. */
export async function passOnFirstShipment(change: Change, shipment: ShipmentRow): Promise<void> {
  if (!shipment.isFirstShipment) return;
  await updateShipment(change, shipment, { isFirstShipment: 0 });
  const heir = await change.db
    .selectFrom('shipments')
    .selectAll()
    .where('sellerId', '=', shipment.sellerId)
    .where('status', 'in', UNSETTLED)
    .orderBy('id')
    .executeTakeFirst();
  if (heir) await updateShipment(change, heir, { isFirstShipment: 1 });
}

export async function useUpFirstShipment({ db }: Change, shipment: ShipmentRow): Promise<void> {
  if (!shipment.isFirstShipment) return;
  await db.updateTable('users').set({ firstShipmentUsed: 1 }).where('id', '=', shipment.sellerId).execute();
}
