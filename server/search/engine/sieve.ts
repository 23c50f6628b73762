import type { IntLists } from '../storage/int-lists';
import { ENTRY_COST } from './costs';
import { type Lead, ownCostOf } from './leads';
import { fieldPosted, slotIn } from './word-index';

/** A mark has a bit for each field in which the item has the word, and above those its least extra cost. */
const FIELD_BITS = 8;
const EVERY_FIELD = (1 << FIELD_BITS) - 1;
const MAX_COST = 0xff;

/** So many postings can be marked in the time that one item is scored, and so many slots wiped. */
const MARKS_PER_SCORE = 32;
const WIPES_PER_SCORE = 3200;

const LEAST_FIELD_COST = Int32Array.from({ length: EVERY_FIELD + 1 }, (_, fields) =>
  Math.min(...ENTRY_COST.filter((_, field) => fields & (1 << field))),
);

export const hasField = (mark: number, field: number): boolean => (mark & (1 << field)) !== 0;

/** The least that the marked word adds to the cost of an item that has another word in `paidField`. */
export const markCost = (mark: number, paidField: number): number =>
  (mark >> FIELD_BITS) + (hasField(mark, paidField) ? 0 : (LEAST_FIELD_COST[mark & EVERY_FIELD] ?? 0));

/** Notes where each item has a second word of the search, so that most can be turned away without being opened. */
export class Sieve {
  /** The word that is marked. With none, every item passes. */
  word: Lead | undefined;
  private marks = new Uint16Array(0);

  constructor(private readonly postings: IntLists) {}

  /** Takes the first of the words that is quicker to mark than so many items are to score. */
  prepare(words: Lead[], scores: number, slots: number): void {
    this.word = words.find(({ size }) => size / MARKS_PER_SCORE + slots / WIPES_PER_SCORE < scores);
    if (!this.word) return;
    if (this.marks.length < slots) this.marks = new Uint16Array(slots + (slots >> 2));
    else this.marks.fill(0, 0, slots);
    for (const { terms, reading } of this.word.sources.toSorted(
      (a, b) => ownCostOf(a.reading) - ownCostOf(b.reading),
    )) {
      const cost = Math.min(ownCostOf(reading) - this.word.leastCost, MAX_COST);
      for (const term of terms) this.mark(term, cost);
    }
  }

  /** 0 for an item that lacks the word. */
  markOf(slot: number): number {
    return this.word ? (this.marks[slot] ?? 0) : EVERY_FIELD;
  }

  private mark(term: number, cost: number): void {
    const { marks, postings } = this;
    const { values } = postings;
    for (let at = postings.start(term), end = postings.end(term); at < end; at++) {
      const posting = values[at] ?? 0;
      const slot = slotIn(posting);
      marks[slot] = (marks[slot] || cost << FIELD_BITS) | (1 << fieldPosted(posting));
    }
  }
}
