import { expect, test } from 'vitest';
import { linesCarrying } from './matching';
import { suggestedOffer } from './suggestions';

const offers = { sealed: 3000, complete: 2000, loose: 800 };
const line = (condition, fields = {}) => ({
  category: 'videoGame',
  condition,
  offers,
  offerCents: offers[condition],
  ...fields,
});

test.each([
  ['damaged', line('sealed'), 2000],
  ['damaged', line('loose'), undefined],
  ['incomplete', line('sealed', { offers: { sealed: 3000, loose: 800 } }), 800],
  ['wrongCondition', line('sealed', { offerCents: 1500 }), 800],
  ['betterThanDeclared', line('loose'), 2000],
  ['betterThanDeclared', line('sealed'), undefined],
  ['missing', line('sealed'), 0],
  ['unlisted', line('complete', { offerCents: 0 }), 2000],
])('the offer suggested for "%s" on %j is %s', (reason, priced, cents) => {
  expect(suggestedOffer(priced, reason)).toBe(cents);
});

test('a line is matched by any spelling of its barcode', () => {
  const lines = [{ barcodes: ['042100005264'] }, { barcodes: ['012345678905'] }];
  for (const code of ['04252614', '0042100005264', '04210000526451234'])
    expect(linesCarrying(lines, code)).toEqual([lines[0]]);
  expect(linesCarrying(lines, '889698470971')).toEqual([]);
});
