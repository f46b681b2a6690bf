import { Paths, type Directory } from 'expo-file-system';

// expo-file-system leaves these unescaped, and on Android passes the result to java.net.URI, which throws on them.
const ILLEGAL_URI_CHARACTERS = /[[\]^|]/g;

export function joinFileUri(directory: Directory, relativePath: string): string {
  return Paths.join(directory, relativePath).replace(ILLEGAL_URI_CHARACTERS, encodeURIComponent);
}
