import * as v from 'valibot';
import { Cents } from '../money/cents';

/** What a shipment shows of its labels. */
export const LabelFacts = v.object({
  /** A path on the server, fetched with the session's token. */
  labelUrl: v.nullable(v.string()),
  trackingNumber: v.nullable(v.string()),
  /** Why there is no label yet, where making one failed. */
  labelFailure: v.nullable(v.string()),
  /** `costCents` is what the seller pays for it. */
  returnLabel: v.optional(v.object({ trackingNumber: v.string(), costCents: Cents })),
});
export type LabelFacts = v.InferOutput<typeof LabelFacts>;
