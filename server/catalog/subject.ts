import type { Subject } from '../subject';
import { advanceChange, expireChange, sweepDraft } from './changes/jobs';
import { changeRoutes } from './changes/routes';
import { catalogCommands } from './commands';
import { itemCommands } from './item-commands';
import { notFoundCommand } from './not-found-command';
import { itemRoutes } from './routes';

export const catalog: Subject = {
  routes(api) {
    itemRoutes(api);
    changeRoutes(api);
  },
  jobs: [advanceChange, expireChange, sweepDraft],
  commands(cli) {
    catalogCommands(cli);
    itemCommands(cli);
    notFoundCommand(cli);
  },
};
