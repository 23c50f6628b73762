import type { TextStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;

const rem = (points: number): number => `${points / USUAL_ROOT_SIZE}rem` as unknown as number;

/** In rem, so that text follows the browser's font size setting. */
export const typeSize = (fontSize: number, lineHeight: number): TextStyle => ({
  fontSize: rem(fontSize),
  lineHeight: rem(lineHeight),
});

let scale: number | undefined;

export function useTextScale(): number {
  scale ??= Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
  return scale;
}
