import { define } from '../schema';
import type { Database } from '../tables';

export const createPayouts = (db: Database): Promise<void> =>
  define(
    db,
    `create table payouts (
      id text primary key,
      "shipmentId" text not null unique references shipments (id),
      method text not null,
      "amountCents" integer not null check ("amountCents" > 0),
      state text not null,
      "waitingFor" text,
      "providerRef" text,
      failure text,
      "createdAt" text not null,
      "issuedAt" text
    )`,
  );
