import { isDigits, otherNumerals, otherYears } from '../numerals';
import { inflectionsOf } from '../words';
import { Completions } from './completions';
import { COST, RARE, rarityCost, SURCHARGE } from './costs';
import { LONGEST_NICKNAME, type Phrasebook } from './phrasebook';
import type { QueryWord } from './query-words';
import { mistypedSplitsOf, type Splitting, splitsOf } from './splits';
import { type Repair, repairsOf } from './typos';
import type { Phrase, Vocabulary } from './vocabulary';

/** One way to understand the typed words from `from` up to `to`: as any of `heads`, followed by all of `tail`. */
export interface Reading {
  from: number;
  to: number;
  heads: number[];
  tail: Phrase;
  cost: number;
  /** By the role of the word that it is found as. */
  surcharges: Int32Array;
}

/** Fewer letters than this say too little to build a guess on. */
const SHORTEST_STEM = 3;

const isLetter = (numeral: string): boolean => numeral.length === 1 && !isDigits(numeral);

/** Lists what each word of a search may mean. `doubtful` also questions the words that look right, and `literal` none. */
export class Reader {
  private readonly completions: Completions;
  private readings: Reading[] = [];
  private from = 0;
  private to = 0;
  /** The search has several words, and one of them is right as it stands. */
  private inCompany = false;

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly phrasebook: Phrasebook,
  ) {
    this.completions = new Completions(vocabulary);
  }

  read(
    words: QueryWord[],
    { doubtful, typing, literal }: { doubtful: boolean; typing: boolean; literal?: true },
  ): Reading[] {
    this.readings = [];
    const needed = words.filter((word) => !word.isFiller);
    this.inCompany = needed.length > 1 && needed.some(({ text }) => this.vocabulary.termOf(text) !== 0);
    for (let from = 0; from < words.length; from++) {
      let joined = '';
      for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_NICKNAME); to++) {
        joined += words[to - 1]?.text;
        this.from = from;
        this.to = to;
        const isOpen = typing && to === words.length;
        this.readMeanings(this.phrasebook.meaningsOf(joined), COST.nickname);
        if (isOpen && doubtful) this.readMeanings(this.phrasebook.meaningsBegunBy(joined), COST.unfinishedMidway);
        if (to === from + 1) this.readWord(joined, isOpen, doubtful, literal);
        else if (!isDigits(joined)) this.readJoined(joined, isOpen, doubtful);
      }
    }
    return this.readings;
  }

  private readWord(word: string, isOpen: boolean, doubtful: boolean, literal?: true): void {
    const before = this.readings.length;
    this.addTerm(this.vocabulary.termOf(word), 0);
    this.addNumerals(word);
    if (isOpen) this.addCompletions(word, COST.unfinished);
    if (!literal && this.inCompany) this.addWords(otherYears(word), COST.otherYear, SURCHARGE.year);
    if (isDigits(word) || literal) return;

    const isUnknown = this.readings.length === before && this.phrasebook.meaningsOf(word).length === 0;
    const thorough = doubtful || isUnknown;
    const isRare = this.vocabulary.usesOf(this.vocabulary.termOf(word)) <= RARE;
    if (word.length >= SHORTEST_STEM) {
      for (const form of inflectionsOf(word)) this.addTerm(this.vocabulary.termOf(form), COST.plural);
      if (thorough && !isOpen) this.addCompletions(word, COST.unfinishedMidway);
    }
    const shortestPart = thorough || isRare ? 1 : SHORTEST_STEM;
    this.addSplits(word, { maxParts: thorough ? 4 : 2, shortestPart, unfinished: thorough && isOpen }, 0);
    if (!doubtful && !isRare) return;
    const manner = { thorough: doubtful, isRare, unfinished: isOpen, inCompany: this.inCompany };
    const repaired = this.addRepairs(word, manner, 0);
    if (!isUnknown) return;
    if (doubtful) this.addMistypedSplits(word);
    else if (!repaired) this.addRepairs(word, { ...manner, thorough }, 0);
  }

  private readJoined(joined: string, isOpen: boolean, doubtful: boolean): void {
    this.addTerm(this.vocabulary.termOf(joined), COST.joinedOrSplit);
    if (this.to - this.from > 2) return;
    if (/\d$/.test(joined)) this.addWords(otherNumerals(joined), COST.joinedOrSplit + COST.otherNumeral);
    if (isOpen) this.addCompletions(joined, COST.joinedOrSplit + COST.unfinished);
    if (!doubtful) return;
    this.addRepairs(joined, {}, COST.joinedOrSplit + COST.unlikelyTypo);
    // The space may have come a letter early or late.
    this.addSplits(joined, { maxParts: 2, shortestPart: 2, unfinished: false }, COST.typo);
  }

  private readMeanings(meanings: string[][], cost: number): void {
    const termOf = (word: string): number => this.vocabulary.termOf(word);
    for (const words of meanings) this.addPhrase(words.map(termOf), cost, SURCHARGE.nickname);
  }

  private addNumerals(word: string): void {
    for (const numeral of otherNumerals(word)) {
      const cost = isLetter(word) || isLetter(numeral) ? COST.doubtfulNumeral : COST.otherNumeral;
      const dropsZeros = word.startsWith('0') && !numeral.startsWith('0');
      this.addWords([numeral], cost, dropsZeros ? SURCHARGE.unpadded : SURCHARGE.none);
    }
  }

  /** A split whose last part had to be completed is as wild a guess as a typo. */
  private addSplits(word: string, splitting: Splitting, baseCost: number): void {
    for (const split of splitsOf(this.vocabulary, word, splitting)) {
      const letters = split.reduce((sum, part) => sum + this.vocabulary.wordOf(part).length, 0);
      this.addPhrase(split, baseCost + COST.joinedOrSplit + (letters === word.length ? 0 : COST.typo));
    }
  }

  private addMistypedSplits(word: string): void {
    for (const [split, cost] of mistypedSplitsOf(this.vocabulary, word))
      this.addPhrase(split, COST.joinedOrSplit + cost);
  }

  /** Returns whether there were any. */
  private addRepairs(word: string, manner: Repair, baseCost: number): boolean {
    const repairs = repairsOf(this.vocabulary, word, manner);
    for (const [term, cost] of repairs) this.addTerm(term, baseCost + cost + rarityCost(this.vocabulary.usesOf(term)));
    return repairs.size > 0;
  }

  /** Completions of one cost share a reading: a single letter has thousands. */
  private addCompletions(prefix: string, baseCost: number): void {
    const { vocabulary } = this;
    for (const [cost, terms] of this.completions.of(prefix)) {
      this.add(terms, [], baseCost + cost);
      if (prefix.length < SHORTEST_STEM) continue;
      for (const term of terms) {
        for (const parts of vocabulary.partsOf(term)) {
          const reachesSecondPart = vocabulary.wordOf(parts[0] ?? 0).length < prefix.length;
          if (reachesSecondPart) this.addPhrase(parts, baseCost + COST.joinedOrSplit);
        }
      }
    }
  }

  private addTerm(term: number, cost: number): void {
    if (this.vocabulary.usesOf(term) > 0) this.add([term], [], cost);
    for (const parts of this.vocabulary.partsOf(term)) this.addPhrase(parts, cost + COST.joinedOrSplit);
  }

  private addWords(words: string[], cost: number, surcharges = SURCHARGE.none): void {
    for (const word of words) this.addPhrase([this.vocabulary.termOf(word)], cost, surcharges);
  }

  private addPhrase(phrase: Phrase, cost: number, surcharges = SURCHARGE.none): void {
    if (phrase.every((term) => this.vocabulary.usesOf(term) > 0))
      this.add(phrase.slice(0, 1), phrase.slice(1), cost, surcharges);
  }

  private add(heads: number[], tail: Phrase, cost: number, surcharges = SURCHARGE.none): void {
    this.readings.push({ from: this.from, to: this.to, heads, tail, cost, surcharges });
  }
}
