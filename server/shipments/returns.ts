import { conflict } from '@toyback/core/api/refusal';
import { goesBack, isKept } from '@toyback/core/money/totals';
import type { Change } from '../database/transact';
import { hasReturnLabel, requestLabel } from '../labels/requests';
import { notifySeller } from '../notices/notify';
import { openDispute } from '../review/disputes';
import { addToTimeline, updateShipment } from './move';
import type { LineRow, ShipmentRow } from './tables';

async function markReturned({ db }: Change, shipmentId: string): Promise<void> {
  await db
    .updateTable('shipmentLines')
    .set({ lineState: 'returned' })
    .where((eb) => eb.and({ shipmentId, lineState: 'rejected' }))
    .where('issueReason', '!=', 'missing')
    .execute();
}

/** The first line to go back asks for the shipment's one return label. Later ones share it. A missing item goes to staff. */
export async function startReturn(change: Change, shipmentId: string, answered: LineRow): Promise<void> {
  if (isKept(answered)) return;
  if (!goesBack(answered)) return openDispute(change, shipmentId);
  if (await hasReturnLabel(change.db, shipmentId)) await markReturned(change, shipmentId);
  else await requestLabel(change, shipmentId, 'return');
}

/** Commits with the storing of the return label. */
export async function returnLabelIssued(change: Change, shipment: ShipmentRow): Promise<void> {
  await markReturned(change, shipment.id);
  await addToTimeline(change, shipment, 'returnLabelIssued');
}

export async function sendReturn(change: Change, shipment: ShipmentRow): Promise<void> {
  if (shipment.returnSentAt) return;
  if (shipment.status === 'Revised') {
    throw conflict('answers_pending', 'The seller has not answered every revised offer, so more may go back.');
  }
  if (!shipment.returnDueSince) throw conflict('nothing_to_return', 'Nothing on this shipment goes back.');
  if (!(await hasReturnLabel(change.db, shipment.id))) {
    throw conflict('no_return_label', 'The return label is not ready yet.');
  }
  const sent = await updateShipment(change, shipment, { returnDueSince: null, returnSentAt: change.now });
  await addToTimeline(change, sent, 'returnSent');
  await notifySeller(change, sent, 'returnSent');
}
