import type { CatalogChange } from '@toyback/core/catalog/changes';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { transact } from '../../database/transact';
import type { Upload } from '../../http/api';
import { enqueue } from '../../jobs/enqueue';
import { after } from '../../time';
import type { Source } from '../tables';
import { advanceChange, expireChange, PREVIEW_LIFE } from './jobs';
import { insertChange, presentChange, uploadKey } from './records';

/** Records a change and has it checked. Any server may do that, so its file goes to the file store. */
export async function beginChange(ctx: Context, source: Source, from?: Upload | string): Promise<CatalogChange> {
  const id = newId('chg');
  const now = ctx.now();
  await enqueue({ db: ctx.db, now }, expireChange.kind, id, after(now, PREVIEW_LIFE));
  if (typeof from === 'object') await ctx.files.put(uploadKey(id), from.bytes);
  const title = typeof from === 'object' ? from.filename : (from ?? '');
  await transact(ctx, async (change) => {
    await insertChange(change, source, { id, title, state: 'checking' });
    await enqueue(change, advanceChange.kind, id);
  });
  return presentChange(ctx.db, id);
}
