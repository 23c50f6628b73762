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

const SHORTEST_BEGINNING = 2;

/** What typed words may stand for: the staff's nicknames, and the words for each category. */
export class Phrasebook {
  private readonly whole = new Map<string, string[][]>();
  private readonly begun = new Map<string, string[][]>();

  constructor(nicknames: NewNickname[]) {
    for (const { nickname, meaning } of nicknames) this.add(nickname, typedWords(meaning));
    for (const category of CATEGORIES) {
      for (const word of CATEGORY_WORDS[category].flatMap((one) => [one, `${one}s`]))
        this.add(word, [CATEGORY_TERMS[category]]);
    }
  }

  meaningsOf(key: string): string[][] {
    return this.whole.get(key) ?? [];
  }

  /** The meanings of the longer keys that begin with this one. */
  meaningsBegunBy(key: string): string[][] {
    return this.begun.get(key) ?? [];
  }

  private add(text: string, meaning: string[]): void {
    const key = nicknameKey(text);
    for (let length = Math.min(SHORTEST_BEGINNING, key.length); length <= key.length; length++) {
      const book = length === key.length ? this.whole : this.begun;
      const meanings = book.get(key.slice(0, length)) ?? [];
      if (!meanings.some((other) => other.join() === meaning.join()))
        book.set(key.slice(0, length), [...meanings, meaning]);
    }
  }
}
