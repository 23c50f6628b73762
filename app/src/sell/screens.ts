import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Sell: { q?: string };
    ItemDetail: { id: string };
  }
}

export const sell: Subject = { screens: {} };
