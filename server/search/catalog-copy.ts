import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Instant } from '@toyback/core/api/fields';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { toCatalogItem } from '../catalog/items';
import type { CatalogRow } from '../catalog/tables';
import type { Installation } from '../context';
import { CatalogIndex } from './catalog-index';
import { changedRows, type TravellingRow, unpackRow } from './changed-rows';
import { readSavedIndex, writeSavedIndex } from './saved-index';

/** A few milliseconds of work, after which waiting requests get their turn. */
const SLICE = 500;

/** Fewer rows than this are read from the database in no time. */
export const MANY_ROWS = 5000;

/** An index of the database's catalog, as far as one of its changes. Its tasks must not overlap. */
export class CatalogCopy extends CatalogIndex {
  private lastRow: CatalogRow | undefined;
  private unsavedRows = 0;
  /** By revision, for the rows that were taken in before they were committed. */
  private commitTimes = new Map<number, Instant>();

  constructor(protected readonly installation: Installation) {
    super();
  }

  /** The first filling: from the copy on disk where there is one, then from the database. */
  async load(): Promise<void> {
    const saved = await readSavedIndex(this.installation);
    if (saved) ({ state: this.state, lastRow: this.lastRow, commitTimes: this.commitTimes } = saved);
    await this.catchUp();
  }

  /** Takes in rows a slice at a time, in the order of their changes, until a slice comes short. */
  async takeIn(nextSlice: (limit: number) => Promise<TravellingRow[]>): Promise<void> {
    for (;;) {
      const rows = await nextSlice(SLICE);
      for (const { row, packed } of rows) {
        if (row.removed) this.remove(row.id);
        else this.put(toCatalogItem(row), packed);
        this.lastRow = row;
      }
      this.unsavedRows += rows.length;
      if (rows.length < SLICE) return;
      await letOthersRun();
    }
  }

  protected catchUp(): Promise<void> {
    return this.takeIn((limit) => changedRows(this.installation.db, this.lastRow, limit));
  }

  /** Unlike the other tasks, this one may overlap any. */
  protected async catchUpTitles(): Promise<void> {
    while (this.titles.keySome(SLICE)) await letOthersRun();
  }

  /** Takes over, in an instant, a copy whose last change has now been committed. `other` must not be used again. */
  protected become(other: CatalogCopy, committedAt: Instant): void {
    ({ state: this.state, commitTimes: this.commitTimes, unsavedRows: this.unsavedRows } = other);
    this.lastRow = other.lastRow && { ...other.lastRow, updatedAt: committedAt };
    if (this.lastRow) this.commitTimes.set(this.lastRow.revision, committedAt);
  }

  protected async saveIfMuchChanged(): Promise<void> {
    if (this.lastRow === undefined || this.unsavedRows < MANY_ROWS) return;
    this.unsavedRows = 0;
    await this.catchUpTitles();
    await writeSavedIndex(this.installation, {
      lastRow: this.lastRow,
      commitTimes: this.commitTimes,
      state: this.state,
    });
  }

  /** Rows are kept as the database sent them, which is smaller than an item's JSON and costs nothing to make. */
  protected override unpack(packed: string): CatalogItem {
    const row = unpackRow(packed);
    row.updatedAt ||= this.commitTimes.get(row.revision) ?? '';
    return toCatalogItem(row);
  }
}
