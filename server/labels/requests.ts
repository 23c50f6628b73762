import { invalidField } from '@toyback/core/api/refusal';
import type { Context } from '../context';
import { newId } from '../database/ids';
import type { Database } from '../database/tables';
import type { Change } from '../database/transact';
import { enqueue } from '../jobs/enqueue';
import type { JobKind } from '../jobs/kind';
import { labelOf, updateLabel } from './find';
import type { Direction, LabelRow } from './tables';

/** Each takes a shipment's id. */
export const BUY_LABEL: Record<Direction, JobKind> = {
  inbound: { name: 'labels.buy', title: 'Buying a label' },
  return: { name: 'labels.buyReturn', title: 'Buying a return label' },
};
export const VOID_LABEL: JobKind = { name: 'labels.void', title: 'Voiding a label' };

export const NO_FAILURE = { failure: null, failureDetail: null, failedAt: null };

/** A shipment has one label each way, however often it is asked for. */
export async function requestLabel(change: Change, shipmentId: string, direction: Direction): Promise<void> {
  await change.db
    .insertInto('labels')
    .values({ id: newId('lbl'), shipmentId, direction, state: 'wanted', createdAt: change.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enqueue(change, BUY_LABEL[direction], shipmentId);
}

export async function requestAgain(change: Change, label: LabelRow, weightOz?: number): Promise<void> {
  if (weightOz !== undefined && weightOz !== label.weightOz) {
    if (label.providerRef) {
      throw invalidField('weightOz', "This label may be paid for already, so its weight can't change.", 'weight_fixed');
    }
    await updateLabel(change.db, label.id, { weightOz });
  }
  if (label.state === 'wanted') await enqueue(change, BUY_LABEL[label.direction], label.shipmentId);
}

/** Gives a label that was just asked for a moment to arrive, so that the answer can show it. */
export const awaitLabel = (ctx: Context, shipmentId: string, direction: Direction): Promise<void> =>
  ctx.worker.runNow(BUY_LABEL[direction], shipmentId);

export async function voidLabel(change: Change, shipmentId: string): Promise<void> {
  await change.db
    .updateTable('labels')
    .set({ state: 'voiding', ...NO_FAILURE })
    .where((eb) => eb.and({ shipmentId, direction: 'inbound' }))
    .execute();
  await enqueue(change, VOID_LABEL, shipmentId);
}

export const hasReturnLabel = async (db: Database, shipmentId: string): Promise<boolean> =>
  (await labelOf(db, shipmentId, 'return'))?.state === 'ready';
