export type CollectionTables = Record<never, never>;
