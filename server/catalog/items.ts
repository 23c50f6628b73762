import { notFound } from '@toyback/core/api/refusal';
import type { CatalogItem } from '@toyback/core/catalog/item';
import type { Database } from '../database/tables';
import type { CatalogRow } from './tables';

export const toCatalogItem = (row: CatalogRow): CatalogItem => ({
  id: row.id,
  sku: row.sku,
  name: row.name,
  brand: row.brand,
  category: row.category,
  series: row.series,
  number: row.number,
  year: row.year,
  barcodes: row.barcodes ? row.barcodes.split('|') : [],
  imageUrl: row.imageUrl,
  offers: {
    sealed: row.offerSealed ?? undefined,
    complete: row.offerComplete ?? undefined,
    loose: row.offerLoose ?? undefined,
  },
  active: row.active === 1 && row.removed === 0,
  weightOz: row.weightOz,
  updatedAt: row.updatedAt,
});

/** For up to some thousands of ids. */
export async function catalogRowsById(db: Database, ids: readonly string[]): Promise<Map<string, CatalogRow>> {
  const distinct = [...new Set(ids)];
  if (distinct.length === 0) return new Map();
  const rows = await db.selectFrom('catalog').selectAll().where('id', 'in', distinct).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** For up to some thousands of SKUs. Removed items are among them. */
export async function catalogRowsBySku(db: Database, skus: readonly string[]): Promise<Map<string, CatalogRow>> {
  if (skus.length === 0) return new Map();
  const rows = await db.selectFrom('catalog').selectAll().where('sku', 'in', skus).execute();
  return new Map(rows.map((row) => [row.sku, row]));
}

export async function findItem(db: Database, key: { id: string } | { sku: string }): Promise<CatalogRow> {
  const row = await db
    .selectFrom('catalog')
    .selectAll()
    .where((eb) => eb.and({ ...key, removed: 0 }))
    .executeTakeFirst();
  if (!row) throw notFound('item');
  return row;
}

const PAGE_ROWS = 2000;

/** The whole catalog in the order in which it was added, with the share that has been read after each page. */
export async function* catalogPages(db: Database): AsyncGenerator<{ rows: CatalogRow[]; share: number }> {
  const { total } = await db
    .selectFrom('catalog')
    .select(db.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  for (let after = '', read = 0; ; ) {
    const page = db.selectFrom('catalog').selectAll().where('id', '>', after).orderBy('id').limit(PAGE_ROWS);
    const rows = await page.execute();
    const last = rows.at(-1);
    if (!last) return;
    after = last.id;
    read += rows.length;
    yield { rows: rows.filter((row) => !row.removed), share: read / total };
  }
}
