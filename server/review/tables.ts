import type { Instant } from '@toyback/core/api/fields';
import type { PhotoTables } from '../photos/tables';

export interface ReviewTables extends PhotoTables {
  /** Who has a box that is in review. */
  boxClaims: { shipmentId: string; reviewerId: string; since: Instant };
}
