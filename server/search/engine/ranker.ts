import { withRoom } from '../storage/with-room';
import { Bounds } from './bounds';
import { type Lead, leadsOf } from './leads';
import type { Search } from './placement';
import { Scorer } from './scorer';
import type { Shelf } from './shelf';
import { Shortlist } from './shortlist';
import { Sieve } from './sieve';
import { fieldPosted, slotIn, type WordIndex } from './word-index';

/** A search that may skip words follows its commoner ones only as far as this many items. */
const SKIPPING_BUDGET = 2500;
/** Roughly how many postings are not turned away for the length of their name, in a search with no number. */
const SHARE_SCORED = 0.25;

export interface Ranking extends Search {
  kinds: number;
  limit: number;
}

/** Walks the postings of a search's rarest word, and keeps the items that fit the whole search best. */
export class Ranker {
  private readonly scorer: Scorer;
  private readonly sieve: Sieve;
  /** By slot, the search that last looked at it. */
  private seenIn: Int32Array = new Int32Array(1024);
  private search = 0;

  constructor(
    private readonly index: WordIndex,
    private readonly shelf: Shelf,
  ) {
    this.scorer = new Scorer(index);
    this.sieve = new Sieve(index.postings);
  }

  rank(ranking: Ranking): Shortlist {
    const { readings, wordCount, skipping, limit } = ranking;
    const shortlist = new Shortlist(limit);
    const leads = leadsOf(this.index.postings, readings, wordCount);
    const needed = leads.filter((_, word) => !(skipping.fillers & (1 << word)));
    const walked = leadsToWalk(needed, skipping.maxSkips);
    if (!walked[0]) return shortlist;
    // The last word is the best sieve: being unfinished, it has the widest range of costs.
    const certain = skipping.maxSkips > 0 ? [] : needed.filter((lead) => lead !== walked[0]).reverse();
    this.sieve.prepare(certain, walked[0].size * (ranking.hasDigits ? 1 : SHARE_SCORED), this.shelf.size);
    this.scorer.begin(ranking);
    this.seenIn = withRoom(this.seenIn, this.shelf.size);
    this.search = (this.search + 1) | 0;
    const costOfOthers = certain.reduce((sum, lead) => sum + lead.leastCost, 0);
    const sources = walked.flatMap((lead) => lead.sources).sort((a, b) => a.reading.cost - b.reading.cost);
    for (const { terms, reading } of sources) {
      const bounds = new Bounds(reading, reading.cost + costOfOthers, leads, this.sieve.word, ranking.hasDigits);
      bounds.lowerTo(shortlist.ceiling);
      for (const term of terms) {
        if (bounds.readingCost > shortlist.ceiling || this.scorer.isExhausted) return shortlist;
        this.walk(term, bounds, ranking.kinds, shortlist);
      }
    }
    return shortlist;
  }

  /** The tests come cheapest first: most postings of a common word fail the first. */
  private walk(term: number, bounds: Bounds, kinds: number, shortlist: Shortlist): void {
    const { seenIn, search, shelf, sieve } = this;
    const { postings, nameWeights } = this.index;
    const { values } = postings;
    const { heaviest } = bounds;
    for (let at = postings.start(term), end = postings.end(term); at < end; at++) {
      const posting = values[at] ?? 0;
      const slot = slotIn(posting);
      const field = fieldPosted(posting);
      const nameWeight = nameWeights[slot] ?? 0;
      if (nameWeight > (heaviest[field] ?? 0)) continue;
      const mark = sieve.markOf(slot);
      if (mark === 0) continue;
      const atLeast = bounds.leastCost(field, mark, nameWeight);
      if (atLeast > shortlist.ceiling) continue;
      const standing = shelf.standing(slot);
      const ceiling = shortlist.ceilingFor(shelf.topOffer(slot)) - standing;
      if (atLeast > ceiling || seenIn[slot] === search || !shelf.isAmong(slot, kinds)) continue;
      seenIn[slot] = search;
      const cost = this.scorer.costOf(slot, bounds.readingCost, ceiling);
      if (this.scorer.isExhausted) return;
      if (cost > ceiling) continue;
      shortlist.offer(slot, cost + standing, shelf.topOffer(slot));
      bounds.lowerTo(shortlist.ceiling);
    }
  }
}

/** An item that may lack n words has at least one of any n + 1. */
const leadsToWalk = (needed: Lead[], maxSkips: number): Lead[] =>
  needed
    .toSorted((a, b) => a.size - b.size)
    .slice(0, maxSkips + 1)
    .filter((lead) => lead.size > 0)
    .filter((lead, place) => place === 0 || lead.size <= SKIPPING_BUDGET);
