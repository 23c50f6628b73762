import { getBusiness, saveBusiness } from '@toyback/core/business/routes';
import { writeFact } from '../database/facts';
import { transact } from '../database/transact';
import type { Subject } from '../subject';
import { BUSINESS, describeBusiness } from './settings';

export const business: Subject = {
  routes(api) {
    api.handle(getBusiness, ({ ctx }) => describeBusiness(ctx));
    api.handle(saveBusiness, async ({ ctx, body }) => {
      await transact(ctx, ({ db }) => writeFact(db, BUSINESS, body));
      return describeBusiness(ctx);
    });
  },

  async diagnose(installation) {
    const topic = 'Business settings';
    const { configured, name } = await describeBusiness(installation);
    if (configured) return [{ topic, verdict: 'ok', detail: `Saved for ${name}.` }];
    const detail = 'Not saved yet. Enter the warehouse address under Review, Settings.';
    return [{ topic, verdict: installation.sandbox ? 'warning' : 'problem', detail }];
  },
};
