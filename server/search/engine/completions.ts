import { COST, rarityCost } from './costs';
import type { Vocabulary } from './vocabulary';

/** One or two letters begin thousands of words, and are typed all the time. */
const LONGEST_REMEMBERED = 2;
const MAX_REMEMBERED = 2000;

/** Terms by what it costs to take a prefix for them. */
type ByCost = Map<number, number[]>;

/** Finishes an unfinished word. */
export class Completions {
  private readonly remembered = new Map<string, ByCost>();
  private edition = 0;

  constructor(private readonly vocabulary: Vocabulary) {}

  of(prefix: string): ByCost {
    if (prefix.length > LONGEST_REMEMBERED) return this.collect(prefix);
    if (this.edition !== this.vocabulary.edition || this.remembered.size === MAX_REMEMBERED) this.remembered.clear();
    this.edition = this.vocabulary.edition;
    const byCost = this.remembered.get(prefix) ?? this.collect(prefix);
    this.remembered.set(prefix, byCost);
    return byCost;
  }

  private collect(prefix: string): ByCost {
    const { vocabulary } = this;
    const usesAsTyped = vocabulary.usesOf(vocabulary.termOf(prefix));
    const isDigit = /^\d$/.test(prefix);
    const byCost: ByCost = new Map();
    for (const term of vocabulary.trie.completions(prefix)) {
      const uses = vocabulary.usesOf(term);
      const lettersLeft = Math.min(vocabulary.wordOf(term).length - prefix.length, 4);
      const doubt = uses * 8 < usesAsTyped ? COST.unlikelyCompletion : 0;
      const cost = (isDigit ? COST.unfinishedDigit : doubt) + 2 * lettersLeft + rarityCost(uses);
      const terms = byCost.get(cost);
      if (terms) terms.push(term);
      else byCost.set(cost, [term]);
    }
    return byCost;
  }
}
