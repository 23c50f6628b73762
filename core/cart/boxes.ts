import type { PayoutMethod } from '../accounts/user';
import type { Terms } from '../business/terms';
import { type Totals, totalsOf } from '../money/totals';
import type { PinnedBox } from './cart';
import type { Confirmation } from './outbox';
import { Load, type Unit, unitOf } from './planning/load';
import { plan } from './planning/plan';
import type { Sale } from './quotes';

/** One shipment to be. */
export interface Box extends Totals {
  /** In the cart's order. Each `qty` is what goes in this box. */
  contents: Sale[];
  /** What the seller's scale said, for just these contents. */
  weightOz?: number;
}

function boxOf(load: Load, terms: Terms, weightOz?: number): Box {
  const contents = [...load.counts]
    .sort(([one], [other]) => one.place - other.place)
    .map(([{ sale }, qty]) => ({ ...sale, qty }));
  return { contents, weightOz, ...totalsOf(contents, terms) };
}

/**
 * The boxes for a cart. Pinned ones keep what the cart still has of their contents, since the seller may have packed
 * them. What is new goes in the last of them if there is room for all of it, and otherwise in new boxes.
 */
export function boxesFor(sales: readonly Sale[], pinned: readonly PinnedBox[], terms: Terms): Box[] {
  const pile = new Map(
    sales.flatMap((sale, place) => (sale.qty > 0 ? [[unitOf(sale, place), sale.qty] as const] : [])),
  );
  const unitsByKey = new Map([...pile.keys()].map((unit) => [unit.sale.key, unit]));

  function refill({ units, weightOz }: PinnedBox): { load: Load; weightOz?: number } {
    const load = new Load(terms);
    let whole = true;
    for (const [key, qty] of Object.entries(units)) {
      const unit = unitsByKey.get(key);
      const added = unit ? takeFromPile(pile, unit, load, qty) : 0;
      whole &&= added === qty;
    }
    return { load, weightOz: whole ? weightOz : undefined };
  }

  const kept = pinned.map(refill).filter(({ load }) => load.units.length > 0);
  const boxes = kept.map(({ load, weightOz }) => boxOf(load, terms, weightOz));
  const last = kept.at(-1)?.load;
  if (pile.size === 0) return boxes;
  if (kept.length === 1) return boxesFor(sales, [], terms);
  if (last && [...pile].every(([unit, count]) => last.fill(unit, count) === count)) {
    return [...boxes.slice(0, -1), boxOf(last, terms)];
  }
  return [...boxes, ...plan(pile, terms).map((load) => boxOf(load, terms))];
}

function takeFromPile(pile: Map<Unit, number>, unit: Unit, load: Load, most: number): number {
  const count = pile.get(unit) ?? 0;
  const added = load.fill(unit, Math.min(most, count));
  if (added < count) pile.set(unit, count - added);
  else pile.delete(unit);
  return added;
}

const pin = ({ contents, weightOz }: Box): PinnedBox => ({
  units: Object.fromEntries(contents.map(({ key, qty }) => [key, qty])),
  weightOz,
});

/** How many units of a line a box can still take. Without a box, how many a new one can. */
export function roomFor(sale: Sale, box: Box | undefined, terms: Terms): number {
  const load = new Load(terms);
  const moved = unitOf(sale, 0);
  for (const held of box?.contents ?? []) load.fill(held.key === sale.key ? moved : unitOf(held, 0), held.qty);
  return load.fill(moved, Number.POSITIVE_INFINITY);
}

export interface Move {
  key: string;
  qty: number;
  from: number;
  /** One past the last box opens a new one. */
  to: number;
}

/** The boxes, pinned, after a move that `roomFor` allows. The two that change are no longer weighed. */
export function afterMove(boxes: readonly Box[], { key, qty, from, to }: Move): PinnedBox[] {
  const pinned = boxes.map(pin);
  for (const [at, step] of [[from, -qty] as const, [to, qty] as const]) {
    const { [key]: held = 0, ...others } = pinned[at]?.units ?? {};
    pinned[at] = { units: held + step > 0 ? { ...others, [key]: held + step } : others };
  }
  return pinned.filter(({ units }) => Object.keys(units).length > 0);
}

export const afterWeighing = (boxes: readonly Box[], weighed: number, weightOz: number | undefined): PinnedBox[] =>
  boxes.map((box, at) => pin(at === weighed ? { ...box, weightOz } : box));

/** Boxes that pay something go now, in order, while there are labels for them. The others stay in the cart. */
export const boxesToSend = (boxes: readonly Box[], labelsLeft: number): Box[] =>
  boxes.filter((box) => box.payoutCents > 0).slice(0, Math.max(0, labelsLeft));

/** `newKey` gives each box its idempotency key. */
export const confirmationOf = (
  boxes: readonly Box[],
  going: readonly Box[],
  payoutMethod: PayoutMethod,
  newKey: () => string,
): Confirmation => ({
  going: going.map(({ contents, shippingFeeCents, weightOz }) => ({
    key: newKey(),
    lines: contents.map(({ line: { catalogItemId, condition, quotedCents }, qty }) => ({
      catalogItemId,
      condition,
      qty,
      quotedCents,
    })),
    payoutMethod,
    quotedShippingFeeCents: shippingFeeCents,
    weightOz,
  })),
  staying: boxes.filter((box) => !going.includes(box)).map(pin),
});
