import { expect, test } from 'vitest';
import { isTrackingNumber, trackingNumbersIn, withCheckDigit } from './tracking-number';

const SHORT = '9400100000000000000006';
const LONG = withCheckDigit('9205590000000012345678901');

test('any one wrong digit is caught', () => {
  expect(isTrackingNumber(SHORT)).toBe(true);
  for (let place = 0; place < SHORT.length; place++) {
    expect(isTrackingNumber(`${SHORT.slice(0, place)}7${SHORT.slice(place + 1)}`)).toBe(false);
  }
});

test.each([SHORT, LONG])('%s is found in every form that scanners give', (number) => {
  const prefixes = ['', '42043215', '420432151234', '42043215\x1d', ']C142043215\x1d', '(420)43215', '420 43215-1234 '];
  for (const prefix of prefixes) expect(trackingNumbersIn(`${prefix}${number}\r\n`), prefix).toContain(number);
});

test.each(['', '012345678905', 'TB-7K3M9-Q2X4F', '42043215', `${SHORT}1`])('%j holds no tracking number', (scan) => {
  expect(trackingNumbersIn(scan)).toEqual([]);
});
