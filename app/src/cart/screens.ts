import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Cart: undefined;
  }
}

export const cart: Subject = { screens: {} };
