import { define } from '../schema';
import type { Database } from '../tables';

export const createNotices = (db: Database): Promise<void> =>
  define(
    db,
    `create table notices (
      id text primary key,
      "userId" text not null references users (id),
      kind text not null,
      "shipmentId" text,
      "createdAt" text not null
    )`,
  );
