import type { Terms } from '../business/terms';
import type { Cents } from '../money/cents';
import { MAX_PARCEL_OZ } from '../shipments/limits';
import { estimateParcel, type Packed } from '../shipments/parcel';
import type { QuotedLine } from '../shipments/routes';
import { type Cart, type CartItem, itemOf, keyOf, type Line } from './cart';
import { repriced } from './lines';

/** Today's offers and limits. A cart to which they make no difference is returned as it is. */
export function applyQuotes(cart: Cart, quotes: readonly QuotedLine[]): Cart {
  const byKey = new Map(quotes.map((quote) => [keyOf(quote), quote]));
  const changedItems: Cart['items'] = {};
  let changed = false;

  const lines = cart.lines.map((line): Line => {
    const quote = byKey.get(keyOf(line));
    if (!quote) return line;
    const offer = quote.offerCents ?? undefined;
    const unitsWanted = quote.unitsWanted ?? undefined;
    const known = line.notBought ? undefined : line.quotedCents;
    if (offer === known && unitsWanted === line.unitsWanted) return line;

    changed = true;
    const item = changedItems[line.catalogItemId] ?? itemOf(cart, line.catalogItemId);
    changedItems[item.id] = { ...item, offers: { ...item.offers, [line.condition]: offer } };
    if (offer === undefined) return { ...line, unitsWanted, notBought: true };
    return { ...repriced(line, offer), unitsWanted, notBought: undefined };
  });
  return changed ? { ...cart, lines, items: { ...cart.items, ...changedItems } } : cart;
}

/** Why some or all of a line stays out of the boxes. */
type Hold = 'notBought' | 'buyLimit' | 'tooValuable' | 'tooHeavy';

/** A line, with `qty` cut to what can be sold. */
export interface Sale extends Packed {
  key: string;
  line: Line;
  item: CartItem;
  offerCents: Cents;
  hold?: Hold;
}

function barOf(line: Line, item: CartItem, terms: Terms): Hold | undefined {
  if (line.notBought) return 'notBought';
  if (line.quotedCents > terms.maxShipmentCents) return 'tooValuable';
  if (item.weightOz && estimateParcel([{ ...item, qty: 1 }]).weightOz > MAX_PARCEL_OZ) return 'tooHeavy';
  return undefined;
}

/** One for each line, in order. An item's buy limit goes to its dearest condition first. */
export function salesOf(cart: Pick<Cart, 'items' | 'lines'>, terms: Terms): Sale[] {
  const sales = cart.lines.map((line): Sale => {
    const item = itemOf(cart, line.catalogItemId);
    const { category, weightOz } = item;
    const hold = barOf(line, item, terms);
    const qty = hold ? 0 : line.qty;
    return { key: keyOf(line), line, item, category, weightOz, offerCents: line.quotedCents, qty, hold };
  });

  const taken = new Map<string, number>();
  const limited = sales.filter(({ line }) => line.unitsWanted !== undefined);
  for (const sale of limited.sort((one, other) => other.offerCents - one.offerCents)) {
    const before = taken.get(sale.item.id) ?? 0;
    const room = Math.max(0, (sale.line.unitsWanted ?? 0) - before);
    if (sale.qty > room) Object.assign(sale, { qty: room, hold: 'buyLimit' });
    taken.set(sale.item.id, before + sale.qty);
  }
  return sales;
}
