import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkDigit, gtinsBeforeAddOn, gtinsOf, printedForm } from './barcodes';

const digits = (length) => fc.stringMatching(new RegExp(`^[1-9]\\d{${length - 1}}$`));
const upc = digits(11).map((body) => body + checkDigit(body));

describe('gtinsOf', () => {
  test.each([
    ['a UPC', '012345678905'],
    ['a UPC read as an EAN', '0012345678905'],
    ['a GTIN', '00012345678905'],
    ['a UPC that lost its zero', '12345678905'],
    ['a UPC as it is printed', '0 12345 67890 5'],
    ['a UPC with hyphens', '0-12345-67890-5'],
    ['a 2-digit add-on', '01234567890512'],
    ['a 5-digit add-on', '012345678905 51299'],
    ['an add-on after a plus', '0012345678905+51299'],
    ['a 2-digit add-on after an EAN', '001234567890512'],
    ["a scanner's prefix and line end", ']E00012345678905\r\n'],
  ])('reads %s', (_, code) => {
    expect(gtinsOf(code)).toContain('00012345678905');
  });

  test.each([
    ['04252614', '042100005264'],
    ['01234505', '012000003455'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands the UPC-E %s', (short, long) => {
    expect(gtinsOf(short)[0]).toBe(`00${long}`);
  });

  test('keeps both readings of eight digits', () => {
    expect(gtinsOf('01234565')).toEqual(['00012345000065', '00000001234565']);
    expect(gtinsOf('96385074')).toEqual(['00000096385074']);
  });

  test.each(['', ' ', 'abc', '8.89698E+11', '012345678906', '000000000000', '75192', '9638507412345', '1'.repeat(40)])(
    'finds no barcode in "%s"',
    (code) => expect(gtinsOf(code)).toEqual([]),
  );

  test('finds any UPC before any add-on', () => {
    const addOn = fc.oneof(digits(2), digits(5));
    fc.assert(
      fc.property(upc, fc.constantFrom('', '0'), addOn, (code, zero, extra) =>
        gtinsOf(zero + code + extra).includes(`00${code}`),
      ),
      { seed: 1 },
    );
  });

  test('refuses any UPC with one wrong digit', () => {
    fc.assert(
      fc.property(upc, fc.nat(11), fc.integer({ min: 1, max: 9 }), (code, at, shift) => {
        const misread = code.slice(0, at) + ((Number(code[at]) + shift) % 10) + code.slice(at + 1);
        return gtinsOf(misread).length === 0;
      }),
      { seed: 1 },
    );
  });
});

test('a UPC-E is found before every add-on, even one that makes the whole run check out', () => {
  for (let addOn = 10; addOn < 30; addOn++) {
    expect(gtinsBeforeAddOn(`04252614${addOn}`)).toEqual(['00042100005264']);
    expect(gtinsBeforeAddOn(`04252614512${addOn}`)).toEqual(['00042100005264']);
  }
});

test('printedForm gives 12 digits for a UPC and 13 for an EAN', () => {
  expect(['00012345678905', '05702015869935'].map(printedForm)).toEqual(['012345678905', '5702015869935']);
});
