import { conflict } from '@toyback/core/api/refusal';
import type { Pause } from '@toyback/core/payouts/staff-routes';
import { type Fact, readFact, writeFact } from '../database/facts';
import type { Database } from '../database/tables';
import type { Change } from '../database/transact';
import { hasten } from '../jobs/enqueue';
import { SEND_PAYOUT } from './jobs';

const PAUSE: Fact<Pause | null> = 'payoutPause';

export const currentPause = async (db: Database): Promise<Pause | null> => (await readFact(db, PAUSE)) ?? null;

export async function checkNotPaused(db: Database): Promise<void> {
  if (await currentPause(db)) throw conflict('payouts_paused', 'Payouts are paused. Resume them first.');
}

/** Nothing more leaves. What PayPal has already is still followed. */
export const pausePayouts = ({ db, now }: Pick<Change, 'db' | 'now'>, reason: string): Promise<void> =>
  writeFact(db, PAUSE, { since: now, reason });

/** Also tries again at once whatever waits for funds. */
export async function resumePayouts(change: Change): Promise<void> {
  await writeFact(change.db, PAUSE, null);
  await hasten(change, SEND_PAYOUT);
}
