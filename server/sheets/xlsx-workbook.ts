import { posix } from 'node:path';
import { decodeXML } from 'entities';
import { format, isDateFormat } from 'numfmt';
import { unreadable } from './sheet';
import type { Parts } from './xlsx-parts';

/** What the cells of every worksheet refer to. */
export interface Workbook {
  /** The paths of the worksheets, hidden ones left out. */
  sheets: string[];
  sharedTexts: string[];
  /** A number as text, in the light of its cell's style. */
  spell(value: string, style: number): string;
}

const DAYS_FROM_1900_TO_1904 = 1462;

const isBuiltInDate = (id: number): boolean => (id >= 14 && id <= 22) || (id >= 45 && id <= 47);

/** Characters that XML can't hold are written as _x000D_. */
export const unescapeCell = (text: string): string =>
  text.includes('_x') ? text.replace(/_x([\da-f]{4})_/gi, (_, hex) => String.fromCharCode(Number(`0x${hex}`))) : text;

async function readSharedTexts(parts: Parts, path: string): Promise<string[]> {
  const texts: string[] = [];
  let text = '';
  let inText = false;
  let inPronunciation = false;
  await parts.read(path, {
    open(tag) {
      inText = tag === 't' && !inPronunciation;
      inPronunciation ||= tag === 'rPh';
    },
    text(piece) {
      if (inText) text += piece;
    },
    close(tag) {
      inText = false;
      if (tag === 'rPh') inPronunciation = false;
      if (tag !== 'si') return;
      texts.push(unescapeCell(text));
      text = '';
    },
  });
  return texts;
}

/** By style: "date", a pattern of zeros that pads a code, or nothing where the bare number will do. */
async function readStyles(parts: Parts, path: string): Promise<(string | undefined)[]> {
  const patterns = new Map<number, string>();
  const styles: (string | undefined)[] = [];
  let inCellStyles = false;
  await parts.read(path, {
    open(tag, attributes) {
      const { numFmtId, formatCode = '' } = attributes();
      inCellStyles ||= tag === 'cellXfs';
      if (tag === 'numFmt') patterns.set(Number(numFmtId), decodeXML(formatCode));
      if (tag !== 'xf' || !inCellStyles) return;
      const pattern = patterns.get(Number(numFmtId));
      const isDate = pattern ? isDateFormat(pattern) : isBuiltInDate(Number(numFmtId));
      styles.push(isDate ? 'date' : pattern?.match(/^0{2,}$/)?.[0]);
    },
    close(tag) {
      inCellStyles &&= tag !== 'cellXfs';
    },
  });
  return styles;
}

export async function readWorkbook(parts: Parts): Promise<Workbook> {
  if (!parts.has('xl/workbook.xml')) {
    throw unreadable('That file is a zip archive or another kind of document. Save the sheet as CSV or xlsx.');
  }
  const paths = new Map<string, string>();
  await parts.read('xl/_rels/workbook.xml.rels', {
    open(_, attributes) {
      const { Id = '', Type = '', Target = '' } = attributes();
      for (const key of [Id, posix.basename(Type)]) paths.set(key, posix.resolve('/xl', Target).slice(1));
    },
  });

  const sheets: string[] = [];
  let epoch = 0;
  await parts.read('xl/workbook.xml', {
    open(tag, attributes) {
      const { date1904 = '', state = 'visible', ...rest } = attributes();
      if (/^(1|true)$/.test(date1904)) epoch = DAYS_FROM_1900_TO_1904;
      const id = Object.entries(rest).find(([name]) => name.endsWith(':id'))?.[1];
      if (tag === 'sheet' && state === 'visible') sheets.push(paths.get(id ?? '') ?? '');
    },
  });

  const styles = await readStyles(parts, paths.get('styles') ?? '');
  return {
    sheets,
    sharedTexts: await readSharedTexts(parts, paths.get('sharedStrings') ?? ''),
    spell(value, style) {
      const pattern = styles[style];
      const number = Number(value);
      if (pattern === 'date') return format(number % 1 ? 'yyyy-mm-dd hh:mm:ss' : 'yyyy-mm-dd', number + epoch);
      if (pattern && Number.isInteger(number)) return format(pattern, number);
      if (value.length < 15 && !/e/i.test(value)) return String(number);
      // A spreadsheet keeps 15 digits. Beyond them is noise, or a long code whose end it has lost.
      return Math.abs(number) >= 1e15 ? number.toExponential() : String(Number(number.toPrecision(15)));
    },
  };
}
