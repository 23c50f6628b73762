import { define } from '../schema';
import type { Database } from '../tables';

export const createLabels = (db: Database): Promise<void> =>
  define(
    db,
    `create table labels (
      id text primary key,
      "shipmentId" text not null references shipments (id),
      direction text not null,
      state text not null,
      "trackingNumber" text,
      failure text,
      "createdAt" text not null,
      unique ("shipmentId", direction)
    )`,
    `create index "labelsByTracking" on labels ("trackingNumber")`,
  );
