import { saveFile } from '../api/save-file';
import type { LocalCopy } from './local-copy';
import { bytesOf, drawPages, type PageImage } from './page-images.web';

const PDF = 'application/pdf';
const PRINT_DOTS_AN_INCH = 300;

const canShare = navigator.canShare?.({ files: [new File([], 'any.pdf', { type: PDF })] }) === true;

export const SHARE_LABEL = canShare ? 'Share' : 'Download';

export async function sharePdf(copy: LocalCopy): Promise<void> {
  const bytes = await bytesOf(copy);
  if (!canShare) return saveFile(bytes, copy.filename, PDF);
  await navigator.share({ files: [new File([bytes], copy.filename, { type: PDF })] }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

let clearLastPrint: (() => void) | undefined;

/** Prints pictures of the pages at their true size from a frame, since few browsers can print a PDF on request. */
export async function printPdf(copy: LocalCopy): Promise<void> {
  const pages: PageImage[] = [];
  for await (const page of drawPages(copy, PRINT_DOTS_AN_INCH)) pages.push(page);
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Printing',
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  // Not every browser says when it has finished, so a frame stays until the next one.
  clearLastPrint?.();
  clearLastPrint = () => {
    frame.remove();
    for (const { uri } of pages) URL.revokeObjectURL(uri);
  };
  const view = document.body.appendChild(frame).contentWindow;
  const [first] = pages;
  if (!view || !first) throw new Error('There is nothing to print.');

  const style = view.document.head.appendChild(view.document.createElement('style'));
  style.textContent = `
    @page { size: ${first.width}pt ${first.height}pt; margin: 0 }
    body { margin: 0 }
    img { display: block; width: ${first.width}pt; break-inside: avoid }`;
  const images = pages.map(({ uri }) => Object.assign(view.document.createElement('img'), { src: uri }));
  view.document.title = copy.filename;
  view.document.body.append(...images);
  await Promise.all(images.map((image) => new Promise((loaded) => image.addEventListener('load', loaded))));
  view.print();
}
