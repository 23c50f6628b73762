import type { Category } from '@toyback/core/catalog/categories';
import type { CatalogItem } from '@toyback/core/catalog/item';
import { fold, MINOR_WORDS } from '../words';
import type { Phrase, Vocabulary } from './vocabulary';

/** Where a word stands in its item. The first three are all in the name: an aside is in brackets. */
export const [NAME, ASIDE, MINOR, NUMBER, SERIES, BRAND, YEAR, CATEGORY] = [0, 1, 2, 3, 4, 5, 6, 7];

/** A token is a term and its role in one integer. */
const tokenOf = (term: number, role: number): number => (term << 3) | role;
export const termIn = (token: number): number => token >> 3;
export const roleIn = (token: number): number => token & 7;
export const fieldIn = (token: number): number => (roleIn(token) <= MINOR ? NAME : roleIn(token));

/** No typed word has a colon, so only the category words lead to these. */
export const categoryWord = (category: Category): string => `:${category}`;

export const MAX_TOKENS = 200;
const MAX_REMEMBERED = 20_000;
const PIECE = /[\p{L}\p{N}]+|[^\p{L}\p{N}]+/gu;
const ASCII_PIECE = /[a-z0-9]+|[^a-z0-9]+/g;
const STARTS_WORD = /^[\p{L}\p{N}]/u;

export type Described = Pick<CatalogItem, 'name' | 'number' | 'series' | 'brand' | 'year' | 'category'>;

/** Turns items into tokens, teaching the vocabulary as it goes. */
export class Tokenizer {
  private readonly vocabulary: Vocabulary;
  /** Thousands of items share a series or a brand. */
  private readonly remembered = new Map<string, number[]>();

  constructor(vocabulary: Vocabulary) {
    this.vocabulary = vocabulary;
  }

  tokensOf({ name, number, series, brand, year, category }: Described): number[] {
    const tokens = this.read(name, NAME, []);
    this.read(number, NUMBER, tokens);
    for (const term of this.termsOfShared(series)) tokens.push(tokenOf(term, SERIES));
    for (const term of this.termsOfShared(brand)) tokens.push(tokenOf(term, BRAND));
    if (year !== null) tokens.push(tokenOf(this.vocabulary.add(String(year)), YEAR));
    tokens.push(tokenOf(this.vocabulary.add(categoryWord(category)), CATEGORY));
    return tokens.length > MAX_TOKENS ? tokens.slice(0, MAX_TOKENS) : tokens;
  }

  private termsOfShared(text: string): number[] {
    let terms = this.remembered.get(text);
    if (!terms) {
      if (this.remembered.size === MAX_REMEMBERED) this.remembered.clear();
      terms = this.read(text, SERIES, []).map(termIn);
      this.remembered.set(text, terms);
    }
    return terms;
  }

  private read(text: string, field: number, tokens: number[]): number[] {
    const folded = fold(text);
    const pieces = folded.match(/[^\0-\x7f]/.test(folded) ? PIECE : ASCII_PIECE) ?? [];
    let compound: Phrase = [];
    let inBrackets = false;
    let isWord = STARTS_WORD.test(folded);
    for (const piece of pieces) {
      if (isWord) {
        const term = this.vocabulary.add(piece);
        const roleInName = MINOR_WORDS.has(piece) ? MINOR : inBrackets ? ASIDE : NAME;
        tokens.push(tokenOf(term, field === NAME ? roleInName : field));
        compound.push(term);
      } else if (piece !== '-' && piece !== '.') {
        if (piece !== ' ') inBrackets = /[([]/.test(piece) || (inBrackets && !/[)\]]/.test(piece));
        this.learn(compound, field);
        compound = [];
      }
      isWord = !isWord;
    }
    this.learn(compound, field);
    return tokens;
  }

  /** Numbers are left alone: set 7519-2 is not set 75192. */
  private learn(compound: Phrase, field: number): void {
    if (compound.length < 2 || field === NUMBER) return;
    if (compound.some((term) => /\D/.test(this.vocabulary.wordOf(term)))) this.vocabulary.addCompound(compound);
  }
}
