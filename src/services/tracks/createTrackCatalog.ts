import { partialMatchKey } from '@tanstack/react-query';
import {
  getTrackKey,
  type Track,
  type TrackKind,
} from '../../domain/player/track';
import type { CoreServices } from '../createCoreServices';
import { createEmitter } from '../createEmitter';
import type { DownloadManager } from '../downloads/createDownloadManager';
import { createRemoteSurahQuery } from '../queries/quranQueries';
import { loadSurah } from './loadSurah';
import {
  listTrackQueryKeys,
  loadSeriesTracks,
  TRACK_LOADERS,
  type ContentReader,
  type TrackReference,
} from './trackLoaders';

/** By `getTrackKey`. Null is a withdrawn track; a track that could not be looked up has no entry. */
type TracksByKey = Map<string, Track | null>;

/** Finds the published tracks by id, for the queue and the downloads. */
export interface TrackCatalog {
  /** Reads the stored content. Only the server's response proves that a track is withdrawn. */
  findTracks(references: TrackReference[]): Promise<TracksByKey>;
  /** Asks the server. Resolves to null if `track` is withdrawn, and to `track` without a response. */
  fetchTrack(track: Track): Promise<Track | null>;
  /** Every stored track of a kind that has a single list, such as the names. */
  listTracks(kind: TrackKind): Promise<Track[]>;
  listSeriesTracks(seriesId: string): Promise<Track[]>;
  /** Calls `listener` when content that tracks are built from has changed. */
  subscribe(listener: () => void): () => void;
}

export function createTrackCatalog(
  core: CoreServices,
  downloads: DownloadManager,
): TrackCatalog {
  const { api, queryClient, reportError } = core;
  const changes = createEmitter();
  const storedReader: ContentReader = {
    api,
    readQuery: (query) => queryClient.ensureQueryData(query),
    readSurah: (number) => loadSurah(core, downloads, number),
  };
  const serverReader: ContentReader = {
    api,
    async readQuery(query) {
      // A stored query that is not in memory answers its first read from storage.
      await queryClient.ensureQueryData(query);
      return queryClient.fetchQuery({ ...query, staleTime: 0 });
    },
    readSurah: (number) =>
      queryClient.fetchQuery({
        ...createRemoteSurahQuery(api, number),
        staleTime: 0,
      }),
  };

  async function lookUpTracks(
    reader: ContentReader,
    references: TrackReference[],
  ): Promise<TracksByKey> {
    const tracksByKey: TracksByKey = new Map();
    for (const kind of new Set(references.map(({ kind }) => kind))) {
      const ofKind = references.filter((reference) => reference.kind === kind);
      const tracks = await TRACK_LOADERS[kind](reader, ofKind).catch(
        reportError,
      );
      if (!tracks) continue;
      const published = new Map(
        tracks.map((track) => [getTrackKey(track), track]),
      );
      for (const key of ofKind.map(getTrackKey)) {
        tracksByKey.set(key, published.get(key) ?? null);
      }
    }
    return tracksByKey;
  }

  const queryKeys = listTrackQueryKeys(api);
  const lastDataByHash = new Map<string, unknown>();
  queryClient.getQueryCache().subscribe(({ query }) => {
    const { queryHash, queryKey, state } = query;
    if (state.data === lastDataByHash.get(queryHash)) return;
    if (!queryKeys.some((key) => partialMatchKey(queryKey, key))) return;
    lastDataByHash.set(queryHash, state.data);
    changes.emit();
  });

  return {
    async findTracks(references) {
      const stored = await lookUpTracks(storedReader, references);
      const missing = references.filter(
        (reference) => stored.get(getTrackKey(reference)) === null,
      );
      missing.forEach((reference) => stored.delete(getTrackKey(reference)));
      return new Map([
        ...stored,
        ...(await lookUpTracks(serverReader, missing)),
      ]);
    },

    async fetchTrack(track) {
      const tracksByKey = await lookUpTracks(serverReader, [track]);
      const latest = tracksByKey.get(getTrackKey(track));
      if (latest === undefined) return track;
      changes.emit();
      return latest;
    },

    listTracks: (kind) => TRACK_LOADERS[kind](storedReader, []),
    listSeriesTracks: (seriesId) => loadSeriesTracks(storedReader, seriesId),
    subscribe: changes.subscribe,
  };
}
