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
