import type { ImageURISource } from 'react-native';
import { authorizationFor, urlOf } from './request';

/** A source for a photo that needs the token. Undefined while it is on its way. */
export function useAuthorizedImage(path: string): ImageURISource | undefined {
  const uri = urlOf(path);
  return { uri, headers: authorizationFor(uri) };
}
