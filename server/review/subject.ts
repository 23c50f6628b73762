import { shipmentIdsOf } from '../shipments/find';
import type { Subject } from '../subject';
import { boxRoutes } from './box-routes';
import { markingRoutes } from './marking-routes';
import { eraseStray, strayRoutes } from './strays';

export const review: Subject = {
  routes(api) {
    boxRoutes(api);
    markingRoutes(api);
    strayRoutes(api);
  },

  async erasePerson(change, userId) {
    const { db } = change;
    const own = shipmentIdsOf(db, userId);
    await db.deleteFrom('sellerNotes').where('sellerId', '=', userId).execute();
    await db.deleteFrom('disputes').where('shipmentId', 'in', own).execute();
    await db.deleteFrom('bins').where('shipmentId', 'in', own).execute();
    for (const { id } of await db.selectFrom('strays').select('id').where('shipmentId', 'in', own).execute()) {
      await eraseStray(change, id);
    }
  },
};
