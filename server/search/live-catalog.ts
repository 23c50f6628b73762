import { setImmediate as letOthersRun } from 'node:timers/promises';
import { toCatalogItem } from '../catalog/items';
import { readFact } from '../database/facts';
import type { Database } from '../database/tables';
import { CatalogIndex } from './catalog-index';
import { changedRows, type Position } from './changed-rows';
import { MissTally } from './miss-tally';
import { NICKNAMES_EDITION, storedNicknames } from './nicknames';

/** A few milliseconds of work, after which waiting requests get their turn. */
const SLICE = 500;

/** The index, kept in step with the database whichever process writes to it. */
export class LiveCatalog extends CatalogIndex {
  readonly misses = new MissTally();
  private position: Position = { revision: -1, id: '' };
  private nicknamesEdition: string | undefined = 'unread';
  private last: Promise<void> = Promise.resolve();

  constructor(private readonly db: Database) {
    super();
  }

  /** Resolves once the index holds everything that was committed before the call. */
  refresh(): Promise<void> {
    const catchUp = (): Promise<void> => this.catchUp();
    this.last = this.last.then(catchUp, catchUp);
    return this.last;
  }

  private async catchUp(): Promise<void> {
    const edition = await readFact(this.db, NICKNAMES_EDITION);
    if (edition !== this.nicknamesEdition) this.setNicknames(await storedNicknames(this.db));
    this.nicknamesEdition = edition;

    for (;;) {
      const rows = await changedRows(this.db, this.position, SLICE);
      for (const row of rows) {
        if (row.removed) this.remove(row.id);
        else this.put(toCatalogItem(row));
      }
      this.position = rows.at(-1) ?? this.position;
      if (rows.length < SLICE) return;
      await letOthersRun();
    }
  }
}
