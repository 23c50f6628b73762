import { CATEGORIES, type Category } from '@toyback/core/catalog/categories';
import type { NewNickname } from '@toyback/core/search/staff-routes';
import { typedWords } from '../words';
import { CATEGORY_TERMS } from './tokens';

/** A nickname may be typed as this many words. */
export const LONGEST_NICKNAME = 6;

const CATEGORY_WORDS: Record<Category, string[]> = {
  vinylFigure: ['vinyl figure', 'figure', 'figurine'],
  buildingSet: ['building set', 'set'],
  actionFigure: ['action figure', 'figure'],
  videoGame: ['video game', 'game', 'cartridge'],
  doll: ['doll', 'playset'],
  tradingCard: ['trading card', 'card'],
  dieCast: ['die cast', 'die cast car', 'car'],
  modelKit: ['model kit', 'model', 'kit'],
};

/** Spaces don't count, so that "ps 2" is "ps2". */
export const nicknameKey = (text: string): string => typedWords(text).join('');

/** What typed words may stand for: the staff's nicknames, and the words for each category. */
export class Phrasebook {
  private readonly meanings = new Map<string, string[][]>();
  private readonly categories = new Map<string, string[][]>();

  constructor(nicknames: NewNickname[]) {
    for (const { nickname, meaning } of nicknames) add(this.meanings, nickname, typedWords(meaning));
    for (const category of CATEGORIES) {
      for (const word of CATEGORY_WORDS[category].flatMap((one) => [one, `${one}s`]))
        add(this.categories, word, [CATEGORY_TERMS[category]]);
    }
  }

  meaningsOf(key: string): string[][] {
    return this.meanings.get(key) ?? [];
  }

  categoriesOf(key: string): string[][] {
    return this.categories.get(key) ?? [];
  }
}

function add(book: Map<string, string[][]>, text: string, meaning: string[]): void {
  const key = nicknameKey(text);
  book.set(key, [...(book.get(key) ?? []), meaning]);
}
