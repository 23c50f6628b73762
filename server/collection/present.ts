import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type CatalogItem, offeredConditions } from '@toyback/core/catalog/item';
import type { ImportedItem } from '@toyback/core/collection/import';
import type { Context } from '../context';
import { fromJson } from '../database/columns';
import { RawJson } from '../http/api';
import { choicesAmong } from './choices';
import type { StoredImport } from './stored-import';
import type { StoredItem } from './tables';

/** A few milliseconds of work. */
const SLICE = 200;

function ifWeBuy({ catalog }: Context, id: string | undefined): CatalogItem | undefined {
  const item = id === undefined ? undefined : catalog.byId(id);
  return item && offeredConditions(item).length > 0 ? item : undefined;
}

async function withTodaysOffers(ctx: Context, userId: string, stored: StoredItem[]): Promise<ImportedItem[]> {
  const choices = await choicesAmong(
    ctx.db,
    userId,
    stored.map(({ key }) => key),
  );
  return stored.map(({ exact, candidateIds, ...row }) => {
    const candidates = candidateIds.flatMap((id) => ifWeBuy(ctx, id) ?? []);
    const chosen = ifWeBuy(ctx, choices.get(row.key));
    const match = candidates.length === 0 ? 'none' : exact ? 'exact' : 'choose';
    const matchedCatalogItemId = (chosen ?? (exact ? candidates[0] : undefined))?.id;
    return { ...row, match, candidates, chosen, matchedCatalogItemId };
  });
}

const withoutBrackets = (list: unknown[]): string => JSON.stringify(list).slice(1, -1);

async function* collectionJson(ctx: Context, userId: string, stored?: StoredImport): AsyncGenerator<string> {
  yield `{"import":${JSON.stringify(stored?.summary ?? null)},"items":[`;
  const allSkipped = [];
  let separator = '';
  for (const page of stored?.pages ?? []) {
    const { items, skipped } = fromJson(page);
    if (skipped.length > 0) allSkipped.push(withoutBrackets(skipped));
    for (let at = 0; at < items.length; at += SLICE) {
      yield separator + withoutBrackets(await withTodaysOffers(ctx, userId, items.slice(at, at + SLICE)));
      separator = ',';
      await letOthersRun();
    }
  }
  yield `],"skipped":[${allSkipped.join()}]}`;
}

/** Streamed, since a whole collection at the limit is tens of megabytes. */
export const presentCollection = (ctx: Context, userId: string, stored?: StoredImport): RawJson =>
  new RawJson(Readable.from(collectionJson(ctx, userId, stored), { objectMode: false }));
