import { degrees, PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const [WIDTH, HEIGHT] = PageSizes.Letter;
const GREY = rgb(0.35, 0.35, 0.35);

const ADVICE = [
  'Print at 100% ("Actual size"), not "Fit to page".',
  'Cut along the dashed line, and tape the label flat on the largest side of the box.',
  'Keep tape off the barcode, and cover any older label.',
];

/** Lays a label, unscaled, across the upper half of a sheet, where half-sheet label paper has its sticker. */
export async function placeOnLetter(labelPdf: Uint8Array): Promise<Uint8Array> {
  const sheet = await PDFDocument.create();
  const page = sheet.addPage(PageSizes.Letter);
  const source = (await PDFDocument.load(labelPdf)).getPage(0);
  const { x: left, y: bottom, width, height } = source.getMediaBox();
  const label = await sheet.embedPage(source, { left, bottom, right: left + width, top: bottom + height });

  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const corner = { x: (WIDTH - long) / 2, y: HEIGHT * 0.75 - short / 2 };
  page.drawPage(label, height > width ? { x: corner.x + long, y: corner.y, rotate: degrees(90) } : corner);
  page.drawRectangle({ ...corner, width: long, height: short, borderWidth: 0.5, borderColor: GREY });

  const middle = HEIGHT / 2;
  const cut = { start: { x: 18, y: middle }, end: { x: WIDTH - 18, y: middle } };
  page.drawLine({ ...cut, thickness: 0.5, dashArray: [6, 4], color: GREY });
  const font = await sheet.embedFont(StandardFonts.Helvetica);
  page.drawText(ADVICE.join('\n'), { x: corner.x, y: middle - 48, size: 11, lineHeight: 18, font, color: GREY });
  return sheet.save();
}
