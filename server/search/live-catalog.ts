import { committedAt, isPending, latestAnnouncement } from '../catalog/changes/announcement';
import { readFact } from '../database/facts';
import { CatalogCopy } from './catalog-copy';
import { MissTally } from './miss-tally';
import { NICKNAMES_EDITION, storedNicknames } from './nicknames';
import { isWorthRehearsing, Rehearsal } from './rehearsal';

/** The index, kept in step with the database whichever process writes to it. */
export class LiveCatalog extends CatalogCopy {
  readonly misses = new MissTally();
  private nicknamesEdition: string | undefined = 'unread';
  private rehearsal: Rehearsal | undefined;
  private queue: Promise<void> = Promise.resolve();

  override async load(): Promise<void> {
    await this.inTurn(() => super.load());
    await this.follow();
  }

  /** Resolves once searches find everything that was committed before the call. */
  follow(): Promise<void> {
    return this.inTurn(async () => {
      await this.followNicknames();
      await this.followItems();
    });
  }

  /** Like `follow`, and readies the titles too. */
  async refresh(): Promise<void> {
    await this.follow();
    await this.catchUpTitles();
  }

  /** Renews the copy on disk, if much has changed. Searches go on meanwhile. */
  async save(): Promise<void> {
    await this.catchUpTitles();
    await this.inTurn(() => this.saveIfMuchChanged());
  }

  async stopRehearsing(): Promise<void> {
    const { rehearsal } = this;
    this.rehearsal = undefined;
    await rehearsal?.abandon();
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(task, task);
    return this.queue;
  }

  private async followNicknames(): Promise<void> {
    const { db } = this.installation;
    const edition = await readFact(db, NICKNAMES_EDITION);
    if (edition !== this.nicknamesEdition) this.setNicknames(await storedNicknames(db));
    this.nicknamesEdition = edition;
  }

  private async followItems(): Promise<void> {
    const { installation, rehearsal } = this;
    const { db } = installation;
    const latest = await latestAnnouncement(db);
    const coming = latest && isWorthRehearsing(latest, this.size, installation.now()) ? latest : undefined;
    if (rehearsal?.hears(coming) && (await isPending(db, rehearsal.announcement))) return;
    if (rehearsal) await this.endRehearsal(rehearsal);
    await this.catchUp();
    if (coming && (await isPending(db, coming))) this.rehearsal = new Rehearsal(installation, coming);
  }

  private async endRehearsal(rehearsal: Rehearsal): Promise<void> {
    const at = await committedAt(this.installation.db, rehearsal.announcement);
    const rehearsed = at && (await rehearsal.finish());
    if (rehearsed) this.become(rehearsed, at);
    await this.stopRehearsing();
  }
}
