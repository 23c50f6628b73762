import type { Subject } from '../navigation/subject';

declare module '../navigation/subject' {
  interface ScreenParams {
    Scanner: undefined;
    RapidScan: undefined;
  }
}

export const scanner: Subject = { screens: {} };
