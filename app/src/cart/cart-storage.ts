import AsyncStorage from '@react-native-async-storage/async-storage';
import { Cart, type CartItem, EMPTY_CART, tidied } from '@toyback/core/cart/cart';
import * as v from 'valibot';

/** It is part of each key, so that an app never overwrites a cart in a format that it doesn't know. */
const FORMAT = 'v1';

/** Android can't read back a row of over 2 MB, so the items' descriptions are spread over rows of their own. */
const ITEM_ROWS = 16;

const Stored = v.object({ revision: v.string(), ...Cart.entries });

const prefixOf = (owner: string): string => `toyback.cart.${owner}.`;

function rowOf(itemId: string): number {
  let sum = 0;
  for (let at = 0; at < itemId.length; at++) sum += itemId.charCodeAt(at);
  return sum % ITEM_ROWS;
}

type Row = string | null | undefined;

/** A cart that was never stored, or that something else has damaged, is empty. */
function parse(head: Row, itemRows: Row[]): { revision: string; cart: Cart; described: Cart['items'] } {
  const read = (row: Row): object => JSON.parse(row ?? '{}');
  try {
    const { revision, ...cart } = v.parse(Stored, { ...read(head), items: Object.assign({}, ...itemRows.map(read)) });
    return { revision, cart: tidied(cart), described: cart.items };
  } catch {
    return { revision: '', cart: EMPTY_CART, described: {} };
  }
}

/**
 * One owner's cart on this device. All that is counted lives in one row, so a change is stored whole or not at all.
 * Descriptions are written before that row, and dropped one save after it stops naming them.
 */
export class CartStorage {
  /** Differs after every save. */
  revision = '';
  private readonly headKey: string;
  /** The counted row as it was last read or written, and the items that it names. */
  private head?: string | null;
  private named: CartItem[] = [];
  /** What the rows of descriptions hold. */
  private described = new Map<string, CartItem>();

  constructor(private readonly owner: string) {
    this.headKey = prefixOf(owner) + FORMAT;
  }

  /** The stored cart, unless it is the one that was last read or written here. */
  async readIfChanged(): Promise<Cart | undefined> {
    if ((await AsyncStorage.getItem(this.headKey)) === this.head) return undefined;
    const itemKeys = Array.from({ length: ITEM_ROWS }, (_, row) => this.itemKey(row));
    const [head, ...itemRows] = (await AsyncStorage.multiGet([this.headKey, ...itemKeys])).map(([, text]) => text);
    const { revision, cart, described } = parse(head, itemRows);
    this.head = head;
    this.revision = revision;
    this.named = Object.values(cart.items);
    this.described = new Map(Object.entries(described));
    return cart;
  }

  async write({ items, ...counted }: Cart): Promise<void> {
    const kept = new Map([...this.named, ...Object.values(items)].map((item) => [item.id, item]));
    const changed = new Map<number, Cart['items']>();
    for (const [id, item] of kept) if (this.described.get(id) !== item) changed.set(rowOf(id), {});
    for (const id of this.described.keys()) if (!kept.has(id)) changed.set(rowOf(id), {});
    for (const [id, item] of changed.size > 0 ? kept : []) {
      const row = changed.get(rowOf(id));
      if (row) row[id] = item;
    }
    if (changed.size > 0) {
      await AsyncStorage.multiSet([...changed].map(([row, held]) => [this.itemKey(row), JSON.stringify(held)]));
      this.described = kept;
    }

    const revision = `${Date.now()}-${Math.random()}`;
    const head = JSON.stringify({ revision, ...counted });
    await AsyncStorage.multiSet([[this.headKey, head]]);
    this.head = head;
    this.revision = revision;
    this.named = Object.values(items);
  }

  /** In every format. The counted row goes first, so that no line outlives its description. */
  async erase(): Promise<void> {
    await AsyncStorage.removeItem(this.headKey);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(this.owner)));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  private itemKey(row: number): string {
    return `${this.headKey}.items.${row}`;
  }
}
