import type { PayoutMethod } from '@toyback/core/accounts/user';
import type { Instant } from '@toyback/core/api/fields';
import { cents } from '@toyback/core/money/cents';
import { UNSENT } from '@toyback/core/payouts/attempt';
import type { Destination } from '@toyback/core/payouts/destination';
import { holdReasonsOf } from '@toyback/core/payouts/holds';
import type { UserRow } from '../accounts/tables';
import { fromJson, type Json, toJson } from '../database/columns';
import { newId } from '../database/ids';
import type { Change } from '../database/transact';
import { enqueue } from '../jobs/enqueue';
import { findShipment, sellerOf, shipmentIdsOf } from '../shipments/find';
import type { ShipmentRow } from '../shipments/tables';
import { attemptsOf, closeAttempt, summarise } from './attempts';
import { SEND_PAYOUT } from './jobs';

export function destinationOf({ paypalEmail, name, address }: UserRow, method: PayoutMethod): Json<Destination> | null {
  if (method === 'paypal') return toJson({ email: paypalEmail ?? '' });
  return address && toJson({ name, address: fromJson(address) });
}

interface Opening {
  method: PayoutMethod;
  /** Given only where the account is gone. Otherwise it is the profile's, as it is now. */
  destination?: Json<Destination> | null;
  sendAt?: Instant;
}

/** Freezes the next attempt. The database refuses it while another is live. */
export async function openAttempt(change: Change, shipment: ShipmentRow, opening: Opening): Promise<void> {
  const { method } = opening;
  const seller = await sellerOf(change.db, shipment);
  const destination = opening.destination ?? destinationOf(seller, method);
  const earlier = await attemptsOf(change.db, shipment.id);
  const released = earlier.filter(({ releasedBy }) => releasedBy);
  const circumstances = {
    amountCents: shipment.payoutCents,
    estimateCents: cents(shipment.subtotalCents - shipment.shippingFeeCents),
    lostInTransit: shipment.lostInTransit === 1,
    destinationChanged:
      (seller.destinationChangedAt ?? '') >= shipment.createdAt || method !== (earlier[0]?.method ?? method),
    payeeNamedByStaff: seller.deletedAt !== null,
    released: {
      amount: released.length > 0,
      destination: released.some((attempt) => attempt.destination === destination),
    },
  };
  const holdReasons = change.sandbox ? [] : holdReasonsOf(circumstances, fromJson(shipment.terms));
  const number = earlier.length + 1;
  await change.db
    .insertInto('payoutAttempts')
    .values({
      id: `${shipment.id}-${number}`,
      shipmentId: shipment.id,
      number,
      method,
      destination,
      amountCents: shipment.payoutCents,
      state: holdReasons.length > 0 ? 'held' : 'ready',
      holdReasons: toJson(holdReasons),
      createdAt: change.now,
    })
    .execute();
  await summarise(change, shipment.id);
  if (method === 'paypal') await enqueue(change, SEND_PAYOUT, shipment.id, opening.sendAt);
}

/** Commits with the approval of a shipment that is owed something. */
export async function queuePayout(change: Change, shipment: ShipmentRow): Promise<void> {
  const { id: shipmentId, payoutMethod: method, payoutCents: amountCents } = shipment;
  await change.db
    .insertInto('payouts')
    .values({ id: newId('pay'), shipmentId, method, amountCents, state: 'queued', createdAt: change.now })
    .execute();
  await openAttempt(change, shipment, { method });
}

/**
 * Commits with a change to the profile. Money that has not left never goes to details that the seller has
 * taken back, and a release covers only the details that staff saw.
 */
export async function readdressPayouts(change: Change, seller: UserRow): Promise<void> {
  const unsent = await change.db
    .selectFrom('payoutAttempts')
    .selectAll()
    .where('shipmentId', 'in', shipmentIdsOf(change.db, seller.id))
    .where('state', 'in', UNSENT)
    .execute();
  for (const attempt of unsent) {
    if (attempt.destination === destinationOf(seller, attempt.method)) continue;
    await closeAttempt(change, attempt, { note: 'The seller changed their details before it left.' });
    await openAttempt(change, await findShipment(change.db, attempt.shipmentId), { method: attempt.method });
  }
}
