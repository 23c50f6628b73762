import * as v from 'valibot';
import { PayoutMethod } from '../accounts/user';
import { Instant } from '../api/fields';
import { LabelFacts } from '../labels/label';
import { Cents } from '../money/cents';
import { Payout } from '../payouts/payout';
import { ShipmentLine } from './line';
import { MOVES, type Move, Status } from './status';

/** Steps on the timeline that leave the status as it is. */
const MILESTONES = [
  'submitted',
  'revisionReminded',
  'acceptedByDeadline',
  'returnLabelIssued',
  'returnSent',
  'payoutQueued',
] as const;
export type Milestone = (typeof MILESTONES)[number];

export const TimelineEvent = v.object({
  event: v.picklist([...(Object.keys(MOVES) as Move[]), ...MILESTONES]),
  /** The status after the event. */
  status: Status,
  at: Instant,
  note: v.nullable(v.string()),
});
export type TimelineEvent = v.InferOutput<typeof TimelineEvent>;

export const Shipment = v.object({
  id: v.string(),
  /** What people read out, and what the packing slip's barcode holds. */
  code: v.string(),
  sellerId: v.string(),
  status: Status,
  lines: v.array(ShipmentLine),
  subtotalCents: Cents,
  shippingFeeCents: Cents,
  freeShipping: v.boolean(),
  /** What is deducted for a return: 0 on a first shipment, and while nothing goes back. */
  returnFeeCents: Cents,
  returnRateCents: Cents,
  /** An estimate until the shipment is approved. */
  payoutCents: Cents,
  payoutMethod: PayoutMethod,
  isFirstShipment: v.boolean(),
  ...LabelFacts.entries,
  payout: v.optional(Payout),
  unreadMessages: v.number(),
  timeline: v.array(TimelineEvent),
  createdAt: Instant,
  /** Prices hold until then. */
  shipBy: Instant,
  receivedAt: v.nullable(Instant),
  reviewedAt: v.nullable(Instant),
  /** Unanswered revisions are accepted then. */
  answerBy: v.nullable(Instant),
  paidAt: v.nullable(Instant),
  returnSentAt: v.nullable(Instant),
});
export type Shipment = v.InferOutput<typeof Shipment>;
