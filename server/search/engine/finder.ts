import type { NewNickname } from '@toyback/core/search/staff-routes';
import { isYear } from '../numerals';
import { MINOR_WORDS } from '../words';
import { COST } from './costs';
import { Phrasebook } from './phrasebook';
import type { Skipping } from './placement';
import { type QueryWord, queryWords, separated } from './query-words';
import { Ranker } from './ranker';
import { Reader, type Reading } from './readings';
import type { Shelf } from './shelf';
import type { Shortlist } from './shortlist';
import type { WordIndex } from './word-index';

/** Worse than a short name with one typo would be. */
const POOR_FIT = COST.typo + COST.untypedName;
/** As long as a set's number, which says which item it is with no help from the name. */
const LONG_NUMBER = /^\d{4,}$/;

type Leeway = Omit<Skipping, 'minors' | 'fillers'>;
const NO_LEEWAY: Leeway = { skippable: 0, maxSkips: 0, needsWholeName: false };

const maskWhere = (words: QueryWord[], holds: (word: QueryWord) => boolean): number =>
  words.reduce((mask, word, at) => (holds(word) ? mask | (1 << at) : mask), 0);

const countMistyped = (words: QueryWord[], readings: Reading[]): number =>
  words.filter((_, at) => !readings.some(({ from, to, cost }) => from <= at && at < to && cost < COST.typo)).length;

/** Fewer than half of the words may go, or a year. No other number may: it is what tells one item from the next. */
function leewayFor(words: QueryWord[]): Leeway {
  const needed = words.filter((word) => !word.isFiller);
  const years = maskWhere(words, (word) => isYear(word.text));
  if (needed.length === 2) return { skippable: years, maxSkips: years === 0 ? 0 : 1, needsWholeName: true };
  return {
    skippable: years | maskWhere(words, (word) => !/\d/.test(word.text)),
    maxSkips: (needed.length - 1) >> 1,
    needsWholeName: !needed.some(({ text }) => LONG_NUMBER.test(text) && !isYear(text)),
  };
}

/** Finds slots by words, assuming as little as it can about what was meant. */
export class Finder {
  private readonly ranker: Ranker;
  private phrasebook = new Phrasebook([]);
  private reader: Reader;

  constructor(
    private readonly index: WordIndex,
    shelf: Shelf,
  ) {
    this.reader = new Reader(index.vocabulary, this.phrasebook);
    this.ranker = new Ranker(index, shelf);
  }

  setNicknames(nicknames: NewNickname[]): void {
    this.phrasebook = new Phrasebook(nicknames);
    this.reader = new Reader(this.index.vocabulary, this.phrasebook);
  }

  /** Takes the words at face value; failing that, doubts each; failing that, lets some go. */
  search(text: string, kinds: number, limit: number): number[] {
    const { vocabulary } = this.index;
    const read = (words: QueryWord[], doubtful: boolean): Reading[] =>
      this.reader.read(words, { doubtful, typing: true });
    const words = queryWords(text, vocabulary, this.phrasebook);
    const trusting = read(words, false);
    const plainly = this.rank(words, trusting, kinds, limit);
    if (plainly.bestCost < POOR_FIT + COST.typo * countMistyped(words, trusting)) return plainly.slots;

    let best = this.rank(words, read(words, true), kinds, limit);
    const parts = separated(words, vocabulary, this.phrasebook);
    if (parts.length > words.length) {
      const apart = this.rank(parts, read(parts, false), kinds, limit);
      if (apart.bestCost + COST.plural < best.bestCost) best = apart;
    }
    if (best.slots.length > 0) return best.slots;

    const leeway = leewayFor(words);
    return leeway.maxSkips > 0 ? this.rank(words, trusting, kinds, limit, leeway).slots : [];
  }

  /** For a finished name from another catalog, which has no typos to repair. */
  containing(text: string, kinds: number, limit: number): number[] {
    const words = queryWords(text, this.index.vocabulary, this.phrasebook);
    const readings = this.reader.read(words, { doubtful: false, typing: false, literal: true });
    return this.rank(words, readings, kinds, limit).slots;
  }

  private rank(words: QueryWord[], readings: Reading[], kinds: number, limit: number, leeway = NO_LEEWAY): Shortlist {
    const minors = maskWhere(words, (word) => MINOR_WORDS.has(word.text));
    const skipping = { minors, fillers: maskWhere(words, (word) => word.isFiller), ...leeway };
    const hasDigits = words.some((word) => /\d/.test(word.text));
    return this.ranker.rank({ readings, wordCount: words.length, skipping, kinds, limit, hasDigits });
  }
}
