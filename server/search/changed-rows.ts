import { type AliasedRawBuilder, sql } from 'kysely';
import type { CatalogRow } from '../catalog/tables';
import { isPostgres } from '../database/open';
import type { Database } from '../database/tables';

// Rows travel packed, each as one JSON array: the drivers take twice as long to hand over separate columns.

/** What an item is made from, and where its row stands among the changes. */
const rowFrom = (values: unknown[]) =>
  ({
    id: values[0],
    sku: values[1],
    name: values[2],
    brand: values[3],
    category: values[4],
    series: values[5],
    number: values[6],
    year: values[7],
    barcodes: values[8],
    imageUrl: values[9],
    offerSealed: values[10],
    offerComplete: values[11],
    offerLoose: values[12],
    active: values[13],
    weightOz: values[14],
    updatedAt: values[15],
    removed: values[16],
    revision: values[17],
  }) as CatalogRow;

const COLUMNS = sql.raw(
  Object.keys(rowFrom([]))
    .map((column) => `"${column}"`)
    .join(', '),
);

const packed = (db: Database): AliasedRawBuilder<string, 'packed'> =>
  sql<string>`cast(${sql.raw(isPostgres(db) ? 'json_build_array' : 'json_array')}(${COLUMNS}) as text)`.as('packed');

export const unpackRow = (row: string): CatalogRow => rowFrom(JSON.parse(row));

export async function packedRow(db: Database, id: string): Promise<string | undefined> {
  return (await db.selectFrom('catalog').select(packed(db)).where('id', '=', id).executeTakeFirst())?.packed;
}

/** The rows that follow `lastRow` in the order of their changes. */
export async function changedRows(db: Database, lastRow: string | undefined, limit: number): Promise<string[]> {
  const { revision, id } = lastRow === undefined ? { revision: -1, id: '' } : unpackRow(lastRow);
  const rows = await db
    .selectFrom('catalog')
    .select(packed(db))
    .where((eb) => eb(eb.refTuple('revision', 'id'), '>', eb.tuple(revision, id)))
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => row.packed);
}
