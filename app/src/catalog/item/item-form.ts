import { CONDITIONS, conditionsOf } from '@toyback/core/catalog/categories';
import { Barcodes, ItemDetails, type ItemEdit, NewItem } from '@toyback/core/catalog/item-edit';
import type { StaffItem } from '@toyback/core/catalog/staff-routes';
import { Price } from '@toyback/core/money/cents';
import * as v from 'valibot';
import type { Form } from '../../ui/form/use-form';
import { dollarsText, OptionalDollars, OptionalNumber } from '../typed-fields';

const { year, buyLimit, weightOz } = ItemDetails.entries;

const TypedOffer = v.pipe(
  OptionalDollars,
  v.transform((price) => price ?? 0),
  Price,
);

const splitCodes = (typed: string): string[] => typed.split(/[,;|\n]/).flatMap((code) => code.trim() || []);

export const ItemSchema = v.object({
  ...ItemDetails.entries,
  sku: NewItem.entries.sku,
  year: v.pipe(OptionalNumber, year),
  barcodes: v.pipe(v.string(), v.transform(splitCodes), Barcodes),
  buyLimit: v.pipe(OptionalNumber, buyLimit),
  weightOz: v.pipe(OptionalNumber, weightOz),
  handPrices: v.object(v.entriesFromList(CONDITIONS, TypedOffer)),
});

export type TypedItem = v.InferInput<typeof ItemSchema>;
export type CheckedItem = v.InferOutput<typeof ItemSchema>;
export type ItemForm = Form<TypedItem, CheckedItem>;

export const typedFrom = (item: Partial<StaffItem>): Partial<TypedItem> => ({
  sku: item.sku ?? '',
  name: item.name ?? '',
  brand: item.brand ?? '',
  category: item.category,
  series: item.series ?? '',
  number: item.number ?? '',
  year: String(item.year ?? ''),
  barcodes: item.barcodes?.join(', ') ?? '',
  active: item.active ?? true,
  buyLimit: String(item.buyLimit ?? ''),
  weightOz: String(item.weightOz ?? ''),
  handPrices: {
    sealed: dollarsText(item.offers?.sealed),
    complete: dollarsText(item.offers?.complete),
    loose: dollarsText(item.offers?.loose),
  },
});

/** Only what differs from the item: an offer that was left alone must not become one set by hand. */
export function editFrom({ sku: _, handPrices, ...details }: CheckedItem, item: Partial<StaffItem>): ItemEdit {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(item[field as keyof StaffItem]);
  const repriced = conditionsOf(details.category).filter((each) => handPrices[each] !== (item.offers?.[each] ?? 0));
  return {
    ...Object.fromEntries(Object.entries(details).filter(differs)),
    handPrices: Object.fromEntries(repriced.map((each) => [each, handPrices[each]])),
  };
}
