import { Directory, File, Paths } from 'expo-file-system';

/** A downloaded file. It is viewed, shared and printed from here, since those can't send a token. */
export interface LocalCopy {
  filename: string;
  uri: string;
}

/** The system may empty the cache, so what must work offline is not kept there. */
const folder = (keep: boolean): Directory => new Directory(keep ? Paths.document : Paths.cache, 'papers');

export async function writeCopy(filename: string, bytes: ArrayBuffer, keep: boolean): Promise<LocalCopy> {
  const file = new File(folder(keep), filename);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return { filename, uri: file.uri };
}

export async function keptCopy(filename: string): Promise<LocalCopy | undefined> {
  const file = new File(folder(true), filename);
  return file.exists && file.size > 0 ? { filename, uri: file.uri } : undefined;
}

export async function forgetCopy(filename: string): Promise<void> {
  const file = new File(folder(true), filename);
  if (file.exists) file.delete();
}

export async function forgetCopies(): Promise<void> {
  for (const each of [folder(true), folder(false)]) if (each.exists) each.delete();
}
