import type { CatalogItem } from '@toyback/core/catalog/item';
import type { ItemStore } from './item-store';
import { KeyIndex } from './key-index';

export interface KeyedItem {
  slot: number;
  item: CatalogItem;
}

/** Finds stored items by one kind of key, such as their barcodes. */
export class KeyedItems {
  private readonly index = new KeyIndex();

  constructor(
    private readonly items: ItemStore,
    private readonly keysOf: (item: CatalogItem) => string[],
  ) {}

  change(slot: number, before: CatalogItem | undefined, after: CatalogItem | undefined): void {
    if (before) for (const key of this.keysOf(before)) this.index.remove(key, slot);
    if (after) for (const key of this.keysOf(after)) this.index.add(key, slot);
  }

  /** Every slot with this key and, rarely, one whose key only has the same hash. */
  likelySlots(key: string): number[] {
    return this.index.candidates(key);
  }

  find(key: string, isWanted?: (slot: number) => boolean): KeyedItem[] {
    const found: KeyedItem[] = [];
    for (const slot of this.likelySlots(key)) {
      if (isWanted && !isWanted(slot)) continue;
      const item = this.items.get(slot);
      if (this.keysOf(item).includes(key)) found.push({ slot, item });
    }
    return found;
  }
}
