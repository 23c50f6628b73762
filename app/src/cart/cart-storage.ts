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

/**
 * One owner's cart on this device. All that is counted lives in one row, so a change is stored whole or not at all.
 * Descriptions are written before that row, and dropped one save after it stops naming them.
 */
export class CartStorage {
  /** Differs after every save. */
  revision = '';
  private readonly headKey: string;
  private readonly itemKeys: string[];
  private rows = new Map<string, string | null>();
  private items: Cart['items'] = {};

  constructor(private readonly owner: string) {
    this.headKey = prefixOf(owner) + FORMAT;
    this.itemKeys = Array.from({ length: ITEM_ROWS }, (_, row) => `${this.headKey}.items.${row}`);
  }

  /** The stored cart, unless it is the one that was last read or written here. */
  async readIfChanged(): Promise<Cart | undefined> {
    if ((await AsyncStorage.getItem(this.headKey)) === this.rows.get(this.headKey)) return undefined;
    this.rows = new Map(await AsyncStorage.multiGet([this.headKey, ...this.itemKeys]));
    const { revision, ...cart } = this.parse();
    this.revision = revision;
    this.items = cart.items;
    return cart;
  }

  async write({ items, ...counted }: Cart): Promise<void> {
    const spread = this.itemKeys.map((): Record<string, CartItem> => ({}));
    for (const item of Object.values({ ...this.items, ...items })) {
      (spread[rowOf(item.id)] as Cart['items'])[item.id] = item;
    }
    const changed = this.itemKeys
      .map((key, row): [string, string] => [key, JSON.stringify(spread[row])])
      .filter(([key, text]) => text !== (this.rows.get(key) ?? '{}'));
    const revision = `${Date.now()}-${Math.random()}`;

    if (changed.length > 0) await this.put(changed);
    await this.put([[this.headKey, JSON.stringify({ revision, ...counted })]]);
    this.revision = revision;
    this.items = items;
  }

  /** In every format. The counted row goes first, so that no line outlives its description. */
  async erase(): Promise<void> {
    await AsyncStorage.removeItem(this.headKey);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(this.owner)));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  }

  private async put(rows: [string, string][]): Promise<void> {
    await AsyncStorage.multiSet(rows);
    for (const [key, text] of rows) this.rows.set(key, text);
  }

  /** A cart that was never stored, or that something else has damaged, is empty. */
  private parse(): v.InferOutput<typeof Stored> {
    const read = (key: string): object => JSON.parse(this.rows.get(key) ?? '{}');
    try {
      const items = Object.assign({}, ...this.itemKeys.map(read));
      const { revision, ...cart } = v.parse(Stored, { ...read(this.headKey), items });
      return { revision, ...tidied(cart) };
    } catch {
      return { revision: '', ...EMPTY_CART };
    }
  }
}
