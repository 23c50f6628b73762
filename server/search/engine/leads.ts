import type { IntLists } from '../storage/int-lists';
import { COST } from './costs';
import type { Reading } from './readings';

/** The terms whose postings hold every item that has one reading. */
interface Source {
  terms: number[];
  reading: Reading;
}

/** All that leads to the items with one typed word. */
export interface Lead {
  sources: Source[];
  /** How many postings that is. */
  size: number;
  /** The least that reading the word can add to an item's cost. */
  leastCost: number;
  /** The most words of a name that it can account for. */
  nameWords: number;
}

/** A reading of several typed words is paid for once, so none of them can be said to add its cost. */
export const ownCostOf = ({ from, to, cost }: Reading): number => (to - from === 1 ? cost : 0);

/** The completions of a letter or two are long lists, and the same ones until the catalog's words change. */
const LONG_LIST = 32;
const longListSizes = new WeakMap<number[], number>();

function sizeOf(postings: IntLists, terms: number[]): number {
  const count = (): number => terms.reduce((sum, term) => sum + postings.size(term), 0);
  if (terms.length < LONG_LIST) return count();
  const size = longListSizes.get(terms) ?? count();
  longListSizes.set(terms, size);
  return size;
}

/** One for each typed word. */
export function leadsOf(postings: IntLists, readings: Reading[], wordCount: number): Lead[] {
  const leads = Array.from(
    { length: wordCount },
    (): Lead => ({ sources: [], size: 0, leastCost: COST.skippedWord, nameWords: 0 }),
  );
  for (const reading of readings) {
    const { from, to, heads, tail } = reading;
    const terms =
      tail.length === 0 ? heads : [[...heads, ...tail].reduce((a, b) => (postings.size(b) < postings.size(a) ? b : a))];
    const size = sizeOf(postings, terms);
    for (let word = from; word < to; word++) {
      const lead = leads[word] as Lead;
      lead.sources.push({ terms, reading });
      lead.size += size;
      lead.leastCost = Math.min(lead.leastCost, ownCostOf(reading));
      if (word === from) lead.nameWords = Math.max(lead.nameWords, 1 + tail.length);
    }
  }
  return leads;
}
