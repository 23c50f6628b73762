import { NetworkError } from '../api/errors';
import type { LocalCopy } from './local-copy';

export interface PageImage {
  /** Revoke it once it is no longer shown. */
  uri: string;
  /** In points. */
  width: number;
  height: number;
  text: string;
}

const loadPdfjs = () => import('./pdfjs.web').catch((error: unknown) => Promise.reject(new NetworkError(error)));

export const bytesOf = async ({ uri }: LocalCopy): Promise<ArrayBuffer> => (await fetch(uri)).arrayBuffer();

/** One page at a time on one canvas, so that a long file needs little memory. */
export async function* drawPages(copy: LocalCopy, dotsAnInch: number): AsyncGenerator<PageImage> {
  const [{ getDocument }, data] = await Promise.all([loadPdfjs(), bytesOf(copy)]);
  const pdf = await getDocument({ data, isEvalSupported: false }).promise;
  const canvas = document.createElement('canvas');
  try {
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: dotsAnInch / 72 });
      Object.assign(canvas, { width: Math.round(viewport.width), height: Math.round(viewport.height) });
      await page.render({ canvas, viewport, intent: 'print' }).promise;
      const blob = await new Promise<Blob | null>((drawn) => canvas.toBlob(drawn));
      if (!blob) throw new Error('The page could not be drawn.');
      const words = (await page.getTextContent()).items.map((item) => ('str' in item ? item.str : ''));
      yield { uri: URL.createObjectURL(blob), width, height, text: words.join(' ').replace(/\s+/g, ' ') };
    }
  } finally {
    await pdf.destroy();
  }
}
