import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { DownloadRequest } from '../../domain/downloads/download';
import {
  isMainPackId,
  PACK_GROUP_ID,
  type PackId,
} from '../../domain/packs/packId';
import { t } from '../../i18n';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';
import { createSurahListQuery } from './quranQueries';
import { createDivineNamesQuery } from './divineNameQueries';
import { createGlossaryQuery } from './glossaryQueries';
import { createOccasionsQuery } from './invocationQueries';

/** Stores the query that the pack's screens start from, unless it is already stored. */
function storeScreenQuery(
  queryClient: QueryClient,
  api: ApiClient,
  id: PackId,
): Promise<unknown> {
  switch (id) {
    case 'invocations':
      return queryClient.ensureQueryData(createOccasionsQuery(api));
    case 'names':
      return queryClient.ensureQueryData(createDivineNamesQuery(api));
    case 'glossary':
      return queryClient.ensureQueryData(createGlossaryQuery(api));
    default:
      return queryClient.ensureQueryData(createSurahListQuery(api));
  }
}

/** A pack is offered only once its screens can open offline. Only the main packs are stored. */
export function createPackQuery(api: ApiClient, id: PackId) {
  async function request(client: QueryClient) {
    const [response] = await Promise.all([
      api.getVersioned('/packs/{id}', { path: { id } }),
      storeScreenQuery(client, api, id),
    ]);
    return response;
  }
  if (isMainPackId(id)) {
    return createStoredQuery({
      key: ['pack', id],
      request,
      select: (pack) => pack,
    });
  }
  return queryOptions({
    queryKey: ['pack', id],
    queryFn: async ({ client }) => (await request(client)).body,
  });
}

export function toDownloadRequest(
  pack: Schemas['Pack'],
  title: string,
): DownloadRequest {
  // The text of the other packs is a stored query, which keeps itself up to date.
  const includesText = pack.id.startsWith('quran_');
  return {
    id: pack.id,
    title,
    version: includesText ? pack.version : pack.audioVersion,
    files: [...(includesText ? pack.textFiles : []), ...pack.audioFiles],
    group: { id: PACK_GROUP_ID, title: t('packs.title'), tint: 'green' },
  };
}
