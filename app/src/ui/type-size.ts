import { type TextStyle, useWindowDimensions } from 'react-native';

/** The phone scales these by its text size setting. */
export const typeSize = (fontSize: number, lineHeight: number): TextStyle => ({ fontSize, lineHeight });

/** 1 at the usual text size, 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
