import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { toCatalogItem } from '../catalog/items';
import type { Installation } from '../context';
import { readFact } from '../database/facts';
import { CatalogIndex } from './catalog-index';
import { changedRows, unpackRow } from './changed-rows';
import { MissTally } from './miss-tally';
import { NICKNAMES_EDITION, storedNicknames } from './nicknames';
import { readSavedIndex, writeSavedIndex } from './saved-index';
import { restoreState, stateOf } from './storage/state';

/** A few milliseconds of work, after which waiting requests get their turn. */
const SLICE = 500;

/** Fewer rows than this are read from the database in no time. */
export const ROWS_WORTH_SAVING = 5000;

/** The index, kept in step with the database whichever process writes to it. */
export class LiveCatalog extends CatalogIndex {
  readonly misses = new MissTally();
  private lastRow: string | undefined;
  private unsavedRows = 0;
  private nicknamesEdition: string | undefined = 'unread';
  private queue: Promise<void> = Promise.resolve();

  constructor(private readonly installation: Installation) {
    super();
  }

  /** The first filling: from the copy on disk where there is one, then from the database. */
  async load(): Promise<void> {
    const saved = await readSavedIndex(this.installation);
    if (saved) restoreState(this.storage, saved.state);
    this.lastRow = saved?.lastRow;
    await this.inTurn(() => this.catchUp());
  }

  /** Resolves once the index holds everything that was committed before the call. */
  refresh(): Promise<void> {
    return this.inTurn(async () => {
      await this.catchUp();
      await this.catchUpTitles();
    });
  }

  /** Renews the copy on disk, if much has changed. Searches go on meanwhile. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      if (this.lastRow === undefined || this.unsavedRows < ROWS_WORTH_SAVING) return;
      this.unsavedRows = 0;
      await this.catchUpTitles();
      await writeSavedIndex(this.installation, { lastRow: this.lastRow, state: stateOf(this.storage) });
    });
  }

  /** Rows are kept as the database sent them, which is smaller than an item's JSON and costs nothing to make. */
  protected override unpack(packed: string): CatalogItem {
    return toCatalogItem(unpackRow(packed));
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(task, task);
    return this.queue;
  }

  private async catchUpTitles(): Promise<void> {
    while (this.keyTitles(SLICE)) await letOthersRun();
  }

  private async catchUp(): Promise<void> {
    const { db } = this.installation;
    const edition = await readFact(db, NICKNAMES_EDITION);
    if (edition !== this.nicknamesEdition) this.setNicknames(await storedNicknames(db));
    this.nicknamesEdition = edition;

    for (;;) {
      const rows = await changedRows(db, this.lastRow, SLICE);
      for (const packed of rows) {
        const row = unpackRow(packed);
        if (row.removed) this.remove(row.id);
        else this.put(toCatalogItem(row), packed);
      }
      this.lastRow = rows.at(-1) ?? this.lastRow;
      this.unsavedRows += rows.length;
      if (rows.length < SLICE) return;
      await letOthersRun();
    }
  }
}
