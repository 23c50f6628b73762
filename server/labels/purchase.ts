import type { Instant } from '@toyback/core/api/fields';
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
