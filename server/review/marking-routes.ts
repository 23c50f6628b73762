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
import { actAsStaff } from '../shipments/act';
import { completeReview } from '../shipments/revisions';
import { claimBox, releaseBox, takeBox } from './claims';
import { addUnlisted, mark, passTheRest, recordTicks, undo } from './marking';

export function markingRoutes(api: Api): void {
  api.handle(markLine, (call) => actAsStaff(call, (change, box) => mark(change, box, call.params.lineId, call.body)));
  api.handle(unmarkLine, (call) => actAsStaff(call, (change, box) => undo(change, box, call.params.lineId)));
  api.handle(tickLine, (call) =>
    actAsStaff(call, (change, box) => recordTicks(change, box, call.params.lineId, call.body.ticks)),
  );
  api.handle(addUnlistedItem, (call) =>
    actAsStaff(call, (change, box) => addUnlisted(change, box, call.idempotencyKey, call.body)),
  );
  api.handle(markRestOk, (call) => actAsStaff(call, passTheRest));
  api.handle(takeOverBox, (call) => actAsStaff(call, takeBox));
  api.handle(completeBox, (call) =>
    actAsStaff(call, async (change, box) => {
      await claimBox(change, box);
      await completeReview(change, box);
      await releaseBox(change, box);
    }),
  );
}
