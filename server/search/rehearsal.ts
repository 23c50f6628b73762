import { setTimeout as sleep } from 'node:timers/promises';
import type { Instant } from '@toyback/core/api/fields';
import type { Announcement } from '../catalog/changes/announcement';
import { diffsOf } from '../catalog/changes/diffs';
import type { Installation } from '../context';
import { after, MINUTE } from '../time';
import { CatalogCopy, MANY_ROWS } from './catalog-copy';
import { comingRows } from './changed-rows';

/** Fewer rows than this are taken in within a second, so a second index is built for them only where it is small. */
const SLOW_ROWS = 50_000;

/** After so long, a preview has been left, or its writer has died. */
const PATIENCE = 15 * MINUTE;

const PAUSE_MS = 50;

export const isWorthRehearsing = ({ size, at }: Announcement, catalogSize: number, now: Instant): boolean =>
  size >= Math.max(MANY_ROWS, Math.min(SLOW_ROWS, catalogSize / 2)) && now < after(at, PATIENCE);

/**
 * Builds a second index, as the catalog will be after a large change, while that is still being drafted and written.
 * The change can then be shown whole as soon as it is committed.
 */
export class Rehearsal {
  private readonly result: Promise<CatalogCopy | undefined>;
  private isWhole: boolean;
  private isAbandoned = false;
  private lastId = '';
  private taken = 0;

  constructor(
    private readonly installation: Installation,
    readonly announcement: Announcement,
  ) {
    this.isWhole = announcement.isWhole;
    this.result = this.build().catch((err: unknown) => {
      installation.log.warn({ err }, 'could not prepare for a change to the catalog');
      return undefined;
    });
  }

  /** Whether `news` is of this very change. */
  hears(news: Announcement | undefined): boolean {
    if (news?.draftId !== this.announcement.draftId || news.revision !== this.announcement.revision) return false;
    this.isWhole ||= news.isWhole;
    return true;
  }

  /** For a draft that is whole. Nothing where the rehearsal failed: the change is then read in the ordinary way. */
  finish(): Promise<CatalogCopy | undefined> {
    this.isWhole = true;
    return this.result;
  }

  async abandon(): Promise<void> {
    this.isAbandoned = true;
    await this.result;
  }

  private async build(): Promise<CatalogCopy | undefined> {
    const copy = new CatalogCopy(this.installation);
    await copy.load();
    while (!this.isWhole && !this.isAbandoned) {
      await this.readOn(copy);
      await sleep(PAUSE_MS);
    }
    await this.readOn(copy);
    // A file in another order than the catalog's puts diffs behind those that were already read.
    if (!this.isAbandoned && this.taken < (await this.countDiffs())) {
      this.lastId = '';
      await this.readOn(copy);
    }
    return this.isAbandoned ? undefined : copy;
  }

  private readOn(copy: CatalogCopy): Promise<void> {
    return copy.takeIn(async (limit) => {
      const { db } = this.installation;
      const rows = this.isAbandoned ? [] : await comingRows(db, this.announcement, this.lastId, limit);
      this.lastId = rows.at(-1)?.row.id ?? this.lastId;
      this.taken += rows.length;
      return rows;
    });
  }

  private async countDiffs(): Promise<number> {
    const counting = diffsOf(this.installation.db, this.announcement.draftId).select((eb) =>
      eb.fn.countAll<number>().as('count'),
    );
    return (await counting.executeTakeFirstOrThrow()).count;
  }
}
