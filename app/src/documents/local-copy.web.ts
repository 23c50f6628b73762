import { clear, createStore, del, get, set } from 'idb-keyval';
import type { LocalCopy } from './local-copy';

const kept = createStore('toyback.papers', 'files');
const uris = new Map<string, string>();

function copyOf(filename: string, bytes: ArrayBuffer): LocalCopy {
  const uri = URL.createObjectURL(
    new Blob([bytes], { type: filename.endsWith('.png') ? 'image/png' : 'application/pdf' }),
  );
  URL.revokeObjectURL(uris.get(filename) ?? '');
  uris.set(filename, uri);
  return { filename, uri };
}

// A browser may refuse to store anything, as in a private window. The file is shown all the same.
const ignore = (): undefined => undefined;

export async function writeCopy(filename: string, bytes: ArrayBuffer, keep: boolean): Promise<LocalCopy> {
  if (keep) await set(filename, bytes, kept).catch(ignore);
  return copyOf(filename, bytes);
}

export async function keptCopy(filename: string): Promise<LocalCopy | undefined> {
  const bytes = await get<ArrayBuffer>(filename, kept).catch(ignore);
  return bytes && copyOf(filename, bytes);
}

export const forgetCopy = (filename: string): Promise<void> => del(filename, kept).catch(ignore);

export async function forgetCopies(): Promise<void> {
  for (const uri of uris.values()) URL.revokeObjectURL(uri);
  uris.clear();
  await clear(kept);
}
