import { type Addition, modestCondition } from '../cart/lines';
import { CONDITIONS, type Condition } from '../catalog/categories';
import { type CatalogItem, offerFor } from '../catalog/item';
import { type Cents, sumCents } from '../money/cents';
import type { ImportedItem } from './import';

/** An imported row with what we would pay for it. */
export interface Entry {
  row: ImportedItem;
  item?: CatalogItem;
  /** Missing where we buy the item only in better condition than the row's. */
  offer?: { condition: Condition; cents: Cents; assumed: boolean };
  /** Of the row's units. */
  sold: number;
  inCart: number;
}

/** Units by catalog item. */
type Units = ReadonlyMap<string, number>;

/** A sealed copy can be sold as a loose one, but never the other way. With no condition, the lowest offer is assumed. */
export function offerOn(item: CatalogItem, stated: Condition | undefined): Entry['offer'] {
  const from = stated ?? modestCondition(item);
  for (const condition of from ? CONDITIONS.slice(CONDITIONS.indexOf(from)) : []) {
    const cents = offerFor(item, condition);
    if (cents !== undefined) return { condition, cents, assumed: !stated };
  }
  return undefined;
}

/** Shares an item's units among its rows, first come first served. */
function allotter(units: Units): (item: CatalogItem | undefined, most: number) => number {
  const left = new Map(units);
  return (item, most) => {
    const has = item && left.get(item.id);
    if (!has) return 0;
    left.set(item.id, Math.max(0, has - most));
    return Math.min(has, most);
  };
}

/** `conditions` are the seller's own, by row key. */
export function valueRows(
  rows: readonly ImportedItem[],
  conditions: ReadonlyMap<string, Condition>,
  sold: Units,
  inCart: Units,
): Entry[] {
  const [takeSold, takeInCart] = [allotter(sold), allotter(inCart)];
  return rows.map((row) => {
    const item = row.chosen ?? (row.match === 'exact' ? row.candidates[0] : undefined);
    const offer = item && offerOn(item, conditions.get(row.key) ?? row.condition);
    const inCart = takeInCart(item, row.qty);
    return { row, item, offer, inCart, sold: takeSold(item, row.qty - inCart) };
  });
}

/** Units that are neither in the cart nor sold. */
export const unitsLeft = ({ row, sold, inCart }: Entry): number => row.qty - sold - inCart;

/** What was sold may have been bought again, so the seller can still pick it by hand. */
export const canAdd = (entry: Entry): boolean => entry.offer !== undefined && entry.inCart < entry.row.qty;

export const worthOf = (entries: readonly Entry[]): Cents =>
  sumCents(entries, ({ offer, row, sold }) => (offer?.cents ?? 0) * (row.qty - sold));

export const additionsOf = (entries: readonly Entry[]): (Addition & { cents: Cents })[] =>
  entries.flatMap((entry) => {
    const { item, offer } = entry;
    if (!item || !offer || !canAdd(entry)) return [];
    return { item, condition: offer.condition, cents: offer.cents, qty: unitsLeft(entry) || entry.sold };
  });
