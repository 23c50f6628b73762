import { newId } from '../database/ids';
import type { Change } from '../database/transact';
import type { ShipmentRow } from '../shipments/tables';

export type ShipmentNotice =
  | 'labelReady'
  | 'shipByReminder'
  | 'expired'
  | 'lost'
  | 'received'
  | 'revised'
  | 'revisionReminder'
  | 'acceptedByDeadline'
  | 'paid'
  | 'payoutFailed'
  | 'payoutUnclaimed'
  | 'returnSent'
  | 'message';

export type AccountNotice = 'payoutDetailsChanged' | 'passwordChanged' | 'passwordReset' | 'confirmEmail';

/** Tells the seller in the app, by email and by push. Call it once the shipment's row is up to date. */
export async function notifySeller(change: Change, shipment: ShipmentRow, kind: ShipmentNotice): Promise<void> {
  await change.db
    .insertInto('notices')
    .values({ id: newId('ntc'), userId: shipment.sellerId, kind, shipmentId: shipment.id, createdAt: change.now })
    .execute();
}

export async function notifyAccount(change: Change, userId: string, kind: AccountNotice): Promise<void> {
  await change.db
    .insertInto('notices')
    .values({ id: newId('ntc'), userId, kind, createdAt: change.now })
    .execute();
}
