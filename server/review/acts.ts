import type { StaffAct } from '@toyback/core/review/box-routes';
import { staffName } from '../accounts/staff-name';
import type { Database } from '../database/tables';

const ON_SHIPMENT = ' /api/staff/shipments/:id/';
const MOST_ACTS = 1000;

/** By method and the end of the route's path. */
const WORDS: Record<string, string> = {
  'POST carrier-scan': "Recorded the carrier's scan",
  'POST receive': 'Received the box',
  'POST /api/staff/strays/:id/attach': 'Attached a stray parcel',
  'POST lost': 'Settled the lost parcel',
  'POST label': 'Retried the label',
  'PUT lines/:lineId/ticks': 'Scanned an item',
  'PUT lines/:lineId': 'Marked a line',
  'POST lines/:lineId/undo': 'Undid a mark',
  'POST lines': 'Added an item',
  'POST rest-ok': 'Marked the rest OK',
  'POST take-over': 'Took the box over',
  'POST complete': 'Completed the review',
  'PUT bin': 'Changed the bin',
  'POST return-sent': 'Sent the return',
  'POST return-trouble-handled': 'Dealt with the stalled return',
  'POST dispute/close': 'Closed the dispute',
  'POST seller-notes': 'Added a note',
  'DELETE seller-notes/:noteId': 'Removed a note',
  'POST messages': 'Wrote to the seller',
  'POST messages/handled': 'Marked the messages handled',
  'POST payout/release': 'Released the payout',
  'POST payout/decline': 'Declined the payout',
  'POST payout/decide': 'Decided the payout',
  'POST payout/spoil': 'Voided the check',
  'POST payout/stop-payment': 'Recorded a stop-payment',
  'POST payout/reissue': 'Reissued the check',
};

const wordsFor = (action: string): string => WORDS[action.replace(ON_SHIPMENT, ' ')] ?? action;

/** What staff did to a shipment, oldest first. A run of one act by one person is one entry. */
export async function actsOn(db: Database, shipmentId: string): Promise<StaffAct[]> {
  const trail = await db
    .selectFrom('auditTrail')
    .leftJoin('users', 'users.id', 'auditTrail.actorId')
    .select(['at', 'action', staffName.as('who')])
    .where('subjectId', '=', shipmentId)
    .orderBy('auditTrail.id', 'desc')
    .limit(MOST_ACTS)
    .execute();
  const acts: StaffAct[] = [];
  for (const { at, action, who } of trail.reverse()) {
    const what = wordsFor(action);
    const last = acts.at(-1);
    if (last?.what === what && last.who === who) last.times++;
    else acts.push({ what, who, at, times: 1 });
  }
  return acts;
}
