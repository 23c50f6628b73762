import type { Shipment } from '@toyback/core/shipments/shipment';
import type { UserRow } from '../accounts/tables';
import type { Context } from '../context';
import { type Change, transact } from '../database/transact';
import { findOwnShipment, findShipmentToHandle } from './find';
import { presentShipment } from './present';
import type { ShipmentRow } from './tables';

interface ShipmentCall {
  ctx: Context;
  user: UserRow;
  params: { id: string };
}

type Action = (change: Change, shipment: ShipmentRow) => Promise<unknown>;

/** Runs `action` on the caller's own shipment, and answers with the shipment as it then stands. */
export async function actAsSeller(
  { ctx, user, params }: ShipmentCall,
  action: Action,
  /** Runs between the commit and the answer. */
  afterwards?: () => Promise<void>,
): Promise<Shipment> {
  await transact(ctx, async (change) => action(change, await findOwnShipment(change.db, params.id, user.id)));
  await afterwards?.();
  return presentShipment(ctx.db, params.id, 'seller');
}

/** Runs `action` on anybody's shipment but the caller's, and answers with it as staff see it. */
export async function actAsStaff({ ctx, params }: ShipmentCall, action: Action): Promise<Shipment> {
  await transact(ctx, async (change) => action(change, await findShipmentToHandle(change, params.id)));
  return presentShipment(ctx.db, params.id, 'staff');
}
