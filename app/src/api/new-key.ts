import { getRandomValues } from 'expo-crypto';

/** An idempotency key. Not `randomUUID`, which a browser withholds from a sandbox that is opened over plain http. */
export const newKey = (): string => getRandomValues(new Uint32Array(4)).join('-');
