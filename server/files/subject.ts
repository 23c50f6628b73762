import type { Subject } from '../subject';
import { DELETE_FILE } from './discard';

export const files: Subject = {
  jobs: [{ kind: DELETE_FILE, run: (ctx, key) => ctx.files.delete(key) }],
};
