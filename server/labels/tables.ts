import type { Instant } from '@toyback/core/api/fields';

export type Direction = 'inbound' | 'return';

export interface LabelTables {
  labels: {
    id: string;
    shipmentId: string;
    direction: Direction;
    state: 'wanted' | 'ready' | 'voiding' | 'voided';
    trackingNumber: string | null;
    failure: string | null;
    createdAt: Instant;
  };
}
