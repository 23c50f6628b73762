import { withRoom } from '../storage/with-room';
import { COST, FIELD_COST, untypedNameCost } from './costs';
import type { Skipping } from './placement';
import type { Reading } from './readings';
import { Scorer } from './scorer';
import type { Shelf } from './shelf';
import { Shortlist } from './shortlist';
import { NAME } from './tokens';
import { fieldPosted, slotIn, type WordIndex } from './word-index';

/** A search that may skip words follows its commoner ones only as far as this many items. */
const SKIPPING_BUDGET = 2500;

const ANY_NAME = 1 << 20;

export interface Ranking {
  readings: Reading[];
  wordCount: number;
  skipping: Skipping;
  kinds: number;
  limit: number;
  /** The search has a digit, so it may find an item by number, however long its name. */
  hasDigits: boolean;
}

/** The terms whose postings hold every item that has one typed word, with the least that each can cost. */
interface Lead {
  sources: { terms: number[]; cost: number }[];
  size: number;
  leastCost: number;
}

/** Walks the postings of a search's rarest word, and keeps the items that fit the whole search best. */
export class Ranker {
  private readonly scorer: Scorer;
  /** By slot, the search that last looked at it. */
  private seenIn: Int32Array = new Int32Array(1024);
  private search = 0;

  constructor(
    private readonly index: WordIndex,
    private readonly shelf: Shelf,
  ) {
    this.scorer = new Scorer(index);
  }

  rank(ranking: Ranking): Shortlist {
    const { readings, wordCount, skipping, limit } = ranking;
    const shortlist = new Shortlist(limit);
    const leads = this.leadsOf(ranking);
    if (leads.length === 0) return shortlist;
    this.scorer.begin(readings, wordCount, skipping);
    this.seenIn = withRoom(this.seenIn, this.shelf.size);
    this.search = (this.search + 1) | 0;
    const typedWeight = ranking.hasDigits ? ANY_NAME : mostNameWords(readings, wordCount) * COST.untypedName;
    for (const { terms, cost } of leads.flatMap((lead) => lead.sources).sort((a, b) => a.cost - b.cost)) {
      for (const term of terms) {
        if (cost > shortlist.ceiling || this.scorer.isExhausted) return shortlist;
        this.walk(term, cost, typedWeight, ranking.kinds, shortlist);
      }
    }
    return shortlist;
  }

  /** `typedWeight` is the most of a name's weight that the search could account for. */
  private walk(term: number, leastCost: number, typedWeight: number, kinds: number, shortlist: Shortlist): void {
    const { seenIn, search, shelf } = this;
    const { postings, nameWeights } = this.index;
    const { values } = postings;
    for (let at = postings.start(term), end = postings.end(term); at < end; at++) {
      const posting = values[at] ?? 0;
      const slot = slotIn(posting);
      const field = fieldPosted(posting);
      const untyped = Math.max(0, (nameWeights[slot] ?? 0) - typedWeight + (field === NAME ? 0 : COST.untypedName));
      const atLeast = leastCost + (field === NAME ? 0 : (FIELD_COST[field] ?? 0)) + untypedNameCost(untyped);
      if (atLeast > shortlist.ceiling) continue;
      const standing = shelf.standing(slot);
      const ceiling = shortlist.ceilingFor(shelf.topOffer(slot)) - standing;
      if (atLeast > ceiling || seenIn[slot] === search || !shelf.isAmong(slot, kinds)) continue;
      seenIn[slot] = search;
      const cost = this.scorer.costOf(slot, leastCost, ceiling);
      if (this.scorer.isExhausted) return;
      if (cost <= ceiling) shortlist.offer(slot, cost + standing, shelf.topOffer(slot));
    }
  }

  /** An item that may lack n words has at least one of any n + 1. */
  private leadsOf({ readings, wordCount, skipping }: Ranking): Lead[] {
    const { postings } = this.index;
    const leads: Lead[] = Array.from({ length: wordCount }, () => ({
      sources: [],
      size: 0,
      leastCost: COST.skippedWord,
    }));
    for (const { from, to, heads, tail, cost } of readings) {
      const terms =
        tail.length === 0
          ? heads
          : [[...heads, ...tail].reduce((a, b) => (postings.size(b) < postings.size(a) ? b : a))];
      const size = terms.reduce((sum, term) => sum + postings.size(term), 0);
      for (const lead of leads.slice(from, to)) {
        lead.sources.push({ terms, cost });
        lead.size += size;
        lead.leastCost = Math.min(lead.leastCost, to - from === 1 ? cost : 0);
      }
    }
    const rarest = leads.filter((_, word) => !(skipping.fillers & (1 << word))).sort((a, b) => a.size - b.size);
    const found = rarest.slice(0, skipping.maxSkips + 1).filter((lead) => lead.size > 0);
    if (skipping.maxSkips > 0) return found.filter((lead, place) => place === 0 || lead.size <= SKIPPING_BUDGET);

    const costOfOthers = rarest.slice(1).reduce((sum, lead) => sum + lead.leastCost, 0);
    for (const source of found[0]?.sources ?? []) source.cost += costOfOthers;
    return found;
  }
}

/** The most words of a name that the search could account for. */
function mostNameWords(readings: Reading[], wordCount: number): number {
  const most = new Array<number>(wordCount).fill(0);
  for (const { from, tail } of readings) most[from] = Math.max(most[from] ?? 0, 1 + tail.length);
  return most.reduce((sum, words) => sum + words, 0);
}
