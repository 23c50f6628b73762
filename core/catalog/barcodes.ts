/** The GS1 check digit, which USPS tracking numbers use too. */
export function checkDigit(digits: string): number {
  let sum = 0;
  for (let at = digits.length - 1, weight = 3; at >= 0; at--, weight = 4 - weight) {
    sum += Number(digits[at]) * weight;
  }
  return (10 - (sum % 10)) % 10;
}

const checksOut = (digits: string): boolean => checkDigit(digits.slice(0, -1)) === Number(digits.at(-1));

function expandUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) return undefined;
  const pattern = Number(code[6]);
  const check = code.slice(7);
  if (pattern <= 2) return `${code.slice(0, 3)}${pattern}0000${code.slice(3, 6)}${check}`;
  if (pattern <= 4) return `${code.slice(0, pattern + 1)}00000${code.slice(pattern + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${pattern}${check}`;
}

/** Where the product code may end in a run of so many digits. The rest is a 2- or 5-digit add-on. */
const CODE_LENGTHS: Record<number, number[]> = {
  8: [8],
  10: [10, 8],
  11: [11],
  12: [12],
  13: [13, 8],
  14: [14, 12],
  15: [13],
  17: [12],
  18: [13],
};

/**
 * Every product that a scanned, typed or stored code can mean, as 14-digit GTINs, likeliest first.
 * Empty where it is no barcode. Ten and eleven digits are a UPC that lost leading zeros in a spreadsheet.
 */
export function gtinsOf(code: string): string[] {
  const digits = code.replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits)) return [];
  for (const length of CODE_LENGTHS[digits.length] ?? []) {
    const head = digits.slice(0, length);
    const readings = [expandUpcE(head), head].filter((reading) => reading !== undefined).filter(checksOut);
    const withoutAddOn = length === 14 && checksOut(digits.slice(0, 12)) ? [digits.slice(0, 12)] : [];
    if (readings.length > 0) return [...readings, ...withoutAddOn].map((gtin) => gtin.padStart(14, '0'));
  }
  return [];
}

/** A GTIN as the box prints it: 12 digits for a UPC, 13 for an EAN. */
export const printedForm = (gtin: string): string => gtin.replace(/^0{1,2}(?=\d{12})/, '');
