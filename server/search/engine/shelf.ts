import { CATEGORIES, type Category } from '@toyback/core/catalog/categories';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { withRoom } from '../storage/with-room';

const [KIND, STANDING, OFFER, FACTS] = [0, 1, 2, 3];
const SECOND_CHOICE = 5;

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
  return (isImport || isLaterVersion || !active ? SECOND_CHOICE : 0) + (number ? 0 : 1) + (barcodes.length > 0 ? 0 : 1);
}

/** What filtering and ordering need to know of each slot, without opening its item. */
export class Shelf {
  size = 0;
  /** Side by side for each slot, since a search reads them together. */
  private facts: Int32Array = new Int32Array(1024);
  private readonly spareSlots: number[] = [];

  freeSlot(): number {
    return this.spareSlots.pop() ?? this.size;
  }

  put(slot: number, item: CatalogItem): void {
    this.size = Math.max(this.size, slot + 1);
    this.facts = withRoom(this.facts, (slot + 1) * FACTS);
    this.facts[slot * FACTS + KIND] = kindOf(item.category, item.active);
    this.facts[slot * FACTS + STANDING] = standingOf(item);
    this.facts[slot * FACTS + OFFER] = Math.max(
      item.offers.sealed ?? 0,
      item.offers.complete ?? 0,
      item.offers.loose ?? 0,
    );
  }

  remove(slot: number): void {
    this.facts[slot * FACTS + KIND] = 0;
    this.spareSlots.push(slot);
  }

  isAmong(slot: number, kinds: number): boolean {
    return ((this.facts[slot * FACTS + KIND] ?? 0) & kinds) !== 0;
  }

  /** A small cost, below any that the words can cause. */
  standing(slot: number): number {
    return this.facts[slot * FACTS + STANDING] ?? 0;
  }

  topOffer(slot: number): number {
    return this.facts[slot * FACTS + OFFER] ?? 0;
  }
}
