import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Box: { id: string };
  }
}

export const review: Subject = { screens: {} };
