import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { lookUpBarcode, lookUpBarcodes, MAX_RESULTS, searchCatalog } from '@toyback/core/search/routes';
import { type Api, RawJson } from '../http/api';

export function findingRoutes(api: Api): void {
  const { catalog } = api.ctx;

  api.handle(searchCatalog, ({ query: { q, category } }) => {
    const items = catalog.search(q, { category });
    // What only a filter hid is no gap in the catalog.
    if (items.length > 0 || (category && catalog.search(q, { limit: 1 }).length > 0))
      catalog.misses.addHit(q, Date.now());
    else catalog.misses.addSearch(q, Date.now());
    return new RawJson(JSON.stringify({ items }));
  });

  function scan(code: string): CatalogItem[] {
    const items = catalog.byBarcode(code, { limit: MAX_RESULTS });
    if (items.length === 0) catalog.misses.addBarcode(code);
    return items;
  }

  api.handle(lookUpBarcode, ({ params: { code } }) => {
    return { items: scan(code) };
  });

  api.handle(lookUpBarcodes, async ({ body }) => {
    const found = new Map<string, CatalogItem[]>();
    for (const code of new Set(body.codes)) {
      if (found.set(code, scan(code)).size % 100 === 0) await letOthersRun();
    }
    return { results: body.codes.map((code) => ({ code, items: found.get(code) ?? [] })) };
  });
}
