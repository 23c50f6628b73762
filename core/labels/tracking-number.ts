/** USPS weighs the digits 3, 1, 3… from the right. */
function checkDigitOf(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3), 0);
  return (10 - (sum % 10)) % 10;
}

export const withCheckDigit = (digits: string): string => `${digits}${checkDigitOf(digits)}`;

export const isTrackingNumber = (text: string): boolean =>
  /^9[1-5](\d{20}|\d{24}|\d{28})$/.test(text) && withCheckDigit(text.slice(0, -1)) === text;

/** "9400 1000 0000 0000 0000 06", as labels print it. */
export const groupedInFours = (trackingNumber: string): string => trackingNumber.replace(/.{4}(?=.)/g, '$& ');

export const trackingPageOf = (trackingNumber: string): string =>
  `https://tools.usps.com/go/TrackConfirmAction?tLabels=${encodeURIComponent(trackingNumber)}`;

/**
 * The tracking numbers that a scan may hold. A label's barcode puts 420 and a ZIP code of five or nine digits
 * first, and scanners may drop the separator after it, so a scan can have two readings.
 */
export function trackingNumbersIn(scan: string): string[] {
  const digits = scan
    .trim()
    .replace(/^\][A-Za-z]\d/, '')
    .replace(/[\s()\p{Cc}-]/gu, '');
  const readings = digits.startsWith('420') ? [digits.slice(8), digits.slice(12)] : [digits];
  return readings.filter(isTrackingNumber);
}
