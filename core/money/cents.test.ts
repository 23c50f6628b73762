import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, formatDollars, fromDecimal, parseDollars, toDecimal } from './cents';

test.each([
  ['5', 500],
  ['$5.5', 550],
  [' 1,200.00 ', 120_000],
  ['.99', 99],
  ['19.99', 1999],
  ['1.15', 115],
  ['8.', 800],
])('%j is %i cents', (typed, amount) => {
  expect(parseDollars(typed)).toBe(amount);
});

test.each(['', '$', '.', '-1', '1.234', '1,23', '12,50', '1e3', 'five', '1.2.3'])('%j is no amount', (typed) => {
  expect(parseDollars(typed)).toBeUndefined();
});

test('what is shown reads back as the same amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), (amount) => {
      expect(parseDollars(formatDollars(amount))).toBe(amount);
      expect(fromDecimal(toDecimal(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
  expect([formatDollars(123_450), formatDollars(-5)]).toEqual(['$1,234.50', '−$0.05']);
});

test("a provider's fractions of a cent are rounded, and ours are refused", () => {
  expect(fromDecimal('1.24995')).toBe(125);
  expect(() => cents(0.5)).toThrow('whole number');
});
