import { fold, MINOR_WORDS, typedWords } from '../words';
import type { Phrasebook } from './phrasebook';
import type { Vocabulary } from './vocabulary';

/** Each word is one bit of a mask. Words past these are ignored. */
export const MAX_WORDS = 30;

/** What sellers say about their copy, not about which item it is. */
const SELLING_WORDS = new Set(
  'new used sealed unopened complete loose boxed box mint cib nib nisb mib moc vintage original rare toy toys number no version edition'.split(
    ' ',
  ),
);

export interface QueryWord {
  text: string;
  /** An item may lack it. */
  isFiller: boolean;
}

export function queryWords(text: string, vocabulary: Vocabulary, phrasebook: Phrasebook): QueryWord[] {
  // A card says 4/102 where many catalogs keep only the 4.
  const setSizes: string[] = fold(text).match(/(?<=\d ?\/ ?)[a-z]*\d+/g) ?? [];
  const isKnown = (word: string): boolean =>
    vocabulary.termOf(word) !== 0 ||
    phrasebook.meaningsOf(word).length > 0 ||
    vocabulary.trie.completions(word).length > 0;
  const partsOf = (word: string): string[] => {
    const [, letters, digits] = /^(\D{2,})(\d+)$/.exec(word) ?? [];
    return letters && digits && !isKnown(word) ? [letters, digits] : [word];
  };

  const words = typedWords(text).flatMap(partsOf).slice(0, MAX_WORDS);
  const isFiller = (word: string, at: number): boolean =>
    MINOR_WORDS.has(word) || SELLING_WORDS.has(word) || (setSizes.includes(word) && /\d$/.test(words[at - 1] ?? ''));
  // In "the s" or "new toy", no other word says enough to stand alone.
  const hasSubstance = words.some((word, at) => !isFiller(word, at) && (word.length > 2 || at < words.length - 1));
  return words.map((word, at) => ({ text: word, isFiller: hasSubstance && isFiller(word, at) }));
}
