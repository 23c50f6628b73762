import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { UploadFile } from './client';

/** For the `uri` that a camera, a picker or the image manipulator gives. */
export const fileAt = async (uri: string, name: string): Promise<UploadFile> => ({ name, contents: new File(uri) });

/** Any type may be picked, since Android greys out CSV files under a filter. The server checks the content. */
export async function pickFile(): Promise<UploadFile | undefined> {
  const picked = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  return picked && fileAt(picked.uri, picked.name);
}
