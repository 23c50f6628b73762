import { otherNumerals } from '../numerals';
import { IntLists } from '../storage/int-lists';
import { withRoom } from '../storage/with-room';
import { UNTYPED_COST } from './costs';
import { type Described, fieldIn, NUMBER, roleIn, Tokenizer, termIn } from './tokens';
import { Vocabulary } from './vocabulary';

/** Postings that no longer hold are swept once they outnumber the rest by this many. */
const STALE_ALLOWANCE = 64;

/** A posting is a slot, and the field in which its item has the word. */
const postingOf = (slot: number, token: number): number => (slot << 3) | fieldIn(token);
export const slotIn = (posting: number): number => posting >> 3;
export const fieldPosted = (posting: number): number => posting & 7;

/** Which words each item has, and which items have each word. An item is known by its slot. */
export class WordIndex {
  readonly vocabulary = new Vocabulary();
  readonly tokens = new IntLists();
  /** By term. An edit leaves its old postings behind: they only nominate, and the tokens decide. */
  readonly postings = new IntLists();
  /** By slot, the cost of leaving the whole name untyped. */
  nameWeights: Int32Array = new Int32Array(1024);
  private readonly tokenizer = new Tokenizer(this.vocabulary);

  put(slot: number, item: Described): void {
    const tokens = this.tokenizer.tokensOf(item);
    this.remove(slot);
    this.tokens.replace(slot, tokens);
    let nameWeight = 0;
    for (const token of tokens) {
      nameWeight += UNTYPED_COST[roleIn(token)] ?? 0;
      this.post(termIn(token), postingOf(slot, token));
    }
    this.nameWeights = withRoom(this.nameWeights, slot);
    this.nameWeights[slot] = nameWeight;
  }

  remove(slot: number): void {
    if (this.tokens.size(slot) === 0) return;
    for (const token of this.tokens.view(slot)) this.vocabulary.countUse(termIn(token), -1);
    this.tokens.replace(slot, []);
  }

  /** The slots whose number may have the rarest of these words, however it is padded. */
  numbered(words: string[]): number[] {
    const { postings, vocabulary } = this;
    const spellings = words.map((word) => [word, ...otherNumerals(word)].map((form) => vocabulary.termOf(form)));
    const sizeOf = (terms: number[]): number => terms.reduce((sum, term) => sum + postings.size(term), 0);
    const [rarest = []] = spellings.sort((a, b) => sizeOf(a) - sizeOf(b));
    const numberPostings = rarest.flatMap((term) => [
      ...postings.view(term).filter((posting) => fieldPosted(posting) === NUMBER),
    ]);
    return [...new Set(numberPostings.map(slotIn))];
  }

  private post(term: number, posting: number): void {
    const { postings, vocabulary } = this;
    vocabulary.countUse(term, 1);
    const size = postings.size(term);
    if (size > 0 && postings.values[postings.end(term) - 1] === posting) return;
    postings.push(term, posting);
    if (size > 2 * vocabulary.usesOf(term) + STALE_ALLOWANCE) this.sweep(term);
  }

  private sweep(term: number): void {
    const stillHolds = (posting: number): boolean =>
      this.tokens
        .view(slotIn(posting))
        .some((token) => termIn(token) === term && postingOf(slotIn(posting), token) === posting);
    this.postings.replace(term, [...new Set(this.postings.view(term).filter(stillHolds))]);
  }
}
