import type { Instant } from '@toyback/core/api/fields';
import type { Payout } from '@toyback/core/payouts/payout';

export interface PayoutTables {
  payouts: Payout & { createdAt: Instant };
}
