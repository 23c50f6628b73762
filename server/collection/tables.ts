import type { Instant } from '@toyback/core/api/fields';
import type { ImportedItem, ImportProgress, ImportSummary, Service } from '@toyback/core/collection/import';
import type { Json } from '../database/columns';
import type { Rows } from './holding';
import type { Match } from './matching/matcher';

/** Candidates are kept by id, so that they are always shown with today's offers. */
export type StoredItem = Omit<ImportedItem, 'match' | 'candidates' | 'chosen' | 'matchedCatalogItemId'> & Match;

export interface CollectionTables {
  importLinks: {
    userId: string;
    service: Service;
    externalUserId: string;
    /** Encrypted. Only the service's own adapter knows what is inside. */
    credentials: string;
    linkedAt: Instant;
    lastImportAt: Instant | null;
  };
  /** A link that waits for the seller's consent. Finishing it deletes the row, which uses up its state token. */
  linkAttempts: { userId: string; nonce: string; returnUrl: string | null };
  /** The import that is running. Only the run named here may store its result. */
  importRuns: { userId: string; id: string; progress: Json<ImportProgress>; updatedAt: Instant };
  imports: { userId: string; summary: Json<ImportSummary> };
  importPages: { userId: string; page: number; content: Json<Rows<StoredItem>> };
  importChoices: { userId: string; key: string; catalogItemId: string };
}
