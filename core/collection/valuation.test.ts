import { expect, test } from 'vitest';
import { additionsOf, offerOn, valueRows, worthOf } from './valuation';

const itemWith = (offers, category = 'vinylFigure') => ({ id: 'itm', category, offers, active: true });
const figure = itemWith({ sealed: 3000, complete: 2000, loose: 1000 });
const row = (key, qty, more = {}) => ({
  key,
  qty,
  match: 'exact',
  candidates: [figure],
  condition: 'complete',
  ...more,
});
const units = (count) => new Map([['itm', count]]);

test('a condition may step down to one that we buy, never up', () => {
  expect(offerOn(itemWith({ sealed: 900, loose: 300 }, 'dieCast'), 'complete')).toMatchObject({ condition: 'loose' });
  expect(offerOn(itemWith({ sealed: 900 }), 'loose')).toBeUndefined();
  expect(offerOn(figure, undefined)).toEqual({ condition: 'loose', cents: 1000, assumed: true });
});

test('a row counts once it is exact or chosen, in the condition that the seller set', () => {
  const rows = [row('a', 2), row('b', 1, { match: 'choose' }), row('c', 1, { match: 'none', chosen: figure })];
  expect(worthOf(valueRows(rows, new Map([['c', 'sealed']]), new Map(), new Map()))).toBe(7000);
});

test('units in the cart or sold are shared among the rows of an item, and not added again', () => {
  const entries = valueRows([row('a', 2), row('b', 3)], new Map(), units(1), units(3));
  expect(entries).toMatchObject([
    { inCart: 2, sold: 0 },
    { inCart: 1, sold: 1 },
  ]);
  expect(additionsOf(entries)).toMatchObject([{ qty: 1 }]);
  expect(worthOf(entries)).toBe(8000);
});
