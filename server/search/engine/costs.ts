/**
 * The whole ranking. An item's cost is the sum of what had to be assumed to make it fit the search, and the
 * cheapest comes first. An item whose name is exactly what was typed costs nothing.
 */
export const COST = {
  // Reading a typed word as something else.
  joinedOrSplit: 12,
  nickname: 13,
  otherNumeral: 14,
  /** "10" for "X", which is as often a letter. */
  doubtfulNumeral: 64,
  /** "67" for "1967", and the reverse. */
  otherYear: 80,
  plural: 90,
  unfinished: 40,
  /** On top, where the word as typed is far commoner than its completion. */
  unlikelyCompletion: 130,
  /** In its place, for a single digit, which is far more often a sequel than the start of a number. */
  unfinishedDigit: 230,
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

/** The same for an item's first word, which has no order to break. */
export const ENTRY_COST = FIELD_COST.with(0, 0);

const NEVER = 1 << 20;

/** By role, what a reading costs on top in the places that do not suit it. */
export const SURCHARGE = {
  none: Int32Array.of(0, 0, 0, 0, 0, 0, 0, 0),
  /** "03" is a box's number sooner than a sequel, and hardly a console. */
  unpadded: Int32Array.of(60, 60, 60, 0, 200, 200, 0, 0),
  /** A platform that is repeated in brackets counts for less than the series itself. */
  nickname: Int32Array.of(0, COST.series + 5, 0, 0, 0, 0, 0, 0),
  /** Set 1967 is not set 67. */
  year: Int32Array.of(0, 0, 0, NEVER, NEVER, NEVER, 0, 0),
} as const;

/** A word with no more uses than this may be a misspelling that the catalog happens to share. */
export const RARE = 3;

/** Among guesses, the commoner word is the likelier. */
export const rarityCost = (uses: number): number => (uses >= 64 ? 0 : uses >= 8 ? 4 : 8);

const LONG_NAME = 3 * COST.untypedName;

/** Past a few words, more of them say little: a long name typed rightly must still beat a short one with a typo. */
export const untypedNameCost = (weight: number): number =>
  weight <= LONG_NAME ? weight : LONG_NAME + ((weight - LONG_NAME) >> 3);

/** The inverse: the most weight that may go untyped for this cost. */
export const heaviestUntypedName = (cost: number): number =>
  cost < LONG_NAME ? cost : LONG_NAME + ((cost - LONG_NAME) << 3) + 7;

/** Whoever types only a number does not know the name, or has no need of it. */
export const untypedNameCostByNumber = (weight: number): number => Math.min(weight >> 6, 8);
