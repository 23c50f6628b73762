// Loading the worker's code here makes pdf.js run in the page, which is quick enough for a label.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

export { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
