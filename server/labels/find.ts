import { trackingNumbersIn } from '@toyback/core/labels/tracking-number';
import type { Updateable } from 'kysely';
import type { Database } from '../database/tables';
import type { Direction, LabelRow, LabelTables } from './tables';

export const labelOf = (db: Database, shipmentId: string, direction: Direction): Promise<LabelRow | undefined> =>
  db
    .selectFrom('labels')
    .selectAll()
    .where((eb) => eb.and({ shipmentId, direction }))
    .executeTakeFirst();

export const findLabel = (db: Database, id: string): Promise<LabelRow> =>
  db.selectFrom('labels').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const updateLabel = (db: Database, id: string, fields: Updateable<LabelTables['labels']>): Promise<LabelRow> =>
  db.updateTable('labels').set(fields).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** Takes what a scanner read from a label, or a typed tracking number. Voided labels count, since people use them. */
export const findLabelByScan = (
  db: Database,
  scan: string,
): Promise<Pick<LabelRow, 'shipmentId' | 'direction'> | undefined> =>
  db
    .selectFrom('labels')
    .select(['shipmentId', 'direction'])
    .where('trackingNumber', 'in', [scan.replace(/[\s\p{Cc}]/gu, ''), ...trackingNumbersIn(scan)])
    // USPS uses a number again after some months.
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();

export const fileKeyOf = (label: Pick<LabelRow, 'id'>): string => `labels/${label.id}.pdf`;
