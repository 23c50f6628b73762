import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ImportSummary } from '@toyback/core/collection/import';
import { fromJson, type Json, toJson } from '../database/columns';
import type { Database } from '../database/tables';
import { snapshot } from '../database/transact';
import type { Rows } from './holding';
import type { StoredItem } from './tables';

export interface StoredImport {
  summary: ImportSummary;
  pages: Json<Rows<StoredItem>>[];
}

export async function summaryOf(db: Database, userId: string): Promise<ImportSummary | null> {
  const row = await db.selectFrom('imports').select('summary').where('userId', '=', userId).executeTakeFirst();
  return row ? fromJson(row.summary) : null;
}

/** With every page, or just the one asked for. */
export const readImport = (outer: Database, userId: string, page?: number): Promise<StoredImport | undefined> =>
  snapshot(outer, async (db) => {
    const summary = await summaryOf(db, userId);
    if (!summary) return undefined;
    const all = db.selectFrom('importPages').select('content').where('userId', '=', userId);
    const rows = await (page === undefined ? all.orderBy('page') : all.where('page', '=', page)).execute();
    return { summary, pages: rows.map(({ content }) => content) };
  });

export async function deleteImport(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('importPages').where('userId', '=', userId).execute();
  await db.deleteFrom('imports').where('userId', '=', userId).execute();
}

export async function replaceImport(db: Database, userId: string, { summary, pages }: StoredImport): Promise<void> {
  await deleteImport(db, userId);
  await db
    .insertInto('imports')
    .values({ userId, summary: toJson(summary) })
    .execute();
  for (const [at, content] of pages.entries()) {
    await db
      .insertInto('importPages')
      .values({ userId, page: at + 1, content })
      .execute();
    await letOthersRun();
  }
  const { service } = summary;
  if (!service) return;
  await db
    .updateTable('importLinks')
    .set({ lastImportAt: summary.importedAt })
    .where((eb) => eb.and({ userId, service }))
    .execute();
}
