import type { Subject } from '../subject';
import { followPayout } from './follow';
import { FOLLOW_PAYOUT, SEND_PAYOUT } from './jobs';
import { sellerRoutes } from './seller-routes';
import { sendPayout } from './send';

export const payouts: Subject = {
  routes(api) {
    sellerRoutes(api);
  },

  jobs: [
    { kind: SEND_PAYOUT, run: sendPayout },
    { kind: FOLLOW_PAYOUT, run: followPayout },
  ],
};
