import fc from 'fast-check';
import { expect, test } from 'vitest';
import { surelyHasMoreRows } from './count-rows';

const ROWS = ['a,b', '"a",b', 'a,"two\nlines"', 'a, "say ""hi""\r\nthen go"', 'a,5" figure'];
const NOT_ROWS = ['', ',', '"",""', '  ', 'name,note'];

test('the quick count is exact for ordinary rows, wherever a chunk ends', () => {
  const lines = fc.array(fc.constantFrom(...ROWS, ...NOT_ROWS), { maxLength: 30 });
  fc.assert(
    fc.property(lines, fc.constantFrom('\n', '\r\n', '\r'), fc.nat(300), (lines, lineEnd, cut) => {
      const text = lines.join(lineEnd);
      const hasMore = (maxRows) =>
        surelyHasMoreRows([text.slice(0, cut), text.slice(cut)], { maxRows, header: 'name,note', separator: ',' });
      const rows = lines.filter((line) => ROWS.includes(line)).length;
      expect([rows === 0 || hasMore(rows - 1), hasMore(rows)]).toEqual([true, false]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
