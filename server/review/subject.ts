import type { Subject } from '../subject';
import { markingRoutes } from './marking-routes';

export const review: Subject = {
  routes(api) {
    markingRoutes(api);
  },
};
