import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Notices: undefined;
  }
}

export const notices: Subject = { screens: {} };
