/**
 * The text that the server stores: trimmed, and without Word's line break and bullets, which a
 * phone shows as boxes. The back office uses it to compare a field with what is stored.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/\v/g, '\n')
    .replace(/[\uf020-\uf0ff]/g, '•')
    .trim();
}
