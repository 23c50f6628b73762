import { COST } from './costs';
import type { Vocabulary } from './vocabulary';

const SHORTEST_REPAIRED = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;
const SHORTEST_UNFINISHED = 6;
const VOWELS = 'aeiouy';
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

const areNeighbours = (a: string, b: string): boolean =>
  KEY_ROWS.some((row) => row.includes(a + b) || row.includes(b + a));

/** For words one edit apart: a letter dropped, doubled or swapped, a wrong vowel, or the key beside the right one. */
function isLikelySlip(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  if (at === 0) return false;
  if (typed.length !== meant.length) return typed.length < meant.length || typed[at] === typed[at - 1];
  const [wrong, right] = [typed.charAt(at), meant.charAt(at)];
  return (
    typed[at + 1] !== meant[at + 1] || (VOWELS.includes(wrong) && VOWELS.includes(right)) || areNeighbours(wrong, right)
  );
}

export interface Repair {
  /** Looks further, at several times the work: the first letter may be wrong. */
  thorough?: boolean;
  /** With `thorough`, looks furthest: it is no common word, so it may be two edits from the right one. */
  isRare?: boolean;
  /** The word may also be unfinished. */
  unfinished?: boolean;
}

/** The terms that a mistyped word may have meant, with their costs. Numbers are never repaired. */
export function repairsOf(
  vocabulary: Vocabulary,
  word: string,
  { thorough, isRare, unfinished }: Repair,
): Map<number, number> {
  const costs = new Map<number, number>();
  if (word.length < SHORTEST_REPAIRED || /\d/.test(word)) return costs;
  const offer = (term: number, cost: number): void => void costs.set(term, Math.min(cost, costs.get(term) ?? cost));
  const isShortest = word.length === SHORTEST_REPAIRED;
  const { trie } = vocabulary;

  for (const [term, edits] of trie.near(word, {
    maxEdits: 1,
    sameFirstLetter: isShortest || !thorough,
    unfinished: false,
  })) {
    if (edits === 0) continue;
    if (isLikelySlip(word, vocabulary.wordOf(term))) offer(term, COST.typo);
    else if (!isShortest) offer(term, COST.typo + COST.unlikelyTypo);
  }
  if (!thorough || !isRare) return costs;
  if (word.length >= SHORTEST_WITH_TWO_TYPOS) {
    for (const [term, edits] of trie.near(word, { maxEdits: 2, sameFirstLetter: true, unfinished: false })) {
      if (edits === 2) offer(term, 2 * COST.typo);
    }
  }
  if (unfinished && word.length >= SHORTEST_UNFINISHED) {
    for (const [term, edits] of trie.near(word, { maxEdits: 1, sameFirstLetter: true, unfinished: true })) {
      if (edits === 1) offer(term, COST.typo + COST.unlikelyCompletion);
    }
  }
  return costs;
}
