import type { Instant } from '@toyback/core/api/fields';
import type { Cents } from '@toyback/core/money/cents';

export interface LedgerTables {
  /** Each row moves an amount between two accounts. Rows are never changed. */
  ledger: {
    id: string;
    at: Instant;
    shipmentId: string;
    kind: string;
    debit: string;
    credit: string;
    amountCents: Cents;
    actorId: string | null;
  };
}
