import type { Pdf } from './pdf';

export function useFontFor(pdf: Pdf, text: string, bold = false): string {
  pdf.font(bold ? 'Helvetica-Bold' : 'Helvetica');
  return text;
}
