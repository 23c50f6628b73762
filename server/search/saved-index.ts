import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Installation } from '../context';
import { packedRow, unpackRow } from './changed-rows';
import { readState, writeState } from './storage/state-file';

/** A copy of the index on disk, so that a restart reads only the rows that changed since. It can be deleted freely. */
export interface SavedIndex {
  /** The last row that it holds, as `changedRows` gave it. */
  lastRow: string;
  state: unknown[];
}

export const savedIndexFile = (dataDir: string): string => join(dataDir, 'search-index.cache');

/** Once built, this file is the whole program, so any new release discards the copies of the last. */
const programDigest = async (): Promise<string> =>
  createHash('sha256')
    .update(await readFile(new URL(import.meta.url)))
    .digest('hex');

export async function writeSavedIndex({ config }: Installation, { lastRow, state }: SavedIndex): Promise<void> {
  await writeState(savedIndexFile(config.DATA_DIR), [await programDigest(), lastRow, ...state]);
}

/** Nothing unless the copy is whole, and was made by this program from this database. */
export async function readSavedIndex({ config, db }: Installation): Promise<SavedIndex | undefined> {
  const [digest, lastRow, ...state] = await readState(savedIndexFile(config.DATA_DIR)).catch(() => []);
  if (digest !== (await programDigest()) || typeof lastRow !== 'string') return undefined;
  // After a restore from a backup, revisions are used again for other changes. The same row with the same time is not.
  return (await packedRow(db, unpackRow(lastRow).id)) === lastRow ? { lastRow, state } : undefined;
}
