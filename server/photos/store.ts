import { invalidField } from '@toyback/core/api/refusal';
import type { Installation } from '../context';
import { newId } from '../database/ids';
import { type Change, transact } from '../database/transact';
import { discardFile } from '../files/discard';
import { enqueue } from '../jobs/enqueue';
import type { JobHandler } from '../jobs/kind';
import { after, DAY } from '../time';
import { cleanPhoto } from './clean';

export const photoKey = (id: string): string => `photos/${id}.jpg`;

async function deleteIfUnused(change: Change, id: string): Promise<void> {
  const use = await change.db.selectFrom('photoUses').select('holderId').where('photoId', '=', id).executeTakeFirst();
  if (use) return;
  await change.db.deleteFrom('photos').where('id', '=', id).execute();
  await discardFile(change, photoKey(id));
}

export const sweepPhoto: JobHandler = {
  kind: { name: 'photos.sweep', title: 'Deleting an unused photo' },
  run: (ctx, id) => transact(ctx, (change) => deleteIfUnused(change, id)),
};

const sweepTomorrow = (change: Pick<Change, 'db' | 'now'>, id: string): Promise<void> =>
  enqueue(change, sweepPhoto.kind, id, after(change.now, DAY));

export async function storePhoto(ctx: Installation, bytes: Uint8Array): Promise<string> {
  const photo = await cleanPhoto(bytes);
  const id = newId('pho');
  // First, so that a crash between the file and its row leaves nothing behind.
  await sweepTomorrow({ db: ctx.db, now: ctx.now() }, id);
  await ctx.files.put(photoKey(id), photo);
  await transact(ctx, ({ db, now }) => db.insertInto('photos').values({ id, createdAt: now }).execute());
  return id;
}

async function release({ db }: Change, holderId: string): Promise<string[]> {
  const uses = await db.deleteFrom('photoUses').where('holderId', '=', holderId).returning('photoId').execute();
  return uses.map((use) => use.photoId);
}

/** Makes these the photos of a shipment or stray parcel. One that it had before stays a day, for an undo. */
export async function holdPhotos(change: Change, holderId: string, photoIds: string[]): Promise<void> {
  const held = [...new Set(photoIds)];
  for (const id of await release(change, holderId)) if (!held.includes(id)) await sweepTomorrow(change, id);
  if (held.length === 0) return;
  const stored = await change.db.selectFrom('photos').select('id').where('id', 'in', held).execute();
  if (stored.length < held.length) {
    throw invalidField('photoIds', "One of the photos isn't stored. Remove it and add it again.", 'unknown_photo');
  }
  await change.db
    .insertInto('photoUses')
    .values(held.map((photoId) => ({ holderId, photoId })))
    .execute();
}

export async function erasePhotos(change: Change, holderId: string): Promise<void> {
  for (const id of await release(change, holderId)) await deleteIfUnused(change, id);
}
