import { conflict, invalidField, notFound } from '@toyback/core/api/refusal';
import type { Received } from '@toyback/core/api/route';
import { conditionsOf } from '@toyback/core/catalog/categories';
import { detailOf } from '@toyback/core/catalog/item';
import { cents, formatDollars, ZERO } from '@toyback/core/money/cents';
import { settlementOf } from '@toyback/core/money/totals';
import type { Mark } from '@toyback/core/review/mark';
import type { addUnlistedItem } from '@toyback/core/review/marking-routes';
import { markIssue, markOk, type Part, tick, unmark } from '@toyback/core/review/parts';
import { MAX_SHIPMENT_UNITS } from '@toyback/core/shipments/limits';
import { unitsIn } from '@toyback/core/shipments/line';
import { catalogRowsById } from '../catalog/items';
import { fromJson, toJson } from '../database/columns';
import { newId } from '../database/ids';
import type { Change } from '../database/transact';
import { holdPhotos } from '../photos/store';
import { feesOf, linesOf } from '../shipments/find';
import { startReview } from '../shipments/revisions';
import type { LineRow, ShipmentRow } from '../shipments/tables';
import { claimBox } from './claims';
import { repeatableId } from './repeatable-id';

/** Gives the box's lines as they should be. */
type Revision = (lines: LineRow[]) => LineRow[] | Promise<LineRow[]>;

function checkLimits(shipment: ShipmentRow, lines: LineRow[]): void {
  const most = cents(2 * fromJson(shipment.terms).maxShipmentCents);
  if (settlementOf(lines, feesOf(shipment)).keptCents > most) {
    throw invalidField('revisedCents', `Review can't raise a shipment above ${formatDollars(most)}.`);
  }
  if (unitsIn(lines.filter((line) => !line.declaredLineId)) > MAX_SHIPMENT_UNITS) {
    throw invalidField('qty', `At most ${MAX_SHIPMENT_UNITS} items can be added to a box.`);
  }
}

const photoIdsOf = (lines: LineRow[]): string[] => lines.flatMap((line) => fromJson(line.photoIds));

/** The one way in which a reviewer changes a box. */
async function revise(change: Change, shipment: ShipmentRow, revision: Revision): Promise<void> {
  await claimBox(change, shipment);
  await startReview(change, shipment);
  const before = await linesOf(change.db, shipment.id);
  const lines = await revision(before);
  checkLimits(shipment, lines);
  const stale = before.filter((line) => !lines.includes(line));
  const fresh = lines.filter((line) => !before.includes(line));
  const staleIds = stale.map((line) => line.id);
  if (stale.length > 0) await change.db.deleteFrom('shipmentLines').where('id', 'in', staleIds).execute();
  if (fresh.length > 0) await change.db.insertInto('shipmentLines').values(fresh).execute();
  if (photoIdsOf([...stale, ...fresh]).length > 0) await holdPhotos(change, shipment.id, photoIdsOf(lines));
}

const toPart = (line: LineRow): Part => ({ ...line, photoIds: fromJson(line.photoIds) });

/** Replaces a line, and the others that were split from the same one, with the parts that `repart` gives. */
function reparted(
  lines: LineRow[],
  id: string,
  repart: (part: Part, others: Part[], line: LineRow) => Part[],
): LineRow[] {
  const line = lines.find((candidate) => candidate.id === id);
  if (!line) throw notFound('line');
  const others = lines.filter(
    (other) => other !== line && line.declaredLineId && other.declaredLineId === line.declaredLineId,
  );
  const parts = repart(toPart(line), others.map(toPart), line);
  return [
    ...lines.filter((other) => other !== line && !others.includes(other)),
    ...parts.map((part) => ({ ...line, ...part, photoIds: toJson(part.photoIds) })),
  ];
}

export const mark = (change: Change, shipment: ShipmentRow, lineId: string, given: Mark): Promise<void> =>
  revise(change, shipment, (lines) =>
    reparted(lines, lineId, (part, others, { declaredLineId }) => {
      if (declaredLineId) {
        if (given.result === 'ok') return markOk(part, others);
        if (given.reason === 'unlisted')
          throw invalidField('reason', 'This item is on the list. Choose another reason.');
        return markIssue(part, others, given, newId('lin'));
      }
      if (given.result === 'ok') {
        throw conflict('unlisted_item', "This item wasn't on the list, so the seller must answer an offer for it.");
      }
      return markIssue({ ...part, qty: given.qty ?? part.qty }, [], { ...given, reason: 'unlisted' }, part.id);
    }),
  );

export const undo = (change: Change, shipment: ShipmentRow, lineId: string): Promise<void> =>
  revise(change, shipment, (lines) =>
    reparted(lines, lineId, (part, others, { declaredLineId }) => (declaredLineId ? unmark(part, others) : [])),
  );

export const recordTicks = (change: Change, shipment: ShipmentRow, lineId: string, ticks: number): Promise<void> =>
  revise(change, shipment, (lines) => reparted(lines, lineId, (part, others) => tick(part, others, ticks)));

export const passTheRest = (change: Change, shipment: ShipmentRow): Promise<void> =>
  revise(change, shipment, (lines) =>
    lines.filter((line) => line.lineState === 'pending').reduce((box, { id }) => reparted(box, id, markOk), lines),
  );

export function addUnlisted(
  change: Change,
  shipment: ShipmentRow,
  idempotencyKey: string,
  { catalogItemId, condition, qty = 1, note, revisedCents, photoIds }: Received<typeof addUnlistedItem, 'body'>,
): Promise<void> {
  const id = repeatableId('lin', shipment.id, idempotencyKey);
  return revise(change, shipment, async (lines) => {
    const item = (await catalogRowsById(change.db, [catalogItemId])).get(catalogItemId);
    if (!item) throw notFound('item');
    const { name, category } = item;
    if (!conditionsOf(category).includes(condition)) {
      throw invalidField('condition', `Choose ${conditionsOf(category).join(' or ')} for this item.`);
    }
    const described = { catalogItemId, name, detail: detailOf(item), category, condition };
    const offered = { offerCents: ZERO, revisedCents, issueNote: note, photoIds: toJson(photoIds) };
    const placed = { id, shipmentId: shipment.id, declaredLineId: null, qty, ticks: 0 };
    const added: LineRow = { ...placed, ...described, ...offered, lineState: 'revised', issueReason: 'unlisted' };
    return [...lines.filter((line) => line.id !== id), added];
  });
}
