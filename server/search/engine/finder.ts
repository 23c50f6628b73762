import type { NewNickname } from '@toyback/core/search/staff-routes';
import { MINOR_WORDS } from '../words';
import { COST } from './costs';
import { nicknameKey, Phrasebook } from './phrasebook';
import type { Skipping } from './placement';
import { type QueryWord, queryWords } from './query-words';
import { Ranker } from './ranker';
import { Reader, type Reading } from './readings';
import type { Shelf } from './shelf';
import type { Shortlist } from './shortlist';
import { CATEGORY_TERMS } from './tokens';
import type { WordIndex } from './word-index';

/** Worse than a short name with one typo would be. */
const POOR_FIT = COST.typo + COST.untypedName;
const FEWEST_WORDS_TO_SKIP_ONE = 3;

const maskWhere = (words: QueryWord[], holds: (word: QueryWord) => boolean): number =>
  words.reduce((mask, word, at) => (holds(word) ? mask | (1 << at) : mask), 0);

const countNeeded = (words: QueryWord[]): number => words.filter((word) => !word.isFiller).length;

const countMistyped = (words: QueryWord[], readings: Reading[]): number =>
  words.filter((_, at) => !readings.some(({ from, to, cost }) => from <= at && at < to && cost < COST.typo)).length;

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

  meaningsOf(text: string): string[] {
    const meanings = this.phrasebook.meaningsOf(nicknameKey(text)).map((words) => words.join(' '));
    return meanings.filter((meaning) => !Object.values(CATEGORY_TERMS).includes(meaning));
  }

  /** Takes the words at face value; failing that, doubts each; failing that, lets one go. */
  search(text: string, kinds: number, limit: number): number[] {
    const words = queryWords(text, this.index.vocabulary, this.phrasebook);
    const trusting = this.reader.read(words, { doubtful: false, typing: true });
    const plainly = this.rank(words, trusting, kinds, limit);
    if (plainly.bestCost < POOR_FIT + COST.typo * countMistyped(words, trusting)) return plainly.slots;

    const repaired = this.rank(words, this.reader.read(words, { doubtful: true, typing: true }), kinds, limit).slots;
    if (repaired.length > 0 || countNeeded(words) < FEWEST_WORDS_TO_SKIP_ONE) return repaired;

    // A number is never let go: it is what tells one item from the next.
    const skippable = maskWhere(words, (word) => !/\d/.test(word.text));
    return this.rank(words, trusting, kinds, limit, { skippable, maxSkips: 1, needsWholeName: true }).slots;
  }

  /** For a finished name from another catalog, which has no typos to repair. */
  containing(text: string, kinds: number, limit: number): number[] {
    const words = queryWords(text, this.index.vocabulary, this.phrasebook);
    const readings = this.reader.read(words, { doubtful: false, typing: false, literal: true });
    return this.rank(words, readings, kinds, limit).slots;
  }

  private rank(
    words: QueryWord[],
    readings: Reading[],
    kinds: number,
    limit: number,
    leeway: Partial<Skipping> = {},
  ): Shortlist {
    const { skippable = 0, maxSkips = 0, needsWholeName = false } = leeway;
    const minors = maskWhere(words, (word) => MINOR_WORDS.has(word.text));
    const skipping = {
      minors,
      fillers: maskWhere(words, (word) => word.isFiller),
      skippable,
      maxSkips,
      needsWholeName,
    };
    const hasDigits = words.some((word) => /\d/.test(word.text));
    return this.ranker.rank({ readings, wordCount: words.length, skipping, kinds, limit, hasDigits });
  }
}
