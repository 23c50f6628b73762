/**
 * The whole ranking. An item's cost is the sum of what had to be assumed to make it fit the search, and the
 * cheapest comes first. An item whose name is exactly what was typed costs nothing.
 */
export const COST = {
  // Reading a typed word as something else.
  joinedOrSplit: 12,
  nickname: 10,
  otherNumeral: 14,
  /** On top, where a number typed as a box prints it, "03", is found as the "3" of a name. */
  boxNumberInName: 60,
  /** "10" for "X", which is as often a letter. */
  doubtfulNumeral: 64,
  plural: 90,
  unfinished: 40,
  /** On top, where the word as typed is far commoner than its completion. */
  unlikelyCompletion: 130,
  unfinishedMidway: 200,
  typo: 400,
  /** On top, for a slip that fingers and spelling seldom make. */
  unlikelyTypo: 50,

  // Where the word is found. A field is paid for on entering it, so that a run of words pays once.
  number: 40,
  /** The "1" of 75192-1, or the "102" of 4/102. */
  restOfNumber: 110,
  series: 50,
  brand: 45,
  year: 75,
  category: 60,
  lateStart: 15,
  outOfOrder: 30,
  wordUsedTwice: 130,

  // Typed words that the item lacks.
  skippedMinor: 45,
  skippedFiller: 120,
  skippedWord: 900,

  // The item's words that were not typed.
  untypedName: 100,
  untypedAside: 55,
  untypedMinor: 25,
  untypedSeries: 8,
} as const;

/** By role, in the order of tokens.ts. */
export const UNTYPED_COST = Int32Array.of(COST.untypedName, COST.untypedAside, COST.untypedMinor, 0, 0, 0, 0, 0);
export const FIELD_COST = Int32Array.of(
  COST.outOfOrder,
  0,
  0,
  COST.number,
  COST.series,
  COST.brand,
  COST.year,
  COST.category,
);

/** Among guesses, the commoner word is the likelier. */
export const rarityCost = (uses: number): number => (uses >= 64 ? 0 : uses >= 8 ? 4 : 8);

const LONG_NAME = 3 * COST.untypedName;

/** Past a few words, more of them say little: a long name typed rightly must still beat a short one with a typo. */
export const untypedNameCost = (weight: number): number =>
  weight <= LONG_NAME ? weight : LONG_NAME + ((weight - LONG_NAME) >> 3);

/** Whoever types only a number does not know the name, or has no need of it. */
export const untypedNameCostByNumber = (weight: number): number => Math.min(weight >> 6, 8);
