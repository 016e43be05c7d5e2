// iOS chooses the decoder of a local file from its extension.
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/json': '.json',
  'audio/mp4': '.m4a',
  'audio/mpeg': '.mp3',
  'video/mp4': '.mp4',
};

/** The local name of the file at `url`, without extension. Two URLs never share a key. */
export function getFileKey(url: string): string {
  return url.replace(
    /[^a-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}_`,
  );
}

export function getFileName(url: string, mimeType: string): string {
  return getFileKey(url) + (EXTENSIONS_BY_MIME_TYPE[mimeType] ?? '');
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\..*$/, '');
}
