/** A list stored by version 1.0 has no keys. The server's default key is the title too. */
export function getDocumentKey({
  key,
  title,
}: {
  key?: string;
  title: string;
}): string {
  return key ?? title;
}
