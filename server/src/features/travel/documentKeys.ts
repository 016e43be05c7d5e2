import { randomUUID } from 'node:crypto';
import type { StoredDocument } from './tables.js';

type KeyedDocument = StoredDocument & { key: string };

/** The default key is the title, under which version 1.0 of the app stored a checked document. */
function getDocumentKey({ key, title }: StoredDocument): string {
  return key ?? title;
}

export function addDocumentKeys<Row extends { documents: StoredDocument[] }>(
  row: Row,
): Omit<Row, 'documents'> & { documents: KeyedDocument[] } {
  return {
    ...row,
    documents: row.documents.map((document) => ({
      ...document,
      key: getDocumentKey(document),
    })),
  };
}

/** Keeps the key of each document of `previousDocuments`, and gives a random one to the others. */
export function assignDocumentKeys(
  documents: StoredDocument[],
  previousDocuments: StoredDocument[],
): KeyedDocument[] {
  const availableKeys = new Set(previousDocuments.map(getDocumentKey));
  return documents.map((document) => {
    const key = getDocumentKey(document);
    return { ...document, key: availableKeys.delete(key) ? key : randomUUID() };
  });
}
