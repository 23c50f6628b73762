import { plainNumber } from './numerals';

const NEEDS_FOLDING = /[^ -&(-_a-~]/;
const WORD = /[\p{L}\p{N}]+/gu;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Lower case, without accents or apostrophes. A trademark sign becomes a word, and an emoji a space. */
export function fold(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return text
    .replaceAll('™', '-tm')
    .replace(/['`´‘’ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[\u{10000}-\u{10ffff}]/gu, ' ')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** The folded words of a text, with numbers as they were written. */
export const typedWords = (text: string): string[] => fold(text).match(WORD) ?? [];

/** Words for comparing two texts: "Final Fantasy VII" and "final fantasy 07" give the same. */
export const wordsOf = (text: string): string[] => typedWords(text).map(plainNumber);

/** Words that people leave out of a name, or put in, without meaning anything by it. */
export const MINOR_WORDS: ReadonlySet<string> = new Set(['the', 'a', 'an', 'and', 'of', 'with', 'in', 'for', 'tm']);
