import type { Instant } from '@toyback/core/api/fields';
import type { Category } from '@toyback/core/catalog/categories';
import type { Cents } from '@toyback/core/money/cents';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../database/columns';

export interface CatalogTables {
  catalog: {
    id: string;
    sku: string;
    name: string;
    brand: string;
    category: Category;
    series: string;
    number: string;
    year: number | null;
    /** Separated by `|`. */
    barcodes: string;
    imageUrl: string;
    offerSealed: Cents | null;
    offerComplete: Cents | null;
    offerLoose: Cents | null;
    active: Flag;
    buyLimit: number | null;
    /** Shipments submitted before this no longer count against the limit. */
    buyLimitResetAt: Instant | null;
    weightOz: number | null;
    /** Rows are never deleted: shipments point at them, and other servers learn of a removal by reading it. */
    removed: Generated<Flag>;
    /** The value of `catalogRevision` when the row last changed. */
    revision: number;
    updatedAt: Instant;
  };
  /** One row. Every writer raises it first, which also makes revisions commit in order. */
  catalogRevision: { id: number; revision: number };
}

export type CatalogRow = Selectable<CatalogTables['catalog']>;
