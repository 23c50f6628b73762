import { DEFAULT_TERMS } from '../../business/terms';
import { boxesFor } from '../boxes';
import { EMPTY_CART } from '../cart';
import { addLines } from '../lines';
import { salesOf } from '../quotes';

export const SEEDED = { seed: 20270106 };

export const item = (id, sealed, rest = {}) => ({
  id,
  name: `Item ${id}`,
  category: 'vinylFigure',
  series: '',
  number: '',
  year: null,
  imageUrl: '',
  offers: { sealed },
  active: true,
  weightOz: null,
  ...rest,
});

/** A cart of sealed items, from rows of `{ cents, qty, category, weightOz }`. */
export const cartOf = (rows) =>
  addLines(
    EMPTY_CART,
    rows.map(({ cents, qty = 1, ...rest }, at) => ({ item: item(`i${at}`, cents, rest), condition: 'sealed', qty })),
  );

export const boxesOf = (cart, terms = DEFAULT_TERMS) => boxesFor(salesOf(cart, terms), cart.pinned, terms);
