import { getCurrentFile } from '../../domain/downloads/trackFiles';
import { getRateCategory } from '../../domain/player/playbackRules';
import type { Medium, Track } from '../../domain/player/track';
import type { MediaSource } from '../../platform/audioPlayer';
import type { RateStore } from '../../store/playbackRateStore';
import type { CoreServices } from '../createCoreServices';
import type { DownloadManager } from '../downloads/createDownloadManager';
import type { PrefetchCache } from './createPrefetchCache';

export interface SourceDependencies {
  core: CoreServices;
  downloads: DownloadManager;
  prefetchCache: PrefetchCache;
  rateStore: RateStore;
}

interface ResolvedFile {
  uri: string;
  isLocal: boolean;
  /** That of the file, which is not the track's when an outdated download plays. */
  durationSec?: number;
}

export interface SourceResolver {
  /** A downloaded file, even an outdated one, else a prefetched one, else the server's. */
  resolveFile(track: Track): ResolvedFile;
  isPlayable(track: Track): boolean;
  getRate(track: Track): number;
  createSource(track: Track, positionSec: number): MediaSource;
}

export function createSourceResolver(
  { core, downloads, prefetchCache, rateStore }: SourceDependencies,
  medium: Medium,
): SourceResolver {
  const getRate = (track: Track) =>
    rateStore.getState()[getRateCategory(track)];

  function resolveFile(track: Track): ResolvedFile {
    const { url, durationSec } =
      downloads.findTrackFile(track, medium) ?? getCurrentFile(track, medium);
    const localUri = downloads.getLocalUri(url) ?? prefetchCache.findUri(url);
    return {
      uri: localUri ?? core.api.resolveUrl(url),
      isLocal: localUri !== undefined,
      durationSec,
    };
  }

  return {
    resolveFile,
    getRate,
    isPlayable: (track) =>
      core.connectionStore.getState().isOnline || resolveFile(track).isLocal,
    createSource(track, positionSec) {
      const imageUrl = track.artwork.imageUrl ?? track.posterUrl;
      return {
        uri: resolveFile(track).uri,
        title: track.title,
        artist: track.collectionTitle,
        artworkUri: imageUrl ? core.api.resolveUrl(imageUrl) : undefined,
        positionSec,
        rate: getRate(track),
      };
    },
  };
}
