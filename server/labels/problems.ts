import type { Instant } from '@toyback/core/api/fields';
import type { Database } from '../database/tables';
import { after } from '../time';
import { STALLED_MS } from './tracking';

// For the problem queue. Each is a query to count, or to order by `since` and limit.

/** Freed by `retryLabelAsStaff`, or by the seller. */
export const failedLabels = (db: Database) =>
  db
    .selectFrom('labels')
    .select(['shipmentId', 'direction', 'failureDetail', 'failedAt as since'])
    .where('failedAt', 'is not', null)
    .$narrowType<{ since: Instant }>();

/** Boxes that bounced, stopped moving, or were delivered and never received. Freed by receiving or settling them. */
export const troubledInboundParcels = (db: Database, now: Instant) =>
  db
    .selectFrom('shipments')
    .innerJoin('labels', (join) => join.onRef('labels.shipmentId', '=', 'shipments.id').on('direction', '=', 'inbound'))
    .select(['shipmentId', 'parcelStatus', (eb) => eb.fn.coalesce('lastScanAt', 'statusSince').as('since')])
    .where('shipments.status', '=', 'InTransit')
    .where((eb) =>
      eb.or([
        eb('troubleAt', '<=', now),
        eb.and([eb('troubleAt', 'is', null), eb('statusSince', '<=', after(now, -STALLED_MS))]),
      ]),
    );

/** Returns that bounced or stopped moving. Freed by delivery, or by `dismissReturnTrouble`. */
export const troubledReturns = (db: Database, now: Instant) =>
  db
    .selectFrom('labels')
    .select(['shipmentId', 'parcelStatus', (eb) => eb.fn.coalesce('lastScanAt', 'troubleAt').as('since')])
    .where('direction', '=', 'return')
    .where('troubleAt', '<=', now)
    .$narrowType<{ since: Instant }>();
