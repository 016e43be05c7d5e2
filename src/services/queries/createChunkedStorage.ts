import uuid from 'react-native-uuid';
import type { KeyValueStorage } from '../../platform/keyValueStorage';

/** A UTF-16 unit takes up to 3 bytes in the storage, whose entries must stay under 2 MB. */
const MAX_CHUNK_LENGTH = 600_000;
const INDEX_PREFIX = 'chunks:';

function getChunkKeyPrefix(key: string): string {
  return `chunk:${key}:`;
}

/** Never splits a surrogate pair, whose halves the storage would replace. */
function splitText(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Lifts the size limit of `storage`: the entry of a long value lists the keys of its chunks. Calls must not overlap. */
export function createChunkedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  async function removeChunks(key: string, keptKeys: string[]): Promise<void> {
    const prefix = getChunkKeyPrefix(key);
    for (const otherKey of await storage.getAllKeys()) {
      if (otherKey.startsWith(prefix) && !keptKeys.includes(otherKey)) {
        await storage.removeItem(otherKey);
      }
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    async getItem(key) {
      const text = await storage.getItem(key);
      if (!text?.startsWith(INDEX_PREFIX)) return text;
      const chunkKeys = JSON.parse(text.slice(INDEX_PREFIX.length)) as string[];
      const chunks = await Promise.all(
        chunkKeys.map((chunkKey) => storage.getItem(chunkKey)),
      );
      return chunks.includes(null) ? null : chunks.join('');
    },
    async setItem(key, value) {
      const chunks = value.length > MAX_CHUNK_LENGTH ? splitText(value) : [];
      // The chunks get new keys, so that an interrupted write leaves the previous value whole.
      const chunkKeys = [];
      for (const chunk of chunks) {
        const chunkKey = getChunkKeyPrefix(key) + uuid.v4();
        await storage.setItem(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      await storage.setItem(
        key,
        chunks.length > 0 ? INDEX_PREFIX + JSON.stringify(chunkKeys) : value,
      );
      await removeChunks(key, chunkKeys);
    },
    async removeItem(key) {
      await storage.removeItem(key);
      await removeChunks(key, []);
    },
  };
}
