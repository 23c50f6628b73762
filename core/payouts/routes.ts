import * as v from 'valibot';
import { PayoutMethod } from '../accounts/user';
import { route } from '../api/route';
import { sellerAction } from '../shipments/routes';

/** Left out, the method is the profile's. The receiver always is. */
const NewMethod = v.object({ payoutMethod: v.optional(PayoutMethod) });

export const retryPayout = route({
  ...sellerAction,
  path: '/api/shipments/:id/payout/retry',
  summary: 'Send a failed payout again, to the details in your profile',
  body: NewMethod,
});

export const redirectPayout = route({
  ...sellerAction,
  path: '/api/shipments/:id/payout/redirect',
  summary: 'Take back an unclaimed PayPal payment, and send it to the details in your profile',
  body: NewMethod,
});
