import { conflict } from '@toyback/core/api/refusal';
import { SERVICE_NAMES, type Service } from '@toyback/core/collection/import';
import { decrypt } from '../../config/secret';
import type { Context } from '../../context';
import { throttle } from '../../http/throttle';
import { importCollection } from '../import';
import { PageWriter } from '../pages';
import type { CollectionService } from './service';
import { bricksetOf, hobbyDbOf } from './services';
import { linksOf, renewCredentials } from './stored-links';

/** All sellers share the daily quota of our one key. */
const BRICKSET_REFRESHES = { max: 5, minutes: 24 * 60 };

export async function importLinked(ctx: Context, userId: string, wanted?: Service): Promise<void> {
  const link = (await linksOf(ctx.db, userId)).find(({ service }) => service === (wanted ?? service));
  if (!link) throw conflict('not_linked', 'Link a collection service first, or import its export file.');
  const { service } = link;
  const source: CollectionService = service === 'brickset' ? bricksetOf(ctx) : hobbyDbOf(ctx);
  if (service === 'brickset') await throttle(ctx, `brickset ${userId}`, BRICKSET_REFRESHES);

  await importCollection(ctx, userId, 'fetching', async (run) => {
    const writer = new PageWriter(source.customs);
    const keep = (renewed: string): Promise<void> => renewCredentials(ctx, link, renewed);
    for await (const rows of source.pages(decrypt(ctx.keys, link.credentials), keep)) {
      for (const cells of rows) writer.add(cells);
      await run.report({ stage: 'fetching', done: writer.count, total: 0 });
    }
    return {
      service,
      source: SERVICE_NAMES[service],
      filename: null,
      columns: [],
      guessed: false,
      pages: writer.finish(),
    };
  });
}
