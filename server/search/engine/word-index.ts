import { otherNumerals } from '../numerals';
import { IntLists } from '../storage/int-lists';
import { withRoom } from '../storage/with-room';
import { UNTYPED_COST } from './costs';
import { type Described, NUMBER, roleIn, Tokenizer, termIn, tokenOf } from './tokens';
import { Vocabulary } from './vocabulary';

/** Postings that no longer hold are swept once they outnumber the rest by this many. */
const STALE_ALLOWANCE = 64;

/** Which words each item has, and which items have each word. An item is known by its slot. */
export class WordIndex {
  readonly vocabulary = new Vocabulary();
  readonly tokens = new IntLists();
  /** Slots by term. An edit leaves its old postings behind: they only nominate, and the tokens decide. */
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
      this.post(termIn(token), slot);
    }
    this.nameWeights = withRoom(this.nameWeights, slot);
    this.nameWeights[slot] = nameWeight;
  }

  remove(slot: number): void {
    if (this.tokens.size(slot) === 0) return;
    for (const token of this.tokens.view(slot)) this.vocabulary.countUse(termIn(token), -1);
    this.tokens.replace(slot, []);
  }

  /** The slots whose number has the rarest of these words, however it is padded. */
  numbered(words: string[]): number[] {
    const { postings, vocabulary } = this;
    const spellings = words.map((word) => [word, ...otherNumerals(word)].map((form) => vocabulary.termOf(form)));
    const sizeOf = (terms: number[]): number => terms.reduce((sum, term) => sum + postings.size(term), 0);
    const [rarest = []] = spellings.sort((a, b) => sizeOf(a) - sizeOf(b));
    return [
      ...new Set(
        rarest.flatMap((term) =>
          [...postings.view(term)].filter((slot) => this.tokens.view(slot).includes(tokenOf(term, NUMBER))),
        ),
      ),
    ];
  }

  private post(term: number, slot: number): void {
    const { postings, vocabulary } = this;
    vocabulary.countUse(term, 1);
    const size = postings.size(term);
    if (size > 0 && postings.values[postings.end(term) - 1] === slot) return;
    postings.push(term, slot);
    if (size > 2 * vocabulary.usesOf(term) + STALE_ALLOWANCE) this.sweep(term);
  }

  private sweep(term: number): void {
    const stillHolds = (slot: number): boolean => this.tokens.view(slot).some((token) => termIn(token) === term);
    this.postings.replace(term, [...new Set(this.postings.view(term).filter(stillHolds))]);
  }
}
