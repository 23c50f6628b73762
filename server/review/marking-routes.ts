import {
  addUnlistedItem,
  completeBox,
  markLine,
  markRestOk,
  takeOverBox,
  tickLine,
  unmarkLine,
} from '@toyback/core/review/marking-routes';
import type { Api } from '../http/api';
import { completeReview } from '../shipments/revisions';
import { assignBin } from './bins';
import { actOnBox } from './box';
import { claimBox, releaseBox, takeBox } from './claims';
import { addUnlisted, mark, passTheRest, recordTicks, undo } from './marking';

export function markingRoutes(api: Api): void {
  api.handle(markLine, (call) => actOnBox(call, (change, box) => mark(change, box, call.params.lineId, call.body)));
  api.handle(unmarkLine, (call) => actOnBox(call, (change, box) => undo(change, box, call.params.lineId)));
  api.handle(tickLine, (call) =>
    actOnBox(call, (change, box) => recordTicks(change, box, call.params.lineId, call.body.ticks)),
  );
  api.handle(addUnlistedItem, (call) =>
    actOnBox(call, (change, box) => addUnlisted(change, box, call.idempotencyKey, call.body)),
  );
  api.handle(markRestOk, (call) => actOnBox(call, passTheRest));
  api.handle(takeOverBox, (call) => actOnBox(call, takeBox));
  api.handle(completeBox, (call) =>
    actOnBox(call, async (change, box) => {
      await claimBox(change, box);
      await completeReview(change, box);
      await assignBin(change, box);
      await releaseBox(change, box);
    }),
  );
}
