import type { Condition } from '@toyback/core/catalog/categories';
import type { ImportedItem } from '@toyback/core/collection/import';
import { canAdd, type Entry, valueRows } from '@toyback/core/collection/valuation';
import { useCallback, useMemo, useState } from 'react';
import { useUnitsInCart } from '../cart/cart';

export interface Entries {
  all: Entry[];
  selectedKeys: ReadonlySet<string>;
  /** Those of the selected that can go in the cart. */
  selected: Entry[];
  select(keys: string[], selected: boolean): void;
  clearSelection(): void;
  setCondition(keys: string[], condition: Condition): void;
}

/** An import's rows with their offers, and what the seller has ticked and set among them. */
export function useEntries(rows: ImportedItem[], sold: Record<string, number>): Entries {
  const inCart = useUnitsInCart();
  const [conditions, setConditions] = useState<ReadonlyMap<string, Condition>>(new Map());
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const all = useMemo(
    () => valueRows(rows, conditions, new Map(Object.entries(sold)), inCart),
    [rows, conditions, sold, inCart],
  );
  const selected = useMemo(
    () => all.filter((entry) => selectedKeys.has(entry.row.key) && canAdd(entry)),
    [all, selectedKeys],
  );

  const select = useCallback((keys: string[], on: boolean) => {
    setSelectedKeys((before) => {
      const after = new Set(before);
      for (const key of keys) after[on ? 'add' : 'delete'](key);
      return after;
    });
  }, []);

  return {
    all,
    selectedKeys,
    selected,
    select,
    clearSelection: () => setSelectedKeys(new Set()),
    setCondition: (keys, condition) =>
      setConditions(new Map([...conditions, ...keys.map((key) => [key, condition] as const)])),
  };
}
