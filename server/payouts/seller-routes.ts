import type { PayoutMethod } from '@toyback/core/accounts/user';
import { conflict, invalidField } from '@toyback/core/api/refusal';
import { redirectPayout, retryPayout } from '@toyback/core/payouts/routes';
import { checkPayable } from '../accounts/destination';
import type { UserRow } from '../accounts/tables';
import { findUser } from '../accounts/users';
import { payoutMethodsOf } from '../business/settings';
import type { Installation } from '../context';
import type { Api } from '../http/api';
import { enqueue } from '../jobs/enqueue';
import { actAsSeller } from '../shipments/act';
import { wrongStatus } from '../shipments/move';
import { liveAttemptOf, updateAttempt } from './attempts';
import { FOLLOW_PAYOUT } from './jobs';
import { tryAgain } from './outcomes';
import { destinationOf } from './queue';

function methodFor(ctx: Installation, seller: UserRow, chosen: PayoutMethod | undefined): PayoutMethod {
  const offered = payoutMethodsOf(ctx);
  const method = chosen ?? (offered.includes(seller.payoutMethod) ? seller.payoutMethod : 'check');
  checkPayable(seller, method, offered);
  return method;
}

export function sellerRoutes(api: Api): void {
  api.handle(retryPayout, (call) =>
    actAsSeller(call, async (change, shipment) => {
      if (shipment.status !== 'PayoutFailed') throw wrongStatus(shipment);
      const seller = await findUser(change.db, shipment.sellerId);
      await tryAgain(change, shipment, { method: methodFor(call.ctx, seller, call.body.payoutMethod) });
    }),
  );

  api.handle(redirectPayout, (call) =>
    actAsSeller(call, async (change, shipment) => {
      const attempt = await liveAttemptOf(change.db, shipment.id);
      if (attempt?.state !== 'unclaimed') {
        throw conflict('not_unclaimed', 'Only a payment that is waiting to be claimed can be sent elsewhere.');
      }
      const seller = await findUser(change.db, shipment.sellerId);
      const method = methodFor(call.ctx, seller, call.body.payoutMethod);
      if (destinationOf(seller, method) === attempt.destination) {
        const message = 'The payment is waiting at this address. Enter another, or choose a check.';
        throw invalidField('paypalEmail', message, 'same_destination');
      }
      await updateAttempt(change, attempt, { redirectTo: method });
      await enqueue(change, FOLLOW_PAYOUT, attempt.id);
    }),
  );
}
