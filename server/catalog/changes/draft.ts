import type { Preview } from '@toyback/core/catalog/changes';
import type { PricingRule } from '@toyback/core/pricing/rules';
import { toJson } from '../../database/columns';
import { newId } from '../../database/ids';
import { renewStatistics } from '../../database/statistics';
import type { Database } from '../../database/tables';
import type { CatalogRow, Field, Values } from '../tables';
import { ABSENT, diffOf, listOf, reprice } from '../values';
import { type ItemDiff, insertDiffs } from './diffs';
import { Tally } from './tally';

/** Each write waits for the disk, and holds up other writers for some hundredths of a second. */
const ROWS_A_WRITE = 8000;

/** Hears how far some work has come, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** A change being worked out. It is saved in short transactions, apart from the catalog, so it holds nobody up. */
export class Draft {
  readonly tally = new Tally();
  readonly fields = new Set<Field>();
  #rulesBefore?: PricingRule[];
  #unsaved: ItemDiff[] = [];
  #writing?: Promise<void>;
  #written = 0;

  constructor(
    readonly db: Database,
    public rules: PricingRule[],
    /** Null for a dry run, which stores nothing. */
    private readonly id: string | null,
    private readonly onProgress: OnProgress,
  ) {}

  /** Makes the rules part of the change. The caller then proposes every item. */
  replaceRules(rules: PricingRule[]): void {
    this.#rulesBefore = this.rules;
    this.rules = rules;
  }

  /** Notes that an item is to have these values, and the offers that follow from them. Once for each item. */
  propose(stored: CatalogRow | undefined, values: Values): void {
    reprice(values, this.rules);
    const diff = diffOf(stored ?? ABSENT, values);
    if (!diff) {
      this.tally.counts.unchanged++;
      return;
    }
    this.tally.count(values, diff);
    for (const field in diff) this.fields.add(field as Field);
    if (this.id) this.#unsaved.push(stored ? [stored.id, toJson(diff)] : [newId('itm'), toJson(listOf(values))]);
  }

  /** Call after every few thousand proposals. PostgreSQL stores them while the next are worked out. */
  async save(share: number): Promise<void> {
    while (this.#unsaved.length >= ROWS_A_WRITE) await this.#beginWrite();
    this.onProgress(Math.min(share, 1));
  }

  async #beginWrite(): Promise<void> {
    await this.#writing;
    if (!this.id) return;
    const diffs = this.#unsaved.splice(0, ROWS_A_WRITE);
    this.#written += diffs.length;
    this.#writing = insertDiffs(this.db, this.id, diffs);
    // The next write, or `finish`, throws it.
    this.#writing.catch(() => {});
  }

  async finish(): Promise<Preview> {
    while (this.#unsaved.length > 0) await this.#beginWrite();
    await this.#writing;
    if (this.#written >= ROWS_A_WRITE) await renewStatistics(this.db, 'catalogDiffs', ['draftId', 'itemId']);
    this.onProgress(1);
    return { ...this.tally.preview(), rules: this.#rulesBefore && { before: this.#rulesBefore, after: this.rules } };
  }
}
