import { define } from '../schema';
import type { Database } from '../tables';

export const createCatalog = (db: Database): Promise<void> =>
  define(
    db,
    `create table catalog (
      id text primary key,
      sku text not null unique,
      name text not null,
      brand text not null,
      category text not null,
      series text not null,
      number text not null,
      year integer,
      barcodes text not null,
      "imageUrl" text not null,
      "offerSealed" integer,
      "offerComplete" integer,
      "offerLoose" integer,
      active integer not null,
      "buyLimit" integer,
      "buyLimitResetAt" text,
      "weightOz" double precision,
      removed integer not null default 0,
      revision integer not null,
      "updatedAt" text not null
    )`,
    `create index "catalogByRevision" on catalog (revision, id)`,
    `create table "catalogRevision" (id integer primary key, revision integer not null)`,
    `insert into "catalogRevision" values (1, 0)`,
  );
