import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Collection: undefined;
  }
}

export const collection: Subject = { screens: {} };
