import { isDigits, otherNumerals } from '../numerals';
import { Completions } from './completions';
import { COST, rarityCost } from './costs';
import { LONGEST_NICKNAME, type Phrasebook } from './phrasebook';
import type { QueryWord } from './query-words';
import { splitsOf } from './splits';
import { repairsOf } from './typos';
import type { Phrase, Vocabulary } from './vocabulary';

/** One way to understand the typed words from `from` up to `to`: as any of `heads`, followed by all of `tail`. */
export interface Reading {
  from: number;
  to: number;
  heads: number[];
  tail: Phrase;
  cost: number;
  /** It reads "03" as "3". */
  dropsZeros: boolean;
}

/** A word with no more uses than this may be a misspelling that the catalog happens to share. */
const RARE = 3;
const SHORTEST_COMPOUND_PREFIX = 3;

const isLetter = (numeral: string): boolean => numeral.length === 1 && !isDigits(numeral);

/** Lists what each word of a search may mean. `doubtful` also questions the words that look right. */
export class Reader {
  private readonly completions: Completions;
  private readings: Reading[] = [];
  private from = 0;
  private to = 0;

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly phrasebook: Phrasebook,
  ) {
    this.completions = new Completions(vocabulary);
  }

  read(words: QueryWord[], { doubtful, typing }: { doubtful: boolean; typing: boolean }): Reading[] {
    this.readings = [];
    for (let from = 0; from < words.length; from++) {
      let joined = '';
      for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_NICKNAME); to++) {
        joined += words[to - 1]?.text;
        this.from = from;
        this.to = to;
        const isOpen = typing && to === words.length;
        this.readMeanings(this.phrasebook.meaningsOf(joined), COST.nickname);
        if (isOpen && doubtful) this.readMeanings(this.phrasebook.meaningsBegunBy(joined), COST.unfinishedMidway);
        if (to === from + 1) this.readWord(joined, isOpen, doubtful);
        else if (!isDigits(joined)) this.readJoined(joined, isOpen, doubtful);
      }
    }
    return this.readings;
  }

  private readWord(word: string, isOpen: boolean, doubtful: boolean): void {
    const { vocabulary } = this;
    const term = vocabulary.termOf(word);
    const uses = vocabulary.usesOf(term);
    const before = this.readings.length;
    this.addTerm(term, 0);
    for (const numeral of otherNumerals(word)) {
      const cost = isLetter(word) || isLetter(numeral) ? COST.doubtfulNumeral : COST.otherNumeral;
      const other = vocabulary.termOf(numeral);
      if (vocabulary.usesOf(other) > 0) this.add([other], [], cost, word.startsWith('0') && !numeral.startsWith('0'));
    }
    if (isOpen) this.addCompletions(word, COST.unfinished);
    if (isDigits(word)) return;

    const isUnknown = this.readings.length === before && this.phrasebook.meaningsOf(word).length === 0;
    const thorough = doubtful || isUnknown;
    if (word.length > 2)
      this.addTerm(vocabulary.termOf(word.endsWith('s') ? word.slice(0, -1) : `${word}s`), COST.plural);
    if (!isOpen && thorough && word.length > 2) this.addCompletions(word, COST.unfinishedMidway);
    const splitting = thorough
      ? { maxParts: 4, shortestPart: 1, unfinished: isOpen }
      : { maxParts: 2, shortestPart: uses > RARE ? 3 : 1, unfinished: false };
    for (const split of splitsOf(vocabulary, word, splitting)) {
      const isWhole = split.reduce((letters, part) => letters + vocabulary.wordOf(part).length, 0) === word.length;
      this.addPhrase(split, COST.joinedOrSplit + (isWhole ? 0 : COST.typo));
    }
    const manner = { thorough: doubtful, isRare: uses <= RARE, unfinished: isOpen };
    if (!thorough && !manner.isRare) return;
    let repairs = repairsOf(vocabulary, word, manner);
    if (repairs.size === 0 && isUnknown && !doubtful) repairs = repairsOf(vocabulary, word, { ...manner, thorough });
    for (const [repair, cost] of repairs) this.addTerm(repair, cost + rarityCost(vocabulary.usesOf(repair)));
  }

  private readJoined(joined: string, isOpen: boolean, doubtful: boolean): void {
    this.addTerm(this.vocabulary.termOf(joined), COST.joinedOrSplit);
    if (this.to - this.from > 2) return;
    if (isOpen) this.addCompletions(joined, COST.joinedOrSplit + COST.unfinished);
    if (!doubtful) return;
    for (const [repair, cost] of repairsOf(this.vocabulary, joined, {
      thorough: false,
      isRare: false,
      unfinished: false,
    })) {
      this.addTerm(repair, COST.joinedOrSplit + COST.unlikelyTypo + cost);
    }
  }

  private readMeanings(meanings: string[][], cost: number): void {
    for (const words of meanings)
      this.addPhrase(
        words.map((word) => this.vocabulary.termOf(word)),
        cost,
      );
  }

  /** Completions of one cost share a reading: a single letter has thousands. */
  private addCompletions(prefix: string, baseCost: number): void {
    const { vocabulary } = this;
    for (const [cost, terms] of this.completions.of(prefix)) {
      this.add(terms, [], baseCost + cost);
      if (prefix.length < SHORTEST_COMPOUND_PREFIX) continue;
      for (const term of terms) {
        for (const parts of vocabulary.partsOf(term)) {
          if (vocabulary.wordOf(parts[0] ?? 0).length < prefix.length)
            this.addPhrase(parts, baseCost + COST.joinedOrSplit);
        }
      }
    }
  }

  private addTerm(term: number, cost: number): void {
    if (this.vocabulary.usesOf(term) > 0) this.add([term], [], cost);
    for (const parts of this.vocabulary.partsOf(term)) this.addPhrase(parts, cost + COST.joinedOrSplit);
  }

  private addPhrase(phrase: Phrase, cost: number): void {
    if (phrase.every((term) => this.vocabulary.usesOf(term) > 0)) this.add(phrase.slice(0, 1), phrase.slice(1), cost);
  }

  private add(heads: number[], tail: Phrase, cost: number, dropsZeros = false): void {
    this.readings.push({ from: this.from, to: this.to, heads, tail, cost, dropsZeros });
  }
}
