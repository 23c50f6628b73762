import { notFound } from '@toyback/core/api/refusal';
import { getItem, getItemPhoto } from '@toyback/core/catalog/routes';
import * as staff from '@toyback/core/catalog/staff-routes';
import type { Context } from '../context';
import { type Change, transact } from '../database/transact';
import type { Api } from '../http/api';
import { addItem, changeItem, restartBuyLimit, withEdit } from './edit';
import { catalogRowsById, findItem, toCatalogItem } from './items';
import { readItemPhoto, storeItemPhoto } from './photos';
import { historyOf, staffItem } from './staff-item';

/** Answers once this server's searches show the edit. */
async function edited(ctx: Context, edit: (change: Change) => Promise<string>): Promise<staff.StaffItem> {
  const id = await transact(ctx, edit);
  await ctx.catalog.refresh();
  return staffItem(ctx.db, id);
}

const withPhoto = (ctx: Context, id: string, imageUrl: string): Promise<staff.StaffItem> =>
  edited(ctx, (change) => changeItem(change, id, (item) => ({ ...item, imageUrl })));

export function itemRoutes(api: Api): void {
  api.handle(getItem, async ({ ctx, params: { id } }) => {
    const row = (await catalogRowsById(ctx.db, [id])).get(id);
    if (!row) throw notFound('item');
    return toCatalogItem(row);
  });

  api.handle(getItemPhoto, async ({ ctx, params: { id } }) => ({
    content: await readItemPhoto(ctx, id),
    filename: `${id}.jpg`,
    immutable: true,
  }));

  api.handle(staff.getStaffItem, ({ ctx, params }) => staffItem(ctx.db, params.id));

  api.handle(staff.getItemHistory, async ({ ctx: { db }, params, query }) =>
    historyOf(db, (await findItem(db, { id: params.id })).id, query.cursor),
  );

  api.handle(staff.createItem, ({ ctx, body }) => edited(ctx, (change) => addItem(change, body)));

  api.handle(staff.editItem, ({ ctx, params, body }) =>
    edited(ctx, (change) => changeItem(change, params.id, (item) => withEdit(item, body))),
  );

  api.handle(staff.setItemPhoto, async ({ ctx, params, file }) => {
    const { id } = await findItem(ctx.db, { id: params.id });
    return withPhoto(ctx, id, await storeItemPhoto(ctx, file.bytes));
  });

  api.handle(staff.removeItemPhoto, ({ ctx, params }) => withPhoto(ctx, params.id, ''));

  api.handle(staff.resetBuyLimit, ({ ctx, params }) => edited(ctx, (change) => restartBuyLimit(change, params.id)));
}
