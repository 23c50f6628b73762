import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Instant } from '@toyback/core/api/fields';
import type { CatalogRow } from '../catalog/tables';
import type { Installation } from '../context';
import { storedRow } from './changed-rows';
import { readState, writeState } from './storage/state-file';

/** A copy of the index on disk, so that a restart reads only the rows that changed since. It can be deleted freely. */
export interface SavedIndex {
  /** The last row that it holds, as `changedRows` gave it. */
  lastRow: CatalogRow;
  commitTimes: Map<number, Instant>;
  state: unknown[];
}

export const savedIndexFile = (dataDir: string): string => join(dataDir, 'search-index.cache');

/** Once built, this file holds the index's code and names the rest by their digests, so a new release starts afresh. */
const programDigest = async (): Promise<string> =>
  createHash('sha256')
    .update(await readFile(new URL(import.meta.url)))
    .digest('hex');

export async function writeSavedIndex({ config }: Installation, { state, ...notes }: SavedIndex): Promise<void> {
  await writeState(savedIndexFile(config.DATA_DIR), [await programDigest(), notes, ...state]);
}

/** Nothing unless the copy is whole, and was made by this program from this database. */
export async function readSavedIndex({ config, db }: Installation): Promise<SavedIndex | undefined> {
  const [digest, notes, ...state] = await readState(savedIndexFile(config.DATA_DIR)).catch(() => []);
  if (digest !== (await programDigest())) return undefined;
  const saved = { ...(notes as Omit<SavedIndex, 'state'>), state };
  // After a restore from a backup, revisions are used again for other changes. The same row with the same time is not.
  return isDeepStrictEqual(await storedRow(db, saved.lastRow.id), saved.lastRow) ? saved : undefined;
}
