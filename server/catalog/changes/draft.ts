import type { Preview } from '@toyback/core/catalog/changes';
import type { PricingRule } from '@toyback/core/pricing/rules';
import { toJson } from '../../database/columns';
import { newId } from '../../database/ids';
import type { Database, Tables } from '../../database/tables';
import type { CatalogRow, Field, Values } from '../tables';
import { ABSENT, diffOf, reprice } from '../values';
import { Tally } from './tally';

const MAX_ROWS_AT_ONCE = 5000;

/** Hears how far some work has come, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** A change being worked out. It is saved in short transactions, apart from the catalog, so it holds nobody up. */
export class Draft {
  readonly tally = new Tally();
  readonly fields = new Set<Field>();
  #rulesBefore?: PricingRule[];
  #unsaved: Omit<Tables['catalogDiffs'], 'draftId'>[] = [];
  #saving?: Promise<void>;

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
    if (this.id) this.#unsaved.push({ itemId: stored?.id ?? newId('itm'), diff: toJson(diff) });
  }

  /** Call after every few thousand proposals. PostgreSQL stores them while the next are worked out. */
  async save(share: number): Promise<void> {
    await this.#saving;
    this.#saving = this.#store();
    // The next call, or `finish`, throws it.
    this.#saving.catch(() => {});
    this.onProgress(Math.min(share, 1));
  }

  async #store(): Promise<void> {
    const draftId = this.id;
    while (draftId && this.#unsaved.length > 0) {
      const rows = this.#unsaved.splice(0, MAX_ROWS_AT_ONCE).map((row) => ({ draftId, ...row }));
      await this.db.insertInto('catalogDiffs').values(rows).execute();
    }
  }

  async finish(): Promise<Preview> {
    await this.save(1);
    await this.#saving;
    return { ...this.tally.preview(), rules: this.#rulesBefore && { before: this.#rulesBefore, after: this.rules } };
  }
}
