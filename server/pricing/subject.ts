import { getRules, importMarketValues, proposeRules } from '@toyback/core/pricing/routes';
import { plural } from '@toyback/core/text/plural';
import { beginChange } from '../catalog/changes/begin';
import type { Subject } from '../subject';
import { pricingCommands } from './commands';
import { storedRules } from './stored-rules';

export const pricing: Subject = {
  routes(api) {
    api.handle(getRules, ({ ctx }) => storedRules(ctx.db));
    api.handle(proposeRules, ({ ctx, body: { rules } }) =>
      beginChange(ctx, { kind: 'rules', rules }, plural(rules.length, 'rule')),
    );
    api.handle(importMarketValues, ({ ctx, file }) => beginChange(ctx, { kind: 'market' }, file));
  },
  commands: pricingCommands,
};
