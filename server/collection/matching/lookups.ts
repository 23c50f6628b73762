import type { CatalogItem } from '@toyback/core/catalog/item';
import type { CatalogIndex } from '../../search/catalog-index';
import { BRACKETS, titleKey } from '../../search/titles';
import type { Holding } from '../holding';
import type { Description } from './description';

const SEARCH_LIMIT = 10;

/** "Doom 3: Limited Collectors Edition" may be listed as "Doom 3 [Collectors Edition]". */
const MAX_TITLE_WORDS_DROPPED = 3;

/** By barcode, and a set by its number. */
export function byCodes(catalog: CatalogIndex, { barcodes, number }: Holding, row: Description): CatalogItem[] {
  const mayBeSet = row.category ? row.category === 'buildingSet' && number !== '' : /^\d{3,}$/.test(number);
  const versions = /^\d+$/.test(number) ? [number, `${number}-2`] : [number];
  return [
    ...(mayBeSet ? versions.flatMap((version) => catalog.byNumber(version, 'buildingSet')) : []),
    ...barcodes.flatMap((code) => catalog.byBarcode(code, { inactive: true })),
  ];
}

/** Every item of this very name and number. */
export const byWholeName = (catalog: CatalogIndex, { name, variant }: Holding, row: Description): CatalogItem[] =>
  catalog.byTitle(titleKey(`${name} ${variant}`, row.number));

/** Every variant of this title, so that no rival is overlooked. The catalog may lack the number, or have it in the name. */
export const byTitle = (catalog: CatalogIndex, name: string, number: string): CatalogItem[] =>
  [...new Set([number, ''])].flatMap((each) => catalog.byTitle(titleKey(name.replace(BRACKETS, ' '), each)));

/** Near misses, for the seller to judge. */
export function bySearch(catalog: CatalogIndex, { name }: Holding, row: Description): CatalogItem[] {
  const { title, number, platform = '', category } = row;
  if (title.length === 0) return [];
  const text = `${name.replace(BRACKETS, ' ')} ${platform} ${category === 'buildingSet' ? '' : number}`;
  const maxSkips = number ? 0 : 1;
  const shortened = title.slice(-MAX_TITLE_WORDS_DROPPED).map((_, dropped) => title.slice(0, -dropped - 1).join(' '));
  return [
    ...catalog.similar(text, { category, inactive: true, limit: SEARCH_LIMIT, maxSkips }),
    ...shortened.flatMap((start) => (start ? catalog.byTitle(titleKey(start, number)) : [])),
  ];
}
