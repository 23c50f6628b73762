import type { Route } from '@toyback/core/api/route';
import { type Input, requestFor } from './client';
import { request } from './request';
import { saveFile } from './save-file';

/** Fetches a route's file with the token. A browser saves it; a phone offers it in the share sheet. */
export async function saveDownload<R extends Route & { download: string }>(
  route: R,
  input: Input<R>,
  filename: string,
): Promise<void> {
  const bytes = await request(requestFor(route, input), (response) => response.arrayBuffer());
  await saveFile(bytes, filename, route.download);
}
