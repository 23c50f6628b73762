import type { Announcement } from '../catalog/changes/announcement';
import { diffsOf } from '../catalog/changes/diffs';
import { packedColumns } from '../catalog/items';
import type { CatalogRow, Field, StoredDiff } from '../catalog/tables';
import { FIELDS, fieldsOf } from '../catalog/values';
import { fromJson } from '../database/columns';
import type { Database } from '../database/tables';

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

const NAMES = Object.keys(rowFrom([])) as (keyof CatalogRow)[];

export const unpackRow = (row: string): CatalogRow => rowFrom(JSON.parse(row));

/** A row both ways: to be read, and to be kept. */
export interface TravellingRow {
  row: CatalogRow;
  packed: string;
}

export async function storedRow(db: Database, id: string): Promise<CatalogRow | undefined> {
  const found = await db.selectFrom('catalog').select(packedColumns(db, NAMES)).where('id', '=', id).executeTakeFirst();
  return found && unpackRow(found.packed);
}

/** The rows that follow `last` in the order of their changes. */
export async function changedRows(db: Database, last: CatalogRow | undefined, limit: number): Promise<TravellingRow[]> {
  const { revision, id } = last ?? { revision: -1, id: '' };
  const rows = await db
    .selectFrom('catalog')
    .select(packedColumns(db, NAMES))
    .where((eb) => eb(eb.refTuple('revision', 'id'), '>', eb.tuple(revision, id)))
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ packed }) => ({ row: unpackRow(packed), packed }));
}

const PLACES_IN_LIST = NAMES.map((name) => FIELDS.indexOf(name as Field));
const [ID, UPDATED_AT, REVISION] = [NAMES.indexOf('id'), NAMES.indexOf('updatedAt'), NAMES.indexOf('revision')];

function valuesAfter(diff: StoredDiff, stored: string | null): unknown[] {
  if (Array.isArray(diff)) return PLACES_IN_LIST.map((place) => (place < 0 ? null : diff[place]));
  const values: unknown[] = JSON.parse(stored ?? '[]');
  for (const field of fieldsOf(diff)) if (NAMES.includes(field)) values[NAMES.indexOf(field)] = diff[field]?.[1];
  return values;
}

/** What `changedRows` will give for an announced change, once it is committed, but for the time of that. */
export async function comingRows(
  db: Database,
  { draftId, revision }: Announcement,
  afterId: string,
  limit: number,
): Promise<TravellingRow[]> {
  const diffs = await diffsOf(db, draftId)
    .select(['itemId', 'diff'])
    .select((eb) =>
      eb.selectFrom('catalog').select(packedColumns(db, NAMES)).whereRef('id', '=', 'itemId').as('stored'),
    )
    .where('itemId', '>', afterId)
    .orderBy('itemId')
    .limit(limit)
    .execute();
  return diffs.map(({ itemId, diff, stored }) => {
    const values = valuesAfter(fromJson(diff), stored);
    values[ID] = itemId;
    values[UPDATED_AT] = '';
    values[REVISION] = revision;
    return { row: rowFrom(values), packed: JSON.stringify(values) };
  });
}
