import { notFound } from '@toyback/core/api/refusal';
import { getItem } from '@toyback/core/catalog/routes';
import type { Subject } from '../subject';
import { catalogRowsById, toCatalogItem } from './items';

export const catalog: Subject = {
  routes(api) {
    api.handle(getItem, async ({ ctx, params }) => {
      const row = (await catalogRowsById(ctx.db, [params.id])).get(params.id);
      if (!row) throw notFound('item');
      return toCatalogItem(row);
    });
  },
};
