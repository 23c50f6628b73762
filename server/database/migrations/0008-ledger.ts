import { define } from '../schema';
import type { Database } from '../tables';

export const createLedger = (db: Database): Promise<void> =>
  define(
    db,
    `create table ledger (
      id text primary key,
      at text not null,
      "shipmentId" text not null references shipments (id),
      kind text not null,
      debit text not null,
      credit text not null,
      "amountCents" integer not null check ("amountCents" > 0),
      "actorId" text
    )`,
    `create index "ledgerByShipment" on ledger ("shipmentId")`,
  );
