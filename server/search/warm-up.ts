import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CATEGORIES } from '@toyback/core/catalog/categories';
import type { CatalogIndex } from './catalog-index';

const ITEMS_PER_CATEGORY = 25;

/**
 * Searches for some of the catalog's own items, as typed and mistyped, in the pauses between requests.
 * The JavaScript engine then compiles the search before the first sellers come, and not while they wait.
 */
export async function warmUp(index: CatalogIndex, signal: AbortSignal): Promise<void> {
  const items = CATEGORIES.flatMap((category) => index.search('', { category, limit: ITEMS_PER_CATEGORY }));
  for (const { name, series, brand, number } of items) {
    const mistyped = name.slice(0, 3) + name.slice(4);
    const texts = [name, mistyped, `${series} ${name}`, `${brand} ${number}`, name.replace(' ', '')];
    for (const text of texts.flatMap((whole) => [whole, whole.slice(0, whole.length >> 1)])) {
      if (signal.aborted) return;
      index.search(text);
      await letOthersRun();
    }
  }
}
