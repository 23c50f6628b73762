import { CATEGORIES, type Category } from '@toyback/core/catalog/categories';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { withRoom } from '../storage/with-room';

const MAX_STANDING = 7;

export interface Filter {
  category?: Category | undefined;
  /** Staff also see the items that we have stopped buying. */
  inactive?: boolean | undefined;
}

/** One bit for each category, and another for each category's inactive items. */
const kindOf = (category: Category, active: boolean): number =>
  1 << (CATEGORIES.indexOf(category) + (active ? 0 : CATEGORIES.length));

export function kindsIn({ category, inactive }: Filter): number {
  let kinds = 0;
  for (const each of category ? [category] : CATEGORIES) kinds |= kindOf(each, true) | kindOf(each, !inactive);
  return kinds;
}

/** Among items that fit equally well, the ordinary U.S. release comes first, and a fully described one before a bare one. */
function standingOf({ series, number, barcodes, active }: CatalogItem): number {
  const isImport = /^(pal|jp|japan|asian?)\b/i.test(series);
  const isLaterVersion = /^\d+-(?!1$)\d+$/.test(number);
  return (
    (isImport || isLaterVersion || !active ? MAX_STANDING - 2 : 0) + (number ? 0 : 1) + (barcodes.length > 0 ? 0 : 1)
  );
}

/** What filtering and ordering need to know of each slot, without opening its item. */
export class Shelf {
  size = 0;
  private kinds: Int32Array = new Int32Array(1024);
  private standings: Int32Array = new Int32Array(1024);
  private offers: Int32Array = new Int32Array(1024);
  private readonly spareSlots: number[] = [];

  freeSlot(): number {
    return this.spareSlots.pop() ?? this.size;
  }

  put(slot: number, item: CatalogItem): void {
    this.size = Math.max(this.size, slot + 1);
    this.kinds = withRoom(this.kinds, slot);
    this.standings = withRoom(this.standings, slot);
    this.offers = withRoom(this.offers, slot);
    this.kinds[slot] = kindOf(item.category, item.active);
    this.standings[slot] = standingOf(item);
    this.offers[slot] = Math.max(item.offers.sealed ?? 0, item.offers.complete ?? 0, item.offers.loose ?? 0);
  }

  remove(slot: number): void {
    this.kinds[slot] = 0;
    this.spareSlots.push(slot);
  }

  isAmong(slot: number, kinds: number): boolean {
    return ((this.kinds[slot] ?? 0) & kinds) !== 0;
  }

  /** A small cost, below any that the words can cause. */
  standing(slot: number): number {
    return this.standings[slot] ?? 0;
  }

  topOffer(slot: number): number {
    return this.offers[slot] ?? 0;
  }
}
