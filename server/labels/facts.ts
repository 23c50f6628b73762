import type { LabelFacts } from '@toyback/core/labels/label';
import type { Cents } from '@toyback/core/money/cents';
import type { Database } from '../database/tables';

/** Reads the labels of many shipments at once, and returns what each shows of them. */
export async function labelFactsOf(
  db: Database,
  shipmentIds: string[],
): Promise<(shipmentId: string, returnCostCents: Cents) => LabelFacts> {
  const labels = await db.selectFrom('labels').selectAll().where('shipmentId', 'in', shipmentIds).execute();
  return (shipmentId, costCents) => {
    const inbound = labels.find((label) => label.shipmentId === shipmentId && label.direction === 'inbound');
    const back = labels.find((label) => label.shipmentId === shipmentId && label.direction === 'return');
    return {
      labelUrl: inbound?.state === 'ready' ? `/api/shipments/${shipmentId}/label.pdf` : null,
      trackingNumber: inbound?.trackingNumber ?? null,
      labelFailure: inbound?.failure ?? null,
      returnLabel: back?.trackingNumber ? { trackingNumber: back.trackingNumber, costCents } : undefined,
    };
  };
}
