import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settlementOf } from '../money/totals';
import { statementOf } from './statement';

const amount = fc.integer({ min: 0, max: 5000 });
const line = fc
  .record({
    qty: fc.integer({ min: 1, max: 10 }),
    offerCents: amount,
    revisedCents: amount,
    issueReason: fc.constantFrom('damaged', 'missing'),
    lineState: fc.constantFrom('ok', 'revised', 'accepted', 'rejected', 'returned'),
  })
  .map((made) => (made.lineState === 'ok' ? { ...made, revisedCents: null, issueReason: null } : made));

const shipments = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 4 }),
  shippingFeeCents: fc.constantFrom(0, 799),
  returnRateCents: fc.constantFrom(0, 799),
  isFirstShipment: fc.boolean(),
});

test('the rows of a statement always add up to the payout', () => {
  const addsUp = fc.property(shipments, (shipment) => {
    const subtotalCents = shipment.lines.reduce((total, { qty, offerCents }) => total + qty * offerCents, 0);
    const total = statementOf({ ...shipment, subtotalCents }).reduce((sum, row) => sum + row.amountCents, 0);
    expect(total).toBe(settlementOf(shipment.lines, shipment).payoutCents);
  });
  fc.assert(addsUp, { seed: 1, numRuns: 1000 });
});
