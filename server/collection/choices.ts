import { conflict, notFound } from '@toyback/core/api/refusal';
import { MAX_IMPORT_ROWS } from '@toyback/core/collection/import';
import { catalogRowsById } from '../catalog/items';
import type { Database } from '../database/tables';
import type { Change } from '../database/transact';

/** Catalog item ids by row key. */
export async function choicesAmong(db: Database, userId: string, keys: string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('importChoices')
    .select(['key', 'catalogItemId'])
    .where('userId', '=', userId)
    .where('key', 'in', keys)
    .execute();
  return new Map(rows.map(({ key, catalogItemId }) => [key, catalogItemId]));
}

export async function saveChoice(
  { db }: Change,
  userId: string,
  key: string,
  catalogItemId: string | null,
): Promise<void> {
  await db
    .deleteFrom('importChoices')
    .where((eb) => eb.and({ userId, key }))
    .execute();
  if (catalogItemId === null) return;
  if ((await catalogRowsById(db, [catalogItemId])).size === 0) throw notFound('item');
  const { count } = await db
    .selectFrom('importChoices')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (Number(count) >= MAX_IMPORT_ROWS)
    throw conflict('too_many_choices', 'Remove your import to make room for more choices.');
  await db.insertInto('importChoices').values({ userId, key, catalogItemId }).execute();
}
