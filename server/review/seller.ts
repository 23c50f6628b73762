import { conflict } from '@toyback/core/api/refusal';
import type { UserRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { ShipmentRow } from '../shipments/tables';

/** The account may have been deleted. */
export const sellerOf = (db: Database, { sellerId }: ShipmentRow): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', sellerId).executeTakeFirstOrThrow();

/** What was written about a person after their deletion would never be erased. */
export async function checkRecordIsOpen(db: Database, shipment: ShipmentRow): Promise<void> {
  if ((await sellerOf(db, shipment)).deletedAt) {
    throw conflict('seller_gone', 'The seller has deleted their account, so nothing can be added to their record.');
  }
}
