import type { ReactElement } from 'react';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { currentCart, useCartState } from './cart';

export function UnsavedBanner(): ReactElement | null {
  if (!useCartState().unsaved) return null;
  return (
    <Banner
      mood="bad"
      title="This device couldn't save your cart"
      message="Its storage may be full. Free some space before you close the app, or your latest changes will be lost."
    >
      <Button compact label="Save again" onPress={() => currentCart().sync()} />
    </Banner>
  );
}
