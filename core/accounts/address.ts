import * as v from 'valibot';
import { requiredLine, singleLine } from '../api/fields';
import { stateCodeOf } from './states';

export const StateCode = v.pipe(
  requiredLine('State', 40),
  v.transform(stateCodeOf),
  v.string('Enter a U.S. state, like TX or Texas.'),
);

export const Address = v.object(
  {
    line1: requiredLine('Street address', 100),
    line2: v.optional(singleLine('Apartment or suite', 100)),
    city: requiredLine('City', 60),
    state: StateCode,
    zip: v.pipe(
      requiredLine('ZIP code', 20),
      v.regex(/^\d{5}([- ]?\d{4})?$/, 'Enter a five-digit ZIP code.'),
      v.transform((zip) => zip.slice(0, 5)),
    ),
  },
  'An address needs a street, a city, a state and a ZIP code.',
);
export type Address = v.InferOutput<typeof Address>;

export const addressLines = ({ line1, line2, city, state, zip }: Address): string[] => [
  line1,
  ...(line2 ? [line2] : []),
  `${city}, ${state} ${zip}`,
];
