import { sql } from 'kysely';
import type { CatalogRow } from '../catalog/tables';
import { isPostgres } from '../database/open';
import type { Database } from '../database/tables';

export type Position = Pick<CatalogRow, 'revision' | 'id'>;

/** What an item is made from, and where its row stands among the changes. */
const COLUMNS = [
  'id',
  'sku',
  'name',
  'brand',
  'category',
  'series',
  'number',
  'year',
  'barcodes',
  'imageUrl',
  'offerSealed',
  'offerComplete',
  'offerLoose',
  'active',
  'weightOz',
  'updatedAt',
  'removed',
  'revision',
] as const satisfies (keyof CatalogRow)[];

const BLANK = Object.fromEntries(COLUMNS.map((column) => [column, null]));

function toRow(values: unknown[]): CatalogRow {
  const row: Record<string, unknown> = { ...BLANK };
  COLUMNS.forEach((column, at) => {
    row[column] = values[at];
  });
  return row as CatalogRow;
}

/** The next rows in the order of their changes. Each comes as one JSON text: drivers are slow by the column. */
export async function changedRows(db: Database, after: Position, limit: number): Promise<CatalogRow[]> {
  const toArray = sql.raw(isPostgres(db) ? 'json_build_array' : 'json_array');
  const rows = await db
    .selectFrom('catalog')
    .select(sql<string>`cast(${toArray}(${sql.join(COLUMNS.map((column) => sql.ref(column)))}) as text)`.as('values'))
    .where((eb) => eb(eb.refTuple('revision', 'id'), '>', eb.tuple(after.revision, after.id)))
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ values }) => toRow(JSON.parse(values)));
}
