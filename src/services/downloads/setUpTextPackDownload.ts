import { t } from '../../i18n';
import { createCoalescedTask } from '../createCoalescedTask';
import type { CoreServices } from '../createCoreServices';
import { createPackQuery, toDownloadRequest } from '../queries/packQueries';
import { createSurahListQuery } from '../queries/quranQueries';
import type { TrackCatalog } from '../tracks/createTrackCatalog';
import type { DownloadManager } from './createDownloadManager';

const PACK_ID = 'quran_text';

/** On Wi-Fi, downloads the Quran's text and its updates, unless the user has removed it. */
export function setUpTextPackDownload(
  { api, connectionStore, lifecycle, queryClient, reportError }: CoreServices,
  catalog: TrackCatalog,
  downloads: DownloadManager,
): void {
  const requestPack = createCoalescedTask(async () => {
    await downloads.ready;
    const { isOnline, isUnmetered } = connectionStore.getState();
    const { declinedIds } = downloads.automaticStore.getState();
    const { completed, pending } =
      downloads.store.getState().records[PACK_ID] ?? {};
    if (!isOnline || !isUnmetered || declinedIds.includes(PACK_ID)) {
      return;
    }
    // The stored list names each surah's current file, so a pack that is current costs no request.
    const surahs = queryClient.getQueryData(createSurahListQuery(api).queryKey);
    const urls = new Set(
      (pending ?? completed)?.request.files.map(({ url }) => url),
    );
    if (!surahs?.some(({ textUrl }) => !urls.has(textUrl))) return;

    const pack = await queryClient.fetchQuery({
      ...createPackQuery(api, PACK_ID),
      staleTime: 0,
    });
    const title = t(`packs.names.${PACK_ID}`);
    const request = toDownloadRequest(pack, title);
    if (pending) downloads.refresh([request]);
    else downloads.enqueueAutomatically([request]);
  }, reportError);

  catalog.subscribe(() => void requestPack());
  connectionStore.subscribe(() => void requestPack());
  lifecycle.addRefreshTask(requestPack);
}
