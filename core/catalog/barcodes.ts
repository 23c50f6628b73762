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

/** Ten and eleven digits are a UPC that lost leading zeros in a spreadsheet. */
const WHOLE_LENGTHS = [8, 10, 11, 12, 13, 14];

/** By the length of a run of digits that ends in a 2- or 5-digit add-on, the length of its product code. */
const LENGTH_BEFORE_ADD_ON: Record<number, number> = { 10: 8, 13: 8, 14: 12, 15: 13, 17: 12, 18: 13 };

/** A keyboard scanner may put the symbology, such as "]E0", before the digits. */
function digitsOf(code: string): string {
  const digits = code.replace(/^\s*\]E\d|[\s+-]/g, '');
  return /^\d+$/.test(digits) && /[1-9]/.test(digits) ? digits : '';
}

const asGtins = (readings: (string | undefined)[]): string[] =>
  readings.flatMap((reading) => (reading && checksOut(reading) ? [reading.padStart(14, '0')] : []));

/** What a code means if its last digits are an add-on. An EAN-8 never has one. */
export function gtinsBeforeAddOn(code: string): string[] {
  const digits = digitsOf(code);
  const head = digits.slice(0, LENGTH_BEFORE_ADD_ON[digits.length] ?? 0);
  return asGtins([head.length === 8 ? expandUpcE(head) : head]);
}

/**
 * Every product that a scanned, typed or stored code can mean, as 14-digit GTINs, likeliest first.
 * Empty where it is no barcode. Eight digits may be both a UPC-E and an EAN-8.
 */
export function gtinsOf(code: string): string[] {
  const digits = digitsOf(code);
  const whole = WHOLE_LENGTHS.includes(digits.length) ? asGtins([expandUpcE(digits), digits]) : [];
  // One UPC in ten, with two digits added, also passes as a GTIN-14. Both readings stay.
  return whole.length > 0 && digits.length !== 14 ? whole : [...whole, ...gtinsBeforeAddOn(digits)];
}

/** A GTIN as the box prints it: 12 digits for a UPC, 13 for an EAN. */
export const printedForm = (gtin: string): string => gtin.replace(/^0{1,2}(?=\d{12})/, '');
