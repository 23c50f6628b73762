import { COST, FIELD_COST, UNTYPED_COST, untypedNameCost, untypedNameCostByNumber } from './costs';
import type { Reading } from './readings';
import { ASIDE, fieldIn, MAX_TOKENS, NAME, NUMBER, roleIn, SERIES } from './tokens';

/** Words that repeat in both the search and the name can be paired in very many ways. The first few will do. */
const MAX_STEPS = 150;
/** About ten milliseconds. Past it, a search answers with the best that it has seen. */
const MAX_WORK = 1_000_000;
const MAX_UNTYPED_SERIES = 5;

/** How forgiving a search is about typed words that an item lacks. */
export interface Skipping {
  /** A mask of the typed words that any item may lack. */
  fillers: number;
  /** Those among them that are as slight as "the". */
  minors: number;
  /** The other words, of which an item may lack `maxSkips`. */
  skippable: number;
  maxSkips: number;
  /** An item that lacks a word must have had all of its own name typed; one that lacks more, its asides too. */
  needsWholeName: boolean;
}

export interface Search {
  readings: Reading[];
  wordCount: number;
  skipping: Skipping;
  /** The search has a digit, so it may find an item by number, however long its name. */
  hasDigits: boolean;
}

/** Finds the cheapest way to place each typed word on one item's tokens. One instance serves every item in turn. */
export class Placement {
  private readonly hitReadings: Reading[] = [];
  private readonly hitPlaces: number[] = [];
  private hitCount = 0;
  private readonly timesUsed = new Int32Array(MAX_TOKENS);
  private tokens: Int32Array = new Int32Array(0);
  private start = 0;
  private end = 0;
  private best = 0;
  private steps = 0;
  private work = 0;
  private wordCount = 0;
  private hasDigits = false;
  private skipping: Skipping = { fillers: 0, minors: 0, skippable: 0, maxSkips: 0, needsWholeName: false };

  get isExhausted(): boolean {
    return this.work > MAX_WORK;
  }

  beginSearch(tokens: Int32Array, { wordCount, skipping, hasDigits }: Search): void {
    this.tokens = tokens;
    this.wordCount = wordCount;
    this.hasDigits = hasDigits;
    this.work = 0;
    this.skipping = skipping;
  }

  beginItem(start: number, end: number): void {
    this.start = start;
    this.end = end;
    this.hitCount = 0;
  }

  addHit(reading: Reading, at: number): void {
    this.hitReadings[this.hitCount] = reading;
    this.hitPlaces[this.hitCount++] = at;
  }

  /** More than `ceiling` where no placement is that cheap. */
  cheapest(ceiling: number): number {
    this.best = ceiling + 1;
    this.steps = 0;
    this.place(0, 0, this.start, 0);
    this.work += this.steps * (this.hitCount + 1);
    return this.best;
  }

  /** `next` is the token after the one last used. */
  private place(word: number, cost: number, next: number, skips: number): void {
    if (cost >= this.best || this.steps++ > MAX_STEPS) return;
    if (word === this.wordCount) {
      this.best = Math.min(this.best, cost + this.untypedCost(this.skipping.needsWholeName ? skips : 0));
      return;
    }
    for (let hit = 0; hit < this.hitCount; hit++) {
      const reading = this.hitReadings[hit];
      if (reading?.from !== word) continue;
      const at = this.hitPlaces[hit] ?? 0;
      const after = at + 1 + reading.tail.length;
      const surcharge = reading.surcharges[roleIn(this.tokens[at] ?? 0)] ?? 0;
      const added = reading.cost + surcharge + this.arrivalCost(at, next) + this.use(at, after, 1);
      this.place(reading.to, cost + added, after, skips);
      this.use(at, after, -1);
    }
    const { fillers, minors, skippable, maxSkips } = this.skipping;
    if (fillers & (1 << word))
      this.place(word + 1, cost + (minors & (1 << word) ? COST.skippedMinor : COST.skippedFiller), next, skips);
    else if (skippable & (1 << word) && skips < maxSkips)
      this.place(word + 1, cost + COST.skippedWord, next, skips + 1);
  }

  private fieldAt(at: number): number {
    return at < this.start ? NAME : fieldIn(this.tokens[at] ?? 0);
  }

  private arrivalCost(at: number, next: number): number {
    const field = this.fieldAt(at);
    const continuesField = this.fieldAt(at - 1) === field;
    if (at === next && continuesField) return 0;
    if (field === NUMBER && continuesField) return COST.restOfNumber;
    if (field === NAME && next === this.start) return COST.lateStart;
    const returnsToName = field === NAME && this.fieldAt(next - 1) !== NAME;
    return returnsToName && at === this.start ? 0 : (FIELD_COST[field] ?? 0);
  }

  private use(from: number, to: number, change: 1 | -1): number {
    let cost = 0;
    for (let place = from - this.start; place < to - this.start; place++) {
      const times = this.timesUsed[place] ?? 0;
      if (times > 0) cost = COST.wordUsedTwice;
      this.timesUsed[place] = times + change;
    }
    return cost;
  }

  private untypedCost(skips: number): number {
    let nameWeight = 0;
    let untypedSeries = 0;
    let typedFields = 0;
    for (let at = this.start; at < this.end; at++) {
      const role = roleIn(this.tokens[at] ?? 0);
      if (this.timesUsed[at - this.start] !== 0) {
        if (role !== NUMBER || this.fieldAt(at - 1) !== NUMBER) typedFields |= 1 << this.fieldAt(at);
      } else if (role === SERIES) untypedSeries++;
      else if ((role === NAME && skips > 0) || (role === ASIDE && skips > 1)) return this.best;
      else nameWeight += UNTYPED_COST[role] ?? 0;
    }
    const byNumber = this.hasDigits && (typedFields & ((1 << NAME) | (1 << NUMBER))) === 1 << NUMBER;
    const seriesCost =
      typedFields & (1 << SERIES) ? Math.min(untypedSeries, MAX_UNTYPED_SERIES) * COST.untypedSeries : 0;
    return seriesCost + (byNumber ? untypedNameCostByNumber(nameWeight) : untypedNameCost(nameWeight));
  }
}
