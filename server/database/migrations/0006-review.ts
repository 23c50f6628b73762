import { define } from '../schema';
import type { Database } from '../tables';

export const createReview = (db: Database): Promise<void> =>
  define(
    db,
    `create table photos (id text primary key, "createdAt" text not null)`,
    `create table "photoUses" (
      "holderId" text not null,
      "photoId" text not null references photos (id),
      primary key ("holderId", "photoId")
    )`,
    `create index "usesByPhoto" on "photoUses" ("photoId")`,
    `create table "boxClaims" (
      "shipmentId" text primary key references shipments (id),
      "reviewerId" text not null references users (id),
      since text not null
    )`,
  );
