import { staffMembers } from '../accounts/staff';
import type { Database } from '../database/tables';
import type { ShipmentRow } from '../shipments/tables';

const DECIDING_EVENTS = ['revised', 'approved', 'lostAndCovered', 'payoutRetried'] as const;

/**
 * Who may release a shipment's payout: staff who had no hand in its amount or its payee. If everybody had one,
 * anybody but the last to act; and in a business of one, that one. Never the seller.
 */
export async function releasersOf(db: Database, shipment: ShipmentRow): Promise<string[]> {
  const others = (await staffMembers(db)).map(({ id }) => id).filter((id) => id !== shipment.sellerId);
  const decided = await db
    .selectFrom('shipmentEvents')
    .select('actorId')
    .where('shipmentId', '=', shipment.id)
    .where('event', 'in', DECIDING_EVENTS)
    .where('actorId', '!=', shipment.sellerId)
    .orderBy('position')
    .execute();
  const marked = await db
    .selectFrom('auditTrail')
    .select('actorId')
    .where('subjectId', '=', shipment.id)
    .where('action', 'like', '%/lines%')
    .execute();
  const involved = [...marked, ...decided].map(({ actorId }) => actorId);
  const choices = [others.filter((id) => !involved.includes(id)), others.filter((id) => id !== involved.at(-1))];
  return choices.find((ids) => ids.length > 0) ?? others;
}

export const SECOND_PERSON_NEEDED = 'You had a hand in this payout, so another member of staff must release it.';
