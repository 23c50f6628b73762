import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { trackingNumbersIn } from './tracking-number';

test('the published samples of package barcodes are read, and the invalid ones are not', () => {
  const kinds = JSON.parse(
    readFileSync(join(process.env.REFERENCE_DIR, 'services/usps/usps.json'), 'utf8'),
  ).tracking_numbers;
  const samples = (verdict: string) =>
    kinds
      .flatMap((kind) => kind.test_numbers[verdict])
      .filter((sample) => /^(420\d{5}(\d{4})?)?9[1-5]\d{20}/.test(sample.replaceAll(' ', '')));

  expect(samples('valid').length).toBeGreaterThan(20);
  expect(samples('valid').filter((sample) => trackingNumbersIn(sample).length === 0)).toEqual([]);
  expect(samples('invalid').flatMap(trackingNumbersIn)).toEqual([]);
});
