import { useFontFor } from './fonts';
import type { Pdf } from './pdf';

export interface TextBox {
  x: number;
  y: number;
  width: number;
  size: number;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  color?: string;
}

const SMALLEST_SHARE = 0.6;

/** One line of anybody's text. A long one is set smaller, and past that cut with an ellipsis. */
export function writeLine(pdf: Pdf, text: string, { x, y, width, size, bold, align, color = '#000' }: TextBox): void {
  const shown = useFontFor(pdf, text.replace(/\s+/g, ' '), bold);
  const share = (width - 1) / pdf.fontSize(size).widthOfString(shown);
  pdf.fontSize(size * Math.max(SMALLEST_SHARE, Math.min(1, share))).fillColor(color);
  pdf.text(shown, x, y, { width, align, height: pdf.currentLineHeight(true) + 1, ellipsis: share < SMALLEST_SHARE });
}

/** Text that wraps. Returns its height. */
export function writeText(pdf: Pdf, text: string, { x, y, width, size, bold, align, color = '#000' }: TextBox): number {
  const shown = useFontFor(pdf, text, bold);
  pdf.fontSize(size).fillColor(color).text(shown, x, y, { width, align });
  return pdf.y - y;
}
