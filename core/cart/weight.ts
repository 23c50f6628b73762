import * as v from 'valibot';
import { MAX_PARCEL_OZ } from '../shipments/limits';

const OUNCES_A_POUND = 16;

/** "2 lb 4 oz" */
export function formatWeight(ounces: number): string {
  const [pounds, rest] = [Math.floor(ounces / OUNCES_A_POUND), ounces % OUNCES_A_POUND];
  return [pounds > 0 && `${pounds} lb`, rest > 0 && `${rest} oz`].filter(Boolean).join(' ');
}

const Reading = v.pipe(v.string(), v.trim(), v.regex(/^(\d{0,4}|\d{0,4}\.\d{1,3})$/, 'Enter a number, like 4 or 4.5.'));

const ouncesOf = ({ pounds, ounces }: { pounds: string; ounces: string }): number =>
  Math.ceil(Number(pounds) * OUNCES_A_POUND + Number(ounces));

/** What a scale shows, as whole ounces. Postage goes by the next ounce up. */
export const TypedWeight = v.pipe(
  v.object({ pounds: Reading, ounces: Reading }),
  v.forward(
    v.check((typed) => !(ouncesOf(typed) < 1), 'Enter what the packed box weighs.'),
    ['pounds'],
  ),
  v.forward(
    v.check((typed) => !(ouncesOf(typed) > MAX_PARCEL_OZ), `A box can weigh at most ${formatWeight(MAX_PARCEL_OZ)}.`),
    ['pounds'],
  ),
  v.transform((typed) => ({ weightOz: ouncesOf(typed) })),
);
