import type { Subject } from '../navigation/subject';
import { CartKeeper } from './cart-keeper';

declare module '../navigation/subject' {
  interface ScreenParams {
    Cart: undefined;
    CartBoxes: undefined;
    CartBox: { number: string };
  }
}

/** The three share most of their code, so they come in one download. */
const load = () => import('./cart-screens');

export const cart: Subject = {
  screens: {
    Cart: { path: '/cart', title: 'Cart', access: 'guest', load: async () => (await load()).CartScreen },
    CartBoxes: {
      path: '/cart/boxes',
      title: 'Your boxes',
      access: 'guest',
      load: async () => (await load()).BoxesScreen,
    },
    CartBox: { path: '/cart/boxes/:number', title: 'Box', access: 'guest', load: async () => (await load()).BoxScreen },
  },
  Background: CartKeeper,
};
