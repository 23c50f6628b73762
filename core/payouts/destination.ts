import * as v from 'valibot';
import { Address, addressLines } from '../accounts/address';
import { PersonName } from '../accounts/user';

export const Payee = v.object({ name: PersonName, address: Address });
export type Payee = v.InferOutput<typeof Payee>;

/** A PayPal account, or whom a check is made out to. */
export const Destination = v.union([v.object({ email: v.string() }), Payee]);
export type Destination = v.InferOutput<typeof Destination>;

export const destinationLines = (destination: Destination): string[] =>
  'email' in destination ? [destination.email] : [destination.name, ...addressLines(destination.address)];
