// react-native-fs takes plain paths and decodes nothing. Every other library takes encoded URIs.
const FILE_SCHEME = 'file://';

/** File systems allow 255 bytes, and a character takes up to four. */
const LONGEST_NAME = 60;

export function uriOfPath(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Android's content:// URIs have no path. react-native-fs can copy from them as they are. */
export function pathOfUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/**
 * A name that another app chose, made safe as one part of a path, with its extension kept.
 * `%` goes too, because react-native-pdf decodes a path twice on iOS.
 */
export function safeFileName(name: string): string {
  const letters = [...name.replace(/[/\\:%\p{Cc}]/gu, '_')];
  return letters.slice(-LONGEST_NAME).join('').replace(/^\.+/, '') || 'file';
}
