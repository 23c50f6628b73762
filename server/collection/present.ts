import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { offeredConditions } from '@toyback/core/catalog/item';
import type { ImportedItem } from '@toyback/core/collection/import';
import { catalogRowsById, toCatalogItem } from '../catalog/items';
import { fromJson } from '../database/columns';
import type { Database } from '../database/tables';
import { RawJson } from '../http/api';
import { choicesAmong } from './choices';
import type { StoredImport } from './stored-import';
import type { StoredItem } from './tables';

/** A few milliseconds of work. */
const SLICE = 200;

async function itemsWeBuy(db: Database, ids: string[]): Promise<Map<string, CatalogItem>> {
  const items = [...(await catalogRowsById(db, ids)).values()].map(toCatalogItem);
  return new Map(items.filter((item) => offeredConditions(item).length > 0).map((item) => [item.id, item]));
}

async function withTodaysOffers(db: Database, userId: string, stored: StoredItem[]): Promise<ImportedItem[]> {
  const choices = await choicesAmong(
    db,
    userId,
    stored.map(({ key }) => key),
  );
  const catalog = await itemsWeBuy(db, [...stored.flatMap(({ candidateIds }) => candidateIds), ...choices.values()]);
  return stored.map(({ exact, candidateIds, ...row }) => {
    const candidates = candidateIds.flatMap((id) => catalog.get(id) ?? []);
    const chosen = catalog.get(choices.get(row.key) ?? '');
    const match = candidates.length === 0 ? 'none' : exact ? 'exact' : 'choose';
    const matchedCatalogItemId = (chosen ?? (exact ? candidates[0] : undefined))?.id;
    return { ...row, match, candidates, chosen, matchedCatalogItemId };
  });
}

const withoutBrackets = (list: unknown[]): string => JSON.stringify(list).slice(1, -1);

async function* collectionJson(db: Database, userId: string, stored?: StoredImport): AsyncGenerator<string> {
  yield `{"import":${JSON.stringify(stored?.summary ?? null)},"items":[`;
  const allSkipped = [];
  let separator = '';
  for (const page of stored?.pages ?? []) {
    const { items, skipped } = fromJson(page);
    if (skipped.length > 0) allSkipped.push(withoutBrackets(skipped));
    for (let at = 0; at < items.length; at += SLICE) {
      yield separator + withoutBrackets(await withTodaysOffers(db, userId, items.slice(at, at + SLICE)));
      separator = ',';
      await letOthersRun();
    }
  }
  yield `],"skipped":[${allSkipped.join()}]}`;
}

/** Streamed, since a whole collection at the limit is tens of megabytes. */
export const presentCollection = (db: Database, userId: string, stored?: StoredImport): RawJson =>
  new RawJson(Readable.from(collectionJson(db, userId, stored), { objectMode: false }));
