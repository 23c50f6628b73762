import { setImmediate as letOthersRun } from 'node:timers/promises';
import { type ImportProgress, type ImportSummary, ROWS_PER_PAGE } from '@toyback/core/collection/import';
import type { Context } from '../context';
import { fromJson, toJson } from '../database/columns';
import { transact } from '../database/transact';
import { ImportRun } from './import-run';
import { Matcher } from './matching/matcher';
import type { HoldingPages, KeyedHolding } from './pages';
import { replaceImport, type StoredImport } from './stored-import';
import type { StoredItem } from './tables';

/** A collection as its source gave it. */
export type Fetched = Omit<ImportSummary, 'id' | 'importedAt' | 'pages'> & { pages: HoldingPages };

/** How long matching may keep other requests waiting. */
const SLICE_MS = 4;

function storedItem(holding: KeyedHolding, matcher: Matcher): StoredItem {
  const { record, key, externalId, series, number, variant, region, qty, condition, warning } = holding;
  const [barcode] = holding.barcodes;
  const name = holding.name || number || barcode || 'No name';
  const detail = [series, number && `#${number}`, variant, region].filter(Boolean).join(' · ');
  const { exact, candidateIds } = matcher.match(holding);
  return { record, key, externalId, name, detail, barcode, qty, condition, warning, exact, candidateIds };
}

async function matchPages(ctx: Context, run: ImportRun, pages: HoldingPages): Promise<StoredImport['pages']> {
  await ctx.catalog.refresh();
  const matcher = new Matcher(ctx.catalog);
  const matched = [];
  let sliceEnds = 0;
  for (const [at, page] of pages.entries()) {
    const { items: holdings, skipped } = fromJson(page);
    const rowsAtEnd = at * ROWS_PER_PAGE + holdings.length + skipped.length;
    const total = at === pages.length - 1 ? rowsAtEnd : pages.length * ROWS_PER_PAGE;
    const items = [];
    for (const holding of holdings) {
      if (performance.now() > sliceEnds) {
        await run.report({ stage: 'matching', done: holding.record - 1, total });
        await letOthersRun();
        sliceEnds = performance.now() + SLICE_MS;
      }
      items.push(storedItem(holding, matcher));
    }
    matched.push(toJson({ items, skipped }));
  }
  return matched;
}

/** Fetches and matches a collection, then replaces the last import in one transaction. A failure changes nothing. */
export async function importCollection(
  ctx: Context,
  userId: string,
  stage: ImportProgress['stage'],
  fetchRows: (run: ImportRun) => Promise<Fetched>,
): Promise<void> {
  const run = new ImportRun(ctx, userId);
  await run.begin(stage);
  try {
    const fetched = await fetchRows(run);
    const pages = await matchPages(ctx, run, fetched.pages);
    const stored = { summary: { ...fetched, id: run.id, importedAt: ctx.now(), pages: pages.length }, pages };
    await transact(ctx, async ({ db }) => {
      await run.claim(db);
      await replaceImport(db, userId, stored);
    });
  } catch (error) {
    await run.end(ctx.db);
    throw error;
  }
}
