import type { Cents } from '@toyback/core/money/cents';
import { newId } from '../database/ids';
import type { Change } from '../database/transact';

/** Every kind of entry, with the account that it debits and the one that it credits. */
const ENTRIES = {
  goods: ['stock', 'owedToSellers'],
  lostGoods: ['lostParcels', 'owedToSellers'],
  shippingFee: ['owedToSellers', 'shippingFees'],
  returnFee: ['owedToSellers', 'returnFees'],
  writeOff: ['writeOffs', 'owedToSellers'],
  postage: ['postage', 'carrierAccount'],
  postageRefund: ['carrierAccount', 'postage'],
  paypalPayout: ['owedToSellers', 'paypal'],
  paypalReversal: ['paypal', 'owedToSellers'],
  checkPayout: ['owedToSellers', 'bank'],
  checkReversal: ['bank', 'owedToSellers'],
  providerFee: ['providerFees', 'paypal'],
  overpayment: ['overpaid', 'paypal'],
  overpaymentRecovered: ['paypal', 'overpaid'],
  overpaymentLost: ['writeOffs', 'overpaid'],
} as const;
export type EntryKind = keyof typeof ENTRIES;

/** Books amounts for a shipment. Zeros leave no row. */
export async function book(
  { db, now, actorId }: Change,
  shipmentId: string,
  amounts: Partial<Record<EntryKind, Cents>>,
): Promise<void> {
  const rows = Object.entries(amounts)
    .filter(([, amountCents]) => amountCents !== 0)
    .map(([kind, amountCents]) => {
      const [debit, credit] = ENTRIES[kind as EntryKind];
      return { id: newId('led'), at: now, shipmentId, kind, debit, credit, amountCents, actorId };
    });
  if (rows.length > 0) await db.insertInto('ledger').values(rows).execute();
}
