import type { Payout } from '@toyback/core/payouts/payout';
import type { Database } from '../database/tables';

export async function payoutsOf(db: Database, shipmentIds: string[]): Promise<Map<string, Payout>> {
  const payouts = await db.selectFrom('payouts').selectAll().where('shipmentId', 'in', shipmentIds).execute();
  return new Map(payouts.map((payout) => [payout.shipmentId, payout]));
}
