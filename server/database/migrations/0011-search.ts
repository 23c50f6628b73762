import { define } from '../schema';
import type { Database } from '../tables';

export const createSearch = (db: Database): Promise<void> =>
  define(
    db,
    `create table misses (
      id text primary key,
      kind text not null,
      text text not null,
      count integer not null,
      "lastDay" text not null,
      unique (kind, text)
    )`,
  );
