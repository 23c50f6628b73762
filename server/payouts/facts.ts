import type { Payout } from '@toyback/core/payouts/payout';
import { fromJson } from '../database/columns';
import type { Database } from '../database/tables';

export async function payoutsOf(db: Database, shipmentIds: string[]): Promise<Map<string, Payout>> {
  const rows = await db
    .selectFrom('payouts')
    .leftJoin('payoutAttempts as attempt', 'attempt.id', 'payouts.attemptId')
    .selectAll('payouts')
    .select(['attempt.destination', 'attempt.redirectTo'])
    .where('payouts.shipmentId', 'in', shipmentIds)
    .execute();
  return new Map(
    rows.map(({ destination, redirectTo, ...payout }) => [
      payout.shipmentId,
      { ...payout, destination: destination === null ? null : fromJson(destination), redirecting: redirectTo !== null },
    ]),
  );
}
