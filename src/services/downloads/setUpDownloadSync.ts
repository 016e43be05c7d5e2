import type {
  CompletedDownload,
  DownloadRecords,
} from '../../domain/downloads/download';
import {
  findPackTextUrl,
  getRecitationPackSurah,
} from '../../domain/packs/packId';
import { getTrackKey, type Track } from '../../domain/player/track';
import { createCoalescedTask } from '../createCoalescedTask';
import type { CoreServices } from '../createCoreServices';
import { createDownloadedSurahQuery } from '../queries/quranQueries';
import type { TrackCatalog } from '../tracks/createTrackCatalog';
import type { TrackReference } from '../tracks/trackLoaders';
import { createSurahTracks } from '../tracks/verseTracks';
import type { DownloadManager } from './createDownloadManager';

/** The download of an episode or a guide recording has its track's key as id. */
function listDownloadedTracks(records: DownloadRecords): TrackReference[] {
  return Object.keys(records).flatMap((key) => {
    const [, kind, id = ''] = /^(\w+):(.+)$/.exec(key) ?? [];
    return kind === 'lesson' || kind === 'guide' ? { kind, id } : [];
  });
}

/** Keeps the downloads' titles, order and offered updates those of the server, and removes what it withdrew. */
export function setUpDownloadSync(
  core: CoreServices,
  catalog: TrackCatalog,
  downloads: DownloadManager,
): void {
  async function syncRecordings(): Promise<void> {
    const { records } = downloads.store.getState();
    const entries = [
      ...(await catalog.findTracks(listDownloadedTracks(records))),
    ];
    downloads.refresh(entries.flatMap(([, track]) => track?.download ?? []));
    downloads.discard(entries.flatMap(([id, track]) => (track ? [] : id)));
  }

  async function listPackTracks(pack: CompletedDownload): Promise<Track[]> {
    const { id } = pack.request;
    if (id === 'invocations') return catalog.listTracks('invocation');
    if (id === 'names') return catalog.listTracks('name');
    // A recitation pack holds the text that names its own files, so it is indexed only once.
    if (getRecitationPackSurah(id) === null || pack.urlsByTrackKey) return [];
    const textUrl = findPackTextUrl(pack.request);
    const query = createDownloadedSurahQuery(downloads, textUrl);
    return createSurahTracks(await core.queryClient.fetchQuery(query));
  }

  /** A pack lists only URLs. Its tracks are recorded while those URLs are still theirs. */
  async function indexPack(pack: CompletedDownload): Promise<void> {
    const tracks = await listPackTracks(pack);
    if (tracks.length === 0) return;
    const urls = new Set(pack.request.files.map(({ url }) => url));
    const entries = tracks
      .filter(({ mediaUrl }) => urls.has(mediaUrl))
      .map((track) => [getTrackKey(track), track.mediaUrl]);
    downloads.setTrackUrls(pack.request, {
      ...pack.urlsByTrackKey,
      ...Object.fromEntries(entries),
    });
  }

  const syncDownloads = createCoalescedTask(async () => {
    await downloads.ready;
    for (const { completed } of Object.values(
      downloads.store.getState().records,
    )) {
      if (completed) await indexPack(completed).catch(core.reportError);
    }
    await syncRecordings();
  }, core.reportError);

  catalog.subscribe(() => void syncDownloads());
  core.lifecycle.addRefreshTask(syncDownloads);
  downloads.onCompleted((completed) => {
    indexPack(completed).catch(core.reportError);
  });
}
