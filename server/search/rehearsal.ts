import type { Instant } from '@toyback/core/api/fields';
import type { Announcement } from '../catalog/changes/announcement';
import type { Field } from '../catalog/tables';
import type { Installation } from '../context';
import { after, HOUR } from '../time';
import { CatalogCopy, MANY_ROWS } from './catalog-copy';
import { comingRows } from './changed-rows';

const WORDED: Field[] = ['name', 'number', 'series', 'brand', 'year', 'category', 'removed'];

/** Where no word changes, fewer rows than this are taken in within a second or so, and need no second index. */
const MANY_PRICES = 200_000;

/** Loading a saved index costs about as much as taking in one row for this many of its items. */
const ITEMS_LOADED_FOR_A_ROW = 20;

/** A writer that has not committed after so long has died. */
const PATIENCE = HOUR;

export function isWorthRehearsing(change: Announcement, catalogSize: number, now: Instant): boolean {
  const fewest = change.fields.some((field) => WORDED.includes(field)) ? MANY_ROWS : MANY_PRICES;
  return change.size >= Math.max(fewest, catalogSize / ITEMS_LOADED_FOR_A_ROW) && now < after(change.at, PATIENCE);
}

/**
 * Builds a second index, as the catalog will be after a large change, while the change is still being written.
 * The change can then be shown whole as soon as it is committed.
 */
export class Rehearsal {
  /** Nothing where it failed or was abandoned: the change is then read in the ordinary way. */
  readonly result: Promise<CatalogCopy | undefined>;
  private isAbandoned = false;

  constructor(
    installation: Installation,
    readonly announcement: Announcement,
  ) {
    this.result = this.build(installation).catch((err: unknown) => {
      installation.log.warn({ err }, 'could not prepare for a change to the catalog');
      return undefined;
    });
  }

  async abandon(): Promise<void> {
    this.isAbandoned = true;
    await this.result;
  }

  private async build(installation: Installation): Promise<CatalogCopy | undefined> {
    const copy = new CatalogCopy(installation);
    await copy.load();
    let lastId = '';
    await copy.takeIn(async (limit) => {
      const rows = this.isAbandoned ? [] : await comingRows(installation.db, this.announcement, lastId, limit);
      lastId = rows.at(-1)?.row.id ?? lastId;
      return rows;
    });
    return this.isAbandoned ? undefined : copy;
  }
}
