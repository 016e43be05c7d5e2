const QUERY_KEY = ['offline', 'news'];
const QUERY_HASH = JSON.stringify(QUERY_KEY);

export const NEWS_STORAGE_KEY = `query-${QUERY_HASH}`;

/** The stored entry of the latest news, as 1.0.0 wrote it. `overrides` replaces fields of its envelope. */
export function serializeNewsQuery(data: unknown, overrides = {}): string {
  return JSON.stringify({
    buster: '1',
    queryKey: QUERY_KEY,
    queryHash: QUERY_HASH,
    state: { data, dataUpdatedAt: Date.now() },
    ...overrides,
  });
}
