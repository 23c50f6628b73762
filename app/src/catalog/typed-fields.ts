import { type Cents, parseDollars, toDecimal } from '@toyback/core/money/cents';
import * as v from 'valibot';

// Form fields that hold text and may be left empty.

export const OptionalDollars = v.pipe(
  v.string(),
  v.trim(),
  v.check((typed) => typed === '' || parseDollars(typed) !== undefined, 'Enter an amount in dollars, like 12.50.'),
  v.transform((typed): number | null => parseDollars(typed) ?? null),
);

/** Anything but a plain number becomes NaN, for the next schema to refuse in its own words. */
export const numberIn = (typed: string): number =>
  /^(\d+\.?\d*|\.\d+)$/.test(typed.trim()) ? Number(typed) : Number.NaN;

export const OptionalNumber = v.pipe(
  v.string(),
  v.transform((typed) => (typed.trim() === '' ? null : numberIn(typed))),
);

export const dollarsText = (amount: Cents | null | undefined): string => (amount ? toDecimal(amount) : '');
