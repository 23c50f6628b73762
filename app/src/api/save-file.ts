import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

export async function saveFile(bytes: ArrayBuffer, filename: string, mimeType: string): Promise<void> {
  const file = new File(downloads(), filename);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: filename });
}

export function forgetSavedFiles(): void {
  if (downloads().exists) downloads().delete();
}
