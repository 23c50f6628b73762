import type { Subject } from '../navigation/subject';
import { CartKeeper } from './cart-keeper';

declare module '../navigation/subject' {
  interface ScreenParams {
    Cart: undefined;
  }
}

export const cart: Subject = { screens: {}, Background: CartKeeper };
