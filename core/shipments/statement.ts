import { type Cents, cents } from '../money/cents';
import { goesBack, isKept, settlementOf } from '../money/totals';
import { type Answer, ISSUE_REASON_NAMES, type ShipmentLine } from './line';
import type { Shipment } from './shipment';
import { ABANDONED, FINISHED } from './status';

export interface StatementRow {
  label: string;
  /** Negative for a deduction. Null where it is free. */
  amountCents: Cents | null;
}

/** The steps from the offers to the payout, which they add up to. The screens and the receipt all show them. */
export function statementOf(shipment: Shipment): StatementRow[] {
  const { lines, subtotalCents, shippingFeeCents } = shipment;
  const { keptCents, returnFeeCents, writeOffCents } = settlementOf(lines, shipment);
  const rejectedCents = lines.reduce((total, line) => total + (isKept(line) ? 0 : line.qty * line.offerCents), 0);
  const unlessZero = (label: string, amount: number): StatementRow[] =>
    amount ? [{ label, amountCents: cents(amount) }] : [];
  const fee = (label: string, amount: Cents): StatementRow => ({ label, amountCents: amount ? cents(-amount) : null });
  return [
    { label: 'Offer total', amountCents: subtotalCents },
    ...unlessZero('Revised offers', keptCents + rejectedCents - subtotalCents),
    ...unlessZero('Items not sold', -rejectedCents),
    fee('Shipping', shippingFeeCents),
    ...(lines.some(goesBack) ? [fee('Return shipping', returnFeeCents)] : []),
    ...unlessZero('Fees that we waive', writeOffCents),
  ];
}

/** The payout after this answer, if every other open offer is accepted. */
export function payoutIfAnswered(shipment: Shipment, lineId: string, answer: Answer): Cents {
  const lineState = answer === 'accept' ? 'accepted' : 'rejected';
  const lines = shipment.lines.map((line): ShipmentLine => (line.id === lineId ? { ...line, lineState } : line));
  return settlementOf(lines, shipment).payoutCents;
}

/** "Damaged: accepted". Nothing for a line that review left as it was. */
export function outcomeOf(line: ShipmentLine): string | undefined {
  if (!line.issueReason) return undefined;
  const reason = ISSUE_REASON_NAMES[line.issueReason];
  if (line.lineState === 'revised') return reason;
  if (isKept(line)) return `${reason}: offer accepted`;
  return `${reason}: ${goesBack(line) ? 'returned to you' : 'disputed'}`;
}

export const hasReceipt = ({ status }: Pick<Shipment, 'status'>): boolean =>
  FINISHED.includes(status) && !ABANDONED.includes(status);
