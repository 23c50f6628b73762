import { applyQuotes } from '@toyback/core/cart/quotes';
import { MAX_CART_UNITS } from '@toyback/core/shipments/limits';
import { quoteCart } from '@toyback/core/shipments/routes';
import { call } from '../api/client';
import type { OwnedCart } from './owned-cart';

/** Brings the cart's offers and buy limits up to date. */
export async function requote(owned: OwnedCart): Promise<void> {
  const wanted = owned.cart.lines.map(({ catalogItemId, condition }) => ({ catalogItemId, condition }));
  for (let from = 0; from < wanted.length; from += MAX_CART_UNITS) {
    const { lines } = await call(quoteCart, { body: { lines: wanted.slice(from, from + MAX_CART_UNITS) } });
    if (applyQuotes(owned.cart, lines) !== owned.cart) await owned.change((cart) => applyQuotes(cart, lines));
  }
}
