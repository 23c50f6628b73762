import { itemOf, keyOf } from '@toyback/core/cart/cart';
import { CONDITION_NAMES } from '@toyback/core/catalog/categories';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { ItemRow } from '../../ui/item-row';
import { useCart } from '../cart';

const MOST_SHOWN = 5;

/** The first things in the box that is being sent, so that the seller knows it again. They can't be edited. */
export function OutgoingLines(): ReactElement[] | undefined {
  const cart = useCart();
  return cart.outbox[0]?.lines
    .slice(0, MOST_SHOWN)
    .map((line) => (
      <ItemRow
        key={keyOf(line)}
        item={itemOf(cart, line.catalogItemId)}
        caption={`${CONDITION_NAMES[line.condition]} × ${line.qty}`}
        trailing={<Badge label="Sending" />}
      />
    ));
}
