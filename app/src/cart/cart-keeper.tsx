import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { onSessionEnd } from '../session/session';
import { cartOf, guestCart, ownedCartAtom } from './cart';
import { watchOtherTabs } from './other-tabs';

/** Loads the cart of whoever is here, brings a guest's cart along at sign-in, and erases a deleted account's. */
export function CartKeeper(): null {
  const owned = useAtomValue(ownedCartAtom);

  useEffect(() => {
    void owned.sync();
    if (owned !== guestCart) void owned.takeOver(guestCart);
    return watchOtherTabs(() => void owned.sync());
  }, [owned]);

  useEffect(
    () =>
      onSessionEnd(async ({ userId, reason }) => {
        if (reason === 'deleted') await cartOf(userId).erase();
      }),
    [],
  );

  return null;
}
