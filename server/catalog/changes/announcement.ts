import type { Instant } from '@toyback/core/api/fields';
import { type Fact, readFact, writeFact } from '../../database/facts';
import type { Database } from '../../database/tables';
import { currentRevision } from '../revision';

/** A large change that may soon be committed, told beforehand so that servers can get their searches ready. */
export interface Announcement {
  draftId: string;
  /** How many items it touches so far. */
  size: number;
  /** False while its draft is still growing. */
  isWhole: boolean;
  /** What its rows will be stamped with, unless another change comes first. */
  revision: number;
  at: Instant;
}

const ANNOUNCEMENT: Fact<Announcement> = 'catalog.announcement';

export async function announce(db: Database, change: Omit<Announcement, 'revision'>): Promise<void> {
  await writeFact(db, ANNOUNCEMENT, { ...change, revision: (await currentRevision(db)) + 1 });
}

export const latestAnnouncement = (db: Database): Promise<Announcement | undefined> => readFact(db, ANNOUNCEMENT);

/** While it is, the catalog is just as it was when the change was announced. */
export const isPending = async (db: Database, { revision }: Announcement): Promise<boolean> =>
  (await currentRevision(db)) < revision;

/** Nothing unless the change was committed just as it was announced. */
export async function committedAt(db: Database, { draftId, revision }: Announcement): Promise<Instant | undefined> {
  const applied = await db
    .selectFrom('catalogChanges')
    .select('at')
    .where((eb) => eb.and({ draftId, revision }))
    .executeTakeFirst();
  return applied?.at;
}
