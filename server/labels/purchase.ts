import type { Instant } from '@toyback/core/api/fields';
import { type Cents, cents } from '@toyback/core/money/cents';
import type { Change } from '../database/transact';
import { book } from '../ledger/book';
import { after, HOUR } from '../time';
import { updateLabel } from './find';
import type { Purchase } from './provider';
import type { LabelRow } from './tables';

/** A call that timed out may still be carried out, but not this long after it was sent. */
const DOUBT_MS = HOUR;

/** Whether "not bought" from the provider could still turn out to be wrong. */
export const isInDoubt = (buySentAt: Instant | null, now: Instant): boolean =>
  buySentAt !== null && now < after(buySentAt, DOUBT_MS);

/** Books the postage, once. `label` was read in this change. */
export async function recordPurchase(change: Change, label: LabelRow, purchase: Purchase): Promise<LabelRow> {
  if (label.boughtAt) return label;
  const { costCents: postageCents, weightOz } = purchase;
  await book(change, label.shipmentId, { postage: postageCents });
  return updateLabel(change.db, label.id, { boughtAt: change.now, postageCents, weightOz });
}

/** The carrier's latest word on how much more or less than the postage a parcel cost. `asOf` is its own time. */
export async function recordAdjustment(
  change: Change,
  label: LabelRow,
  adjustedCents: Cents,
  asOf: Instant,
): Promise<void> {
  if (asOf <= (label.adjustedAt ?? '')) return;
  const rise = adjustedCents - label.adjustedCents;
  await book(change, label.shipmentId, rise > 0 ? { postage: cents(rise) } : { postageRefund: cents(-rise) });
  await updateLabel(change.db, label.id, { adjustedCents, adjustedAt: asOf });
}
