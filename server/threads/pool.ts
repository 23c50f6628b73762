import { MessageChannel } from 'node:worker_threads';
import { Refusal } from '@toyback/core/api/refusal';
import { Piscina } from 'piscina';
import { SECOND } from '../time';
import { LONG_TASKS, type Report } from './tasks';
import type { Order, Outcome } from './thread';
import type { Threads } from './threads';

const pool = (idleTimeout: number): Piscina<Order, Outcome> =>
  new Piscina({
    // The build puts thread.js beside this file.
    filename: new URL('./thread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout,
  });

export function pooledThreads(): Threads {
  // Starting a thread takes longer than a label may, so once started it stays.
  const quick = pool(Number.POSITIVE_INFINITY);
  // Ending the thread soon hands a large import's memory back.
  const long = pool(SECOND);

  async function run(name: string, input: unknown, onProgress?: Report): Promise<unknown> {
    const channel = onProgress && new MessageChannel();
    if (onProgress) channel?.port1.on('message', onProgress);
    const order = { name, input, progress: channel?.port2 };
    const transferList = (channel ? [channel.port2] : []) as never;
    const outcome = await (name in LONG_TASKS ? long : quick).run(order, { transferList });
    if ('result' in outcome) return outcome.result;
    throw new Refusal(outcome.status, outcome.body);
  }

  return {
    run: run as Threads['run'],
    close: async () => {
      await Promise.all([quick.destroy(), long.destroy()]);
    },
  };
}
