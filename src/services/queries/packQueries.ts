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
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';
import { createSurahListQuery } from './quranQueries';
import { createDivineNamesQuery } from './divineNameQueries';
import { createGlossaryQuery } from './glossaryQueries';
import { createOccasionsQuery } from './invocationQueries';

/** Stores the query that the pack's screens start from, unless it is already fresh. */
function storeScreenQuery(
  queryClient: QueryClient,
  api: ApiClient,
  id: PackId,
): Promise<unknown> {
  switch (id) {
    case 'invocations':
      return queryClient.fetchQuery(createOccasionsQuery(api));
    case 'names':
      return queryClient.fetchQuery(createDivineNamesQuery(api));
    case 'glossary':
      return queryClient.fetchQuery(createGlossaryQuery(api));
    default:
      return queryClient.fetchQuery(createSurahListQuery(api));
  }
}

/** A pack is offered only once its screens can open offline. */
export function createPackQuery(api: ApiClient, id: PackId) {
  return queryOptions({
    queryKey: isMainPackId(id) ? [OFFLINE_KEY, 'pack', id] : ['pack', id],
    meta: { shape: SHAPES.Pack },
    async queryFn({ client }) {
      const [pack] = await Promise.all([
        api.get('/packs/{id}', { path: { id } }),
        storeScreenQuery(client, api, id),
      ]);
      return pack;
    },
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
