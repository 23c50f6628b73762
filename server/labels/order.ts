import { cents, sumCents, ZERO } from '@toyback/core/money/cents';
import { goesBack } from '@toyback/core/money/totals';
import { MAX_PARCEL_OZ } from '@toyback/core/shipments/limits';
import { estimateParcel } from '@toyback/core/shipments/parcel';
import { findUser } from '../accounts/users';
import { businessSettings } from '../business/settings';
import { catalogRowsById } from '../catalog/items';
import { fromJson } from '../database/columns';
import type { Database } from '../database/tables';
import { findShipment, linesOf } from '../shipments/find';
import type { LineRow, ShipmentRow } from '../shipments/tables';
import type { LabelOrder, Party } from './provider';
import type { LabelRow } from './tables';

/** Ground Advantage covers this much without being asked. */
const INCLUDED_COVER = cents(10_000);
const MOST_COVER = cents(500_000);

/** The return label is bought at the first rejection, so it must also do for the offers that are still open. */
const mayGoBack = (line: LineRow): boolean =>
  goesBack(line.lineState === 'revised' ? { ...line, lineState: 'rejected' } : line);

export async function sellerAsParty(db: Database, { sellerId }: ShipmentRow): Promise<Party> {
  const { name, address } = await findUser(db, sellerId);
  if (!address) throw new Error('The seller has no address.');
  return { name, address: fromJson(address) };
}

/** What to ask the provider for, from the addresses and the weight as they are now. */
export async function orderFor(db: Database, label: LabelRow): Promise<LabelOrder> {
  const inbound = label.direction === 'inbound';
  const shipment = await findShipment(db, label.shipmentId);
  const seller = await sellerAsParty(db, shipment);
  const business = await businessSettings(db);
  const warehouse = { name: business.name, address: business.warehouseAddress };

  const lines = (await linesOf(db, shipment.id)).filter((line) => inbound || mayGoBack(line));
  const items = await catalogRowsById(
    db,
    lines.map((line) => line.catalogItemId),
  );
  const estimate = estimateParcel(
    lines.map((line) => ({ ...line, weightOz: items.get(line.catalogItemId)?.weightOz ?? null })),
  );
  const weightOz = label.weightOz ?? (inbound ? shipment.weightOz : null) ?? Math.min(estimate.weightOz, MAX_PARCEL_OZ);
  const valueCents = sumCents(lines, (line) => line.qty * Math.max(line.offerCents, line.revisedCents ?? 0));
  return {
    from: inbound ? seller : warehouse,
    to: inbound ? warehouse : seller,
    parcel: { ...estimate, weightOz },
    insuredCents: valueCents > INCLUDED_COVER ? cents(Math.min(valueCents, MOST_COVER)) : ZERO,
    reference: shipment.code,
  };
}
