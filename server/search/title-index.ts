import type { CatalogItem } from '@toyback/core/catalog/item';
import type { ItemStore } from './storage/item-store';
import { KeyedItems } from './storage/keyed-items';
import { withRoom } from './storage/with-room';
import { titleKeysOf } from './titles';

/** Slots by title. Only collections need it, so titles wait to be keyed, and a large import shows in searches sooner. */
export class TitleIndex {
  private readonly keyed: KeyedItems;
  /** By slot, 1 while it waits. */
  private waiting: Int32Array = new Int32Array(1024);
  /** No slot below this one waits. */
  private firstWaiting = Infinity;

  constructor(private readonly items: ItemStore) {
    this.keyed = new KeyedItems(items, titleKeysOf);
  }

  add(slot: number): void {
    this.waiting = withRoom(this.waiting, slot);
    this.waiting[slot] = 1;
    this.firstWaiting = Math.min(this.firstWaiting, slot);
  }

  remove(slot: number, item: CatalogItem): void {
    if (this.waiting[slot] === 0) this.keyed.change(slot, item, undefined);
    this.waiting[slot] = 0;
  }

  likelySlots(key: string): number[] {
    this.keySome(Infinity);
    return this.keyed.likelySlots(key);
  }

  /** Keys up to so many of the waiting titles, and returns whether any may be left. */
  keySome(limit: number): boolean {
    for (let left = limit; left > 0; left--) {
      const slot = this.waiting.indexOf(1, this.firstWaiting);
      this.firstWaiting = slot < 0 ? Infinity : slot;
      if (slot < 0) return false;
      this.waiting[slot] = 0;
      this.keyed.change(slot, undefined, this.items.get(slot));
    }
    return true;
  }
}
