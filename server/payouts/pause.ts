import type { Instant } from '@toyback/core/api/fields';
import { type Fact, readFact, writeFact } from '../database/facts';
import type { Database } from '../database/tables';
import type { Change } from '../database/transact';
import { hasten } from '../jobs/enqueue';
import { SEND_PAYOUT } from './jobs';

const PAUSED_AT: Fact<Instant | null> = 'payoutsPausedAt';

export const pausedAt = async (db: Database): Promise<Instant | null> => (await readFact(db, PAUSED_AT)) ?? null;

export async function setPaused(change: Change, paused: boolean): Promise<void> {
  await writeFact(change.db, PAUSED_AT, paused ? ((await pausedAt(change.db)) ?? change.now) : null);
  if (!paused) await hasten(change, SEND_PAYOUT);
}
