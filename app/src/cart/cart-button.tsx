import { plural } from '@toyback/core/text/plural';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { go } from '../navigation/go';
import { IconButton } from '../ui/button';
import { useCartCount } from './cart';

/** For a screen's header. */
export function CartButton(): ReactElement {
  const count = useCartCount();
  const label = `Cart, ${count === 0 ? 'empty' : plural(count, 'item')}`;
  return <IconButton icon={ShoppingCart} label={label} badge={count} onPress={() => go('Cart')} />;
}
