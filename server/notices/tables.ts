import type { Instant } from '@toyback/core/api/fields';

export interface NoticeTables {
  notices: { id: string; userId: string; kind: string; shipmentId: string | null; createdAt: Instant };
}
