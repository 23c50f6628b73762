import { Trie } from '../storage/trie';
import { withRoom } from '../storage/with-room';

/** Terms that stand one after another in an item. */
export type Phrase = number[];

const NO_PHRASES: Phrase[] = [];

/** Every word in the catalog, each with a number: its term. */
export class Vocabulary {
  readonly trie = new Trie();
  private readonly terms = new Map<string, number>();
  private readonly words: string[] = [''];
  private readonly compounds = new Map<number, Phrase[]>();
  private uses: Int32Array = new Int32Array(1024);

  get size(): number {
    return this.words.length;
  }

  add(word: string): number {
    const known = this.terms.get(word);
    if (known !== undefined) return known;
    const term = this.words.push(word) - 1;
    this.terms.set(word, term);
    this.trie.add(word, term);
    this.uses = withRoom(this.uses, term);
    return term;
  }

  /** Learns that "spiderman" may stand for "spider-man", so that it can be completed and repaired like any word. */
  addCompound(parts: Phrase): void {
    const term = this.add(parts.map((part) => this.wordOf(part)).join(''));
    const known = this.partsOf(term);
    if (!known.some((other) => other.every((part, at) => part === parts[at])))
      this.compounds.set(term, [...known, parts]);
  }

  /** 0 for a word that the catalog never had. */
  termOf(word: string): number {
    return this.terms.get(word) ?? 0;
  }

  wordOf(term: number): string {
    return this.words[term] ?? '';
  }

  partsOf(term: number): Phrase[] {
    return this.compounds.get(term) ?? NO_PHRASES;
  }

  usesOf(term: number): number {
    return this.uses[term] ?? 0;
  }

  countUse(term: number, change: 1 | -1): void {
    this.uses[term] = this.usesOf(term) + change;
  }
}
