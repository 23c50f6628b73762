import { conflict } from '@toyback/core/api/refusal';
import { fromJson } from '../../database/columns';
import type { Database } from '../../database/tables';
import { draftRules } from '../../pricing/reprice';
import { catalogRowsById } from '../items';
import type { CatalogRow, Diff, Field } from '../tables';
import { fieldsOf, PRICE_FIELDS } from '../values';
import { diffsIn, type Range, rangesOf } from './diffs';
import type { Draft } from './draft';
import { effectOf } from './moves';
import { type Drafted, undoableChange } from './records';

const OFFERS: Field[] = Object.values(PRICE_FIELDS).map(({ offer }) => offer);
const AUTOMATIC: Field[] = [...OFFERS, ...Object.values(PRICE_FIELDS).map(({ market }) => market)];

/** Those that still stand: a change and its undo cancel out. */
const changesAfter = (db: Database, { revision }: Drafted) =>
  db
    .selectFrom('catalogChanges as later')
    .where('later.revision', '>', revision)
    .where('undoneBy', 'is', null)
    .where('kind', '!=', 'undo');

async function fieldsChangedSince(db: Database, change: Drafted, range: Range): Promise<Map<string, Set<Field>>> {
  const diffs = await changesAfter(db, change)
    .innerJoin('catalogDiffs as diffs', 'diffs.draftId', 'later.draftId')
    .select(['diffs.itemId', 'diff'])
    .where('kind', '!=', 'rules')
    .where('diffs.itemId', '>', range.after)
    .where('diffs.itemId', '<=', range.last)
    .execute();
  const fields = new Map<string, Set<Field>>();
  for (const { itemId, diff } of diffs) {
    fields.set(itemId, new Set([...(fields.get(itemId) ?? []), ...fieldsOf(fromJson(diff))]));
  }
  return fields;
}

/** Puts back each value that nobody has changed since. Offers are not put back but worked out, by today's rules. */
function revert(draft: Draft, item: CatalogRow, diff: Diff, since: Set<Field>): void {
  const values = { ...item };
  let kept = false;
  if (effectOf(diff) === 'added') {
    kept = [...since].some((field) => !AUTOMATIC.includes(field));
    if (!kept) values.removed = 1;
  } else {
    for (const field of fieldsOf(diff).filter((each) => !OFFERS.includes(each))) {
      if (since.has(field)) kept = true;
      else Object.assign(values, { [field]: diff[field]?.[0] });
    }
  }
  if (kept) {
    draft.tally.counts.kept++;
    draft.tally.warn({ line: null, sku: item.sku, message: 'It was changed again since, and the later change stays.' });
  }
  draft.propose(item, values);
}

export async function draftUndo(draft: Draft, changeId: string): Promise<void> {
  const { db } = draft;
  const change = await undoableChange(db, changeId);
  const { rules, counts } = fromJson(change.preview);
  if (rules) {
    if (await changesAfter(db, change).select('id').where('kind', '=', 'rules').executeTakeFirst()) {
      throw conflict('rules_changed', 'The rules have been changed again since. Undo the later change first.');
    }
    return draftRules(draft, rules.before);
  }

  let done = 0;
  for await (const range of rangesOf(db, change.draftId, 2000)) {
    const diffs = await diffsIn(db, change.draftId, range);
    const items = await catalogRowsById(
      db,
      diffs.map(({ itemId }) => itemId),
    );
    const since = await fieldsChangedSince(db, change, range);
    for (const { itemId, diff } of diffs) {
      const item = items.get(itemId);
      if (item && !item.removed) revert(draft, item, fromJson(diff), since.get(itemId) ?? new Set());
    }
    done += range.size;
    await draft.save(done / (counts.added + counts.changed));
  }
}
