import { gtinsOf } from '@toyback/core/catalog/barcodes';
import type { Category } from '@toyback/core/catalog/categories';
import type { CatalogItem } from '@toyback/core/catalog/item';
import {
  BRACKETS,
  NUMBER_IN_NAME,
  numberKey,
  OPTIONAL_OPENING,
  SET_NUMBER,
  significantWords,
} from '../../search/titles';
import type { Holding } from '../holding';
import { CATEGORIES, meaningOf, plainWords } from '../vocabulary';
import { platformNamed } from './platforms';
import { type Region, regionNamed, splitRegionTag, splitSeriesRegion } from './regions';

/** A seller's row or a catalog item, in the terms in which the two are compared. */
export interface Description {
  /** The name's words outside brackets. */
  title: string[];
  /** The words in brackets and in variant columns. */
  marks: string[];
  /** The title and the marks. */
  words: Set<string>;
  series: string[];
  platform?: string;
  number: string;
  category?: Category;
  region?: Region;
  gtins: string[];
  year?: number;
}

/** Words that say nothing of which series it is. */
const SERIES_FILLER = new Set(['funko', 'vinyl', 'pop', 'lego', 'pokemon', 'set', 'unlimited', 'cards', 'series']);

function seriesWords(series: string): string[] {
  const words = significantWords(series.replace(/^[A-Z]{2,4}[\d.]{0,4}(:| -) /, '')).filter(
    (word) => !SERIES_FILLER.has(word),
  );
  // "Scarlet & Violet Base Set" is "Scarlet & Violet", but "Base Set 2" is not "2".
  return words.length > 1 && words.at(-1) === 'base' ? words.slice(0, -1) : words;
}

interface Facts {
  name: string;
  variant?: string;
  series: string;
  number: string;
  barcodes: string[];
  category?: Category;
  year?: number | null;
}

function describe(facts: Facts): Description {
  const [series, seriesRegion] = splitSeriesRegion(facts.series);
  const [tagless, nameRegion] = splitRegionTag(facts.name.replace(OPTIONAL_OPENING, ''));
  let platform = facts.category && facts.category !== 'videoGame' ? undefined : platformNamed(series);
  let number = numberKey(facts.number);

  const unnumbered = tagless.replace(
    NUMBER_IN_NAME,
    (whole, hashed?: string, fraction?: string, bracketed?: string) => {
      if (!platform) number ||= numberKey(hashed ?? (facts.category === 'tradingCard' && fraction ? fraction : ''));
      return numberKey(hashed ?? fraction ?? bracketed ?? '') === number ? ' ' : whole;
    },
  );
  const notes = (unnumbered.match(BRACKETS) ?? []).filter((note) => {
    const named = facts.series && !platform ? undefined : platformNamed(note);
    platform ??= named;
    return !named || named !== platform;
  });

  const title = significantWords(unnumbered.replace(BRACKETS, ' '));
  const marks = significantWords(`${notes.join(' ')} ${facts.variant ?? ''}`);
  return {
    title,
    marks,
    words: new Set([...title, ...marks]),
    series: seriesWords(platform ?? series),
    platform,
    number,
    category: facts.category ?? (platform ? 'videoGame' : undefined),
    region: nameRegion ?? seriesRegion,
    gtins: facts.barcodes.flatMap(gtinsOf),
    year: facts.year ?? undefined,
  };
}

/** A catalog item that names no region is the U.S. release. */
export function describeItem(item: CatalogItem): Description {
  const described = describe(item);
  described.region ??= 'us';
  return described;
}

export function describeHolding(holding: Holding): Description {
  const described = describe(holding);
  const regions = [regionNamed(holding.region), described.region];
  described.region = regions.find((region) => region && region !== 'us') ?? regions.find(Boolean);
  if (holding.usByDefault) described.region ??= 'us';
  described.category ??= SET_NUMBER.test(described.number)
    ? 'buildingSet'
    : meaningOf(CATEGORIES, plainWords(holding.series));
  return described;
}
