import type { CatalogItem } from '@toyback/core/catalog/item';
import type { CatalogIndex } from '../../search/catalog-index';
import type { Holding } from '../holding';
import { type Description, describeHolding, describeItem } from './description';
import { likeness, type Row, sameName, sharesBarcode, type Verdict, weigh } from './evidence';

export interface Match {
  exact: boolean;
  /** Best first. */
  candidateIds: string[];
}

interface Candidate {
  item: CatalogItem;
  described: Description;
  verdict: Verdict;
}

const MAX_CANDIDATES = 8;
const SIMILAR_LIMIT = 16;
const MAX_REMEMBERED = 20_000;
const RANKS: Record<Verdict, number> = { proven: 4, possible: 4, related: 0 };

const topOffer = ({ offers }: CatalogItem): number =>
  Math.max(offers.sealed ?? 0, offers.complete ?? 0, offers.loose ?? 0);

/** The candidates that the row does not rule out. Those that it names in full leave out those that it doesn't. */
function contendersAmong(row: Row, candidates: Candidate[]): Candidate[] {
  const open = candidates.filter(({ verdict }) => verdict !== 'related');
  const named = open.filter(({ described }) => sameName(row, described));
  if (named.length === 0) return open;
  const mayBeMeant = ({ described }: Candidate): boolean =>
    !row.namesVariants && [...row.words].every((word) => described.words.has(word));
  return open.filter((candidate) => named.includes(candidate) || mayBeMeant(candidate));
}

function ranked(row: Row, candidates: Candidate[]): Candidate[] {
  const scored = candidates.map((candidate) => {
    const { described, verdict } = candidate;
    const bonuses = [sharesBarcode(row, described), row.number === described.number, described.region === 'us'];
    return { candidate, score: RANKS[verdict] + likeness(row, described) + bonuses.filter(Boolean).length / 2 };
  });
  // Among equals the cheaper comes first, so that a chase never leads its common figure.
  scored.sort((a, b) => b.score - a.score || topOffer(a.candidate.item) - topOffer(b.candidate.item));
  return scored.map(({ candidate }) => candidate);
}

/**
 * Matches one import's holdings. A match is exact where one item is proven and no other is possible.
 * Items that we have stopped buying take part, since a seller's chase is no common figure just because we don't want it.
 */
export class Matcher {
  private readonly descriptions = new Map<string, Description>();

  constructor(private readonly catalog: CatalogIndex) {}

  match(holding: Holding): Match {
    const row = { ...describeHolding(holding), namesVariants: holding.namesVariants };
    const candidates = this.candidatesFor(row, holding);
    const [only, rival] = contendersAmong(row, candidates);
    if (only?.verdict === 'proven' && !rival) return { exact: true, candidateIds: [only.item.id] };
    const best = ranked(row, candidates).slice(0, MAX_CANDIDATES);
    return { exact: false, candidateIds: best.map(({ item }) => item.id) };
  }

  private candidatesFor(row: Row, holding: Holding): Candidate[] {
    const byBarcode = holding.barcodes.flatMap((code) => this.catalog.byBarcode(code, { inactive: true }));
    const keyed = this.weighed(row, [...this.setsNumbered(row, holding.number), ...byBarcode]);
    const lead = keyed.find(({ verdict }) => verdict !== 'related');
    if (!lead) return this.weighed(row, [...keyed.map(({ item }) => item), ...this.similarTo(row)]);
    return row.namesVariants || lead.item.category !== 'vinylFigure' ? keyed : [...keyed, ...this.unlistedChases(lead)];
  }

  private setsNumbered(row: Row, number: string): CatalogItem[] {
    if (row.category ? row.category !== 'buildingSet' : !/^\d{4,}$/.test(number)) return [];
    const versions = /^\d+$/.test(number) ? [number, `${number}-2`] : [number];
    return number ? versions.flatMap((version) => this.catalog.byNumber(version, 'buildingSet')) : [];
  }

  private similarTo(row: Description, ...more: string[]): CatalogItem[] {
    if (row.title.length === 0) return [];
    const region = row.region === 'pal' || row.region === 'jp' ? row.region : '';
    const series = row.platform || row.category === 'tradingCard' ? row.series : [];
    const text = [...row.title, row.number, ...series, region, ...row.marks, ...more].join(' ');
    return this.catalog.similar(text, { category: row.category, inactive: true, limit: SIMILAR_LIMIT });
  }

  /** A chase that the catalog lists without the barcode which it shares. */
  private unlistedChases({ item, described: common }: Candidate): Candidate[] {
    return this.similarTo(common, 'chase').flatMap((twin) => {
      const described = this.describe(twin);
      const isTwin =
        twin.barcodes.length === 0 && twin.number === item.number && described.title.join() === common.title.join();
      return isTwin && described.words.has('chase') ? { item: twin, described, verdict: 'possible' as const } : [];
    });
  }

  private weighed(row: Row, items: CatalogItem[]): Candidate[] {
    return [...new Map(items.map((item) => [item.id, item])).values()].flatMap((item) => {
      const described = this.describe(item);
      const verdict = weigh(row, described);
      return verdict ? { item, described, verdict } : [];
    });
  }

  private describe(item: CatalogItem): Description {
    if (this.descriptions.size === MAX_REMEMBERED) this.descriptions.clear();
    const described = this.descriptions.get(item.id) ?? describeItem(item);
    this.descriptions.set(item.id, described);
    return described;
  }
}
