import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';
import {
  getVersePosition,
  isSameTrack,
  type Track,
  type TrackKind,
} from '../../domain/player/track';
import { isWithdrawnError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { createArabicQuery } from '../queries/arabicQueries';
import { createDivineNamesQuery } from '../queries/divineNameQueries';
import { createGuideQuery } from '../queries/guideQueries';
import { createOccasionsQuery } from '../queries/invocationQueries';
import {
  createSeriesListQuery,
  createSeriesQuery,
} from '../queries/lessonsQueries';
import {
  createLatestNewsQuery,
  createNewsItemQuery,
} from '../queries/newsQueries';
import { createSurahListQuery, type Surah } from '../queries/quranQueries';
import { createLetterTrack, createWordTrack } from './arabicTracks';
import { createGuideTrack, createStepTrack } from './guideTracks';
import { createInvocationTrack } from './invocationTracks';
import { createSeriesQueue } from './lessonTracks';
import { createNameTracks } from './nameTracks';
import { createNewsTrack } from './newsTracks';
import { createSurahTracks } from './verseTracks';

export type TrackReference = Pick<Track, 'kind' | 'id' | 'seriesId'>;

/** Reads either the stored content or the server's. */
export interface ContentReader {
  api: ApiClient;
  readQuery<Data, Key extends QueryKey>(
    query: FetchQueryOptions<Data, Error, Data, Key>,
  ): Promise<Data>;
  readSurah(number: number): Promise<Surah>;
}

/** Resolves to published tracks, among which are all of `references` that are still published. */
type TrackLoader = (
  reader: ContentReader,
  references: TrackReference[],
) => Promise<Track[]>;

/** No tracks for a series that is withdrawn. */
export async function loadSeriesTracks(
  { api, readQuery }: ContentReader,
  seriesId: string,
): Promise<Track[]> {
  try {
    return createSeriesQueue(await readQuery(createSeriesQuery(api, seriesId)));
  } catch (error) {
    if (isWithdrawnError(error)) return [];
    throw error;
  }
}

/** Looks in the other series only for an episode that is no longer in its own. */
const loadLessonTracks: TrackLoader = async (reader, references) => {
  const allSeries = await reader.readQuery(createSeriesListQuery(reader.api));
  const knownIds = new Set(references.map(({ seriesId }) => seriesId));
  async function loadTracks(isKnown: boolean): Promise<Track[]> {
    const lists = allSeries
      .filter(({ id }) => knownIds.has(id) === isKnown)
      .map(({ id }) => loadSeriesTracks(reader, id));
    return (await Promise.all(lists)).flat();
  }
  const tracks = await loadTracks(true);
  const isComplete = references.every((reference) =>
    tracks.some((track) => isSameTrack(track, reference)),
  );
  return isComplete ? tracks : [...tracks, ...(await loadTracks(false))];
};

const loadGuideTracks: TrackLoader = async ({ api, readQuery }) =>
  (await readQuery(createGuideQuery(api))).flatMap((item) =>
    item.type === 'audio' || item.type === 'video'
      ? createGuideTrack(item)
      : [],
  );

const loadStepTracks: TrackLoader = async ({ api, readQuery }) =>
  (await readQuery(createGuideQuery(api))).flatMap((item) =>
    item.type === 'illustrated'
      ? item.steps.flatMap((_, index) => createStepTrack(item, index) ?? [])
      : [],
  );

const loadRecitationTracks: TrackLoader = async ({ readSurah }, references) => {
  const numbers = references.flatMap(
    (reference) => getVersePosition(reference)?.surah ?? [],
  );
  const surahs = await Promise.all([...new Set(numbers)].map(readSurah));
  return surahs.flatMap(createSurahTracks);
};

const loadInvocationTracks: TrackLoader = async ({ api, readQuery }) =>
  (await readQuery(createOccasionsQuery(api))).flatMap((occasion) =>
    occasion.invocations.flatMap(
      (invocation) => createInvocationTrack(occasion, invocation) ?? [],
    ),
  );

const loadNameTracks: TrackLoader = async ({ api, readQuery }) =>
  createNameTracks(await readQuery(createDivineNamesQuery(api)));

const loadArabicTracks: TrackLoader = async ({ api, readQuery }) => {
  const { letters, lists } = await readQuery(createArabicQuery(api));
  return [
    ...letters.map(createLetterTrack),
    ...lists.flatMap((list) =>
      list.words.map((word) => createWordTrack(list, word)),
    ),
  ].filter((track) => track !== null);
};

/** An item that is older than the stored ones is requested by itself. */
const loadNewsTracks: TrackLoader = async ({ api, readQuery }, references) => {
  const latestItems = await readQuery(createLatestNewsQuery(api));
  const tracks = [];
  for (const { id } of references) {
    try {
      const item =
        latestItems.find((candidate) => candidate.id === id) ??
        (await readQuery(createNewsItemQuery(api, id)));
      tracks.push(createNewsTrack(item));
    } catch (error) {
      if (!isWithdrawnError(error)) throw error;
    }
  }
  return tracks.filter((track) => track !== null);
};

export const TRACK_LOADERS: Record<TrackKind, TrackLoader> = {
  lesson: loadLessonTracks,
  guide: loadGuideTracks,
  step: loadStepTracks,
  news: loadNewsTracks,
  verse: loadRecitationTracks,
  basmala: loadRecitationTracks,
  invocation: loadInvocationTracks,
  name: loadNameTracks,
  letter: loadArabicTracks,
  word: loadArabicTracks,
};

/** The key prefixes of the stored queries that the loaders read. */
export function listTrackQueryKeys(api: ApiClient): QueryKey[] {
  return [
    createSeriesListQuery(api),
    createGuideQuery(api),
    createLatestNewsQuery(api),
    createSurahListQuery(api),
    createOccasionsQuery(api),
    createDivineNamesQuery(api),
    createArabicQuery(api),
  ].map(({ queryKey }) => queryKey);
}
