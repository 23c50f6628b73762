/** What sellers say about their copy, not about which item it is. They are matched in folded text. */
const REMARKS = [
  // Its condition, and what comes with it.
  '(?:brand )?new|used|(?:factory )?sealed|unopened|(?:100% )?complete|loose|boxed|box|(?:near )?mint|tested|working',
  'cib|nib|nisb|nip|mib|moc|nm|lp|(?:good |great |excellent )?condition|(?:disc|cart|cartridge|game) only|manual|instructions|(?<=w/ ?|with )protector',
  '(?:psa|bgs|cgc|afa|wata) ?\\d+(?:\\.\\d)?|graded|rookie|holo|1st edition',
  // Sales talk.
  'vintage|original|authentic|genuine|rare|htf|retired|vaulted|free shipping|toys?|number|no|version|edition',
  // Sizes, which few catalogs keep: of a set of bricks, of a figure or a model, and the 102 of card 4/102.
  '\\d+ ?(?:pcs|pieces|inch)|1:\\d+|(?<=\\d ?/ ?)[a-z]*\\d+',
  // "w/ box", "rock n roll", "tetris on nes".
  'w(?=/)|(?:n|on)(?= \\w)',
];

const REMARK = new RegExp(`\\b(${REMARKS.join('|')})\\b`);

/** A folded text in stretches, of which every second one is a remark. */
export const splitAtRemarks = (folded: string): string[] => folded.split(REMARK);
