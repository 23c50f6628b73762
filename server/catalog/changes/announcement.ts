import type { Instant } from '@toyback/core/api/fields';
import { type Fact, readFact, writeFact } from '../../database/facts';
import type { Database } from '../../database/tables';
import { currentRevision } from '../revision';
import type { Field } from '../tables';

/** What a writer is about to commit, told beforehand so that servers can get their searches ready. It may never come. */
export interface Announcement {
  draftId: string;
  /** How many items it touches, and in which columns. */
  size: number;
  fields: Field[];
  /** What their rows will be stamped with, unless another change comes first. */
  revision: number;
  at: Instant;
}

const ANNOUNCEMENT: Fact<Announcement> = 'catalog.announcement';

export async function announce(db: Database, change: Omit<Announcement, 'revision'>): Promise<void> {
  await writeFact(db, ANNOUNCEMENT, { ...change, revision: (await currentRevision(db)) + 1 });
}

export const latestAnnouncement = (db: Database): Promise<Announcement | undefined> => readFact(db, ANNOUNCEMENT);

/** While it is pending, the catalog is just as it was when it was announced. */
export async function fateOf(
  db: Database,
  { draftId, revision, at }: Announcement,
): Promise<'pending' | 'committed' | 'overtaken'> {
  if ((await currentRevision(db)) < revision) return 'pending';
  const applied = await db
    .selectFrom('catalogChanges')
    .select('id')
    .where((eb) => eb.and({ draftId, revision, at }))
    .executeTakeFirst();
  return applied ? 'committed' : 'overtaken';
}
