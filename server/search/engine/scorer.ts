import { withRoom } from '../storage/with-room';
import { COST, FIELD_COST, UNTYPED_COST, untypedNameCost } from './costs';
import { Placement, type Search } from './placement';
import { MAX_WORDS } from './query-words';
import type { Reading } from './readings';
import { fieldIn, MINOR, NUMBER, roleIn, termIn } from './tokens';
import type { WordIndex } from './word-index';

/** Marks a term that only follows another in a phrase. */
const IN_TAIL = 1 << MAX_WORDS;

const maskOf = (from: number, to: number): number => (1 << to) - (1 << from);

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Costs items against one search at a time. Most are turned away by a single pass over their tokens. */
export class Scorer {
  private readonly placement = new Placement();
  /** By term: the typed words that it can answer, its cheapest reading, and its place in `readingLists`. */
  private masks: Int32Array = new Int32Array(1024);
  private leastCosts: Int32Array = new Int32Array(1024);
  private listNumbers: Int32Array = new Int32Array(1024);
  private readingLists: Reading[][] = [];
  private readings: Reading[] = [];
  private required = 0;
  /** Its bit, unless it is a filler. Being unfinished, it has the most readings and the widest range of costs. */
  private lastWord = 0;
  private maxSkips = 0;
  private unskippable = 0;

  constructor(private readonly index: WordIndex) {}

  get isExhausted(): boolean {
    return this.placement.isExhausted;
  }

  begin(search: Search): void {
    const { readings, wordCount, skipping } = search;
    for (const { heads, tail } of this.readings) {
      for (const term of heads) this.masks[term] = this.listNumbers[term] = 0;
      for (const term of tail) this.masks[term] = 0;
    }
    this.masks = withRoom(this.masks, this.index.vocabulary.size);
    this.leastCosts = withRoom(this.leastCosts, this.index.vocabulary.size);
    this.listNumbers = withRoom(this.listNumbers, this.index.vocabulary.size);
    this.readingLists = [[]];
    this.readings = readings;
    for (const reading of readings) this.mark(reading);
    this.required = maskOf(0, wordCount) & ~skipping.fillers;
    this.lastWord = this.required & (1 << (wordCount - 1));
    this.maxSkips = skipping.maxSkips;
    this.unskippable = this.required & ~skipping.skippable;
    this.placement.beginSearch(this.index.tokens.values, search);
  }

  /** More than `ceiling` where the item does not fit that well, or at all. Its readings cost at least `readingCost`. */
  costOf(slot: number, readingCost: number, ceiling: number): number {
    const { masks, required, lastWord } = this;
    const tokens = this.index.tokens.values;
    const start = this.index.tokens.start(slot);
    const end = this.index.tokens.end(slot);
    let answeredByName = 0;
    let untyped = 0;
    let answeredElsewhere = 0;
    let hasNumber = false;
    let fieldCost: number = COST.year;
    let lastWordCost: number = COST.skippedWord;
    for (let at = start; at < end; at++) {
      const token = tokens[at] ?? 0;
      const mask = masks[termIn(token)] ?? 0;
      const role = roleIn(token);
      if (mask === 0) {
        untyped += UNTYPED_COST[role] ?? 0;
        continue;
      }
      if (mask & lastWord) lastWordCost = Math.min(lastWordCost, this.leastCosts[termIn(token)] ?? 0);
      if (role <= MINOR) answeredByName |= mask;
      else {
        answeredElsewhere |= mask;
        fieldCost = Math.min(fieldCost, FIELD_COST[role] ?? 0);
      }
      if (role === NUMBER && roleIn(tokens[at - 1] ?? 0) !== NUMBER) hasNumber = true;
    }
    const answered = answeredByName | answeredElsewhere;
    if (this.unskippable & ~answered) return ceiling + 1;
    const skips = countBits(required & ~answered);
    if (skips > this.maxSkips) return ceiling + 1;

    let atLeast = skips * COST.skippedWord + Math.max(readingCost, answered & lastWord ? lastWordCost : 0);
    if (required & answered & ~answeredByName) atLeast += fieldCost;
    if (!hasNumber || answeredByName & required & ~answeredElsewhere) atLeast += untypedNameCost(untyped);
    return atLeast > ceiling ? atLeast : this.place(start, end, ceiling);
  }

  private mark(reading: Reading): void {
    const { masks, leastCosts, listNumbers, readingLists } = this;
    const mask = maskOf(reading.from, reading.to);
    // A short prefix has thousands of terms, nearly all with the same earlier readings, so they share one longer list.
    const extended: number[] = [];
    for (const term of reading.heads) {
      masks[term] = (masks[term] ?? 0) | mask;
      const earlier = listNumbers[term] ?? 0;
      leastCosts[term] = earlier === 0 ? reading.cost : Math.min(reading.cost, leastCosts[term] ?? 0);
      extended[earlier] ??= readingLists.push([...(readingLists[earlier] ?? []), reading]) - 1;
      listNumbers[term] = extended[earlier];
    }
    for (const term of reading.tail) masks[term] = (masks[term] ?? 0) | IN_TAIL;
  }

  private place(start: number, end: number, ceiling: number): number {
    const tokens = this.index.tokens.values;
    this.placement.beginItem(start, end);
    for (let at = start; at < end; at++) {
      const list = this.listNumbers[termIn(tokens[at] ?? 0)] ?? 0;
      if (list === 0) continue;
      for (const reading of this.readingLists[list] ?? []) {
        if (this.follows(reading.tail, at, end)) this.placement.addHit(reading, at);
      }
    }
    return this.placement.cheapest(ceiling);
  }

  private follows(tail: number[], head: number, end: number): boolean {
    const tokens = this.index.tokens.values;
    if (head + tail.length >= end) return false;
    for (let part = 0; part < tail.length; part++) {
      const token = tokens[head + 1 + part] ?? 0;
      if (termIn(token) !== tail[part] || fieldIn(token) !== fieldIn(tokens[head] ?? 0)) return false;
    }
    return true;
  }
}
