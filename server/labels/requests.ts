import type { Context } from '../context';
import { newId } from '../database/ids';
import type { Database } from '../database/tables';
import type { Change } from '../database/transact';
import { enqueue } from '../jobs/enqueue';
import type { JobKind } from '../jobs/kind';
import type { Direction } from './tables';

/** Each takes a shipment's id. */
export const BUY_LABEL: Record<Direction, JobKind> = {
  inbound: { name: 'labels.buy', title: 'Buying a label' },
  return: { name: 'labels.buyReturn', title: 'Buying a return label' },
};
export const VOID_LABEL: JobKind = { name: 'labels.void', title: 'Voiding a label' };

/** A shipment has one label each way, however often it is asked for. */
export async function requestLabel(change: Change, shipmentId: string, direction: Direction): Promise<void> {
  await change.db
    .insertInto('labels')
    .values({ id: newId('lbl'), shipmentId, direction, state: 'wanted', createdAt: change.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enqueue(change, BUY_LABEL[direction], shipmentId);
}

/** Gives a label that was just asked for a moment to arrive, so that the answer can show it. */
export const awaitLabel = (ctx: Context, shipmentId: string, direction: Direction): Promise<void> =>
  ctx.worker.runNow(BUY_LABEL[direction], shipmentId);

export async function voidLabel(change: Change, shipmentId: string): Promise<void> {
  await change.db
    .updateTable('labels')
    .set({ state: 'voiding' })
    .where((eb) => eb.and({ shipmentId, direction: 'inbound' }))
    .execute();
  await enqueue(change, VOID_LABEL, shipmentId);
}

export async function hasReturnLabel(db: Database, shipmentId: string): Promise<boolean> {
  const label = await db
    .selectFrom('labels')
    .select('id')
    .where((eb) => eb.and({ shipmentId, direction: 'return', state: 'ready' }))
    .executeTakeFirst();
  return label !== undefined;
}
