import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { Subject } from '../subject';
import { SETTLE_MS } from './miss-tally';
import { saveMisses } from './misses';
import { findingRoutes } from './routes';
import { staffSearchRoutes } from './staff-routes';
import { warmUp } from './warm-up';

const POLL_MS = 100;
const SAVE_CHECK_MS = 500;

/** Runs `task` again and again until `signal`. A spell of failures, such as a database restart, is logged once. */
async function repeat(
  ctx: Context,
  signal: AbortSignal,
  pauseMs: number,
  failure: string,
  task: () => Promise<void>,
): Promise<void> {
  let isFailing = false;
  while (await sleep(pauseMs, true, { signal }).catch(() => false)) {
    try {
      await task();
      isFailing = false;
    } catch (err) {
      if (!isFailing) ctx.log.warn({ err }, failure);
      isFailing = true;
    }
  }
}

export const search: Subject = {
  routes(api) {
    findingRoutes(api);
    staffSearchRoutes(api);
  },

  async start(ctx) {
    await ctx.catalog.load();
    const stopping = new AbortController();
    const loops = [
      warmUp(ctx.catalog, stopping.signal),
      repeat(ctx, stopping.signal, POLL_MS, 'could not follow the catalog', () => ctx.catalog.follow()),
      repeat(ctx, stopping.signal, SETTLE_MS, 'could not save misses', () => saveMisses(ctx, SETTLE_MS)),
      repeat(ctx, stopping.signal, SAVE_CHECK_MS, 'could not save the search index', () => ctx.catalog.save()),
    ];
    return async () => {
      stopping.abort();
      await Promise.all(loops);
      await ctx.catalog.stopRehearsing();
      await Promise.all([saveMisses(ctx, 0), ctx.catalog.save()]).catch((err: unknown) =>
        ctx.log.warn({ err }, 'could not save before stopping'),
      );
    };
  },
};
