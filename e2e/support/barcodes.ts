import { randomInt } from 'node:crypto';
import { checkDigit } from '@toyback/core/catalog/barcodes';

/** A UPC that no other test has. */
export function newBarcode(): string {
  const body = `6${randomInt(1e9, 1e10)}`;
  return body + checkDigit(body);
}
