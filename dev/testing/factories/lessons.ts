import type { Track } from '../../../src/domain/player/track';
import type {
  Lesson,
  LessonSeriesDetail,
} from '../../../src/services/queries/lessonsQueries';
import type { FakeServer } from '../../memory/createFakeServer';

export function createTrack(id: string, fields: Partial<Track> = {}): Track {
  return {
    kind: 'lesson',
    id,
    title: `Titre ${id}`,
    collectionTitle: 'Apprendre la prière',
    mediaUrl: `/media/${id}.mp3`,
    artwork: { tint: 'green' },
    durationSec: 1800,
    ...fields,
  };
}

/** Episode `n` of the series `prayer` has the id `prayer-n` and the title "Leçon n". */
export function createSeries(
  fields: Partial<Omit<LessonSeriesDetail, 'episodes'>> = {},
  episodeFields: Partial<Lesson>[] = [{}, {}, {}],
): LessonSeriesDetail {
  const seriesId = fields.id ?? 'prayer';
  const episodes = episodeFields.map((overrides, index): Lesson => {
    const id = `${seriesId}-${index + 1}`;
    return {
      id,
      seriesId,
      order: index + 1,
      title: `Leçon ${index + 1}`,
      notes: '',
      mediaType: 'audio',
      mediaUrl: `/media/${id}.mp3`,
      mimeType: overrides.mediaType === 'video' ? 'video/mp4' : 'audio/mpeg',
      sizeBytes: 1000,
      durationSec: 1800,
      posterUrl: null,
      audioRendition: null,
      ...overrides,
    };
  });
  return {
    id: seriesId,
    title: 'Apprendre la prière',
    description: 'Pas à pas.',
    teacherRole: 'imam',
    teacherTitle: 'Diplômé en jurisprudence',
    tint: 'green',
    coverWord: null,
    coverUrl: null,
    episodeCount: episodes.length,
    totalDurationSec: episodes.length * 1800,
    episodes,
    ...fields,
  };
}

/** The fields of a video episode that has an audio rendition. */
export function createVideoFields(name: string): Partial<Lesson> {
  return {
    mediaType: 'video',
    mediaUrl: `/media/${name}.mp4`,
    sizeBytes: 3_000_000,
    audioRendition: {
      mediaUrl: `/media/${name}.m4a`,
      mimeType: 'audio/mp4',
      sizeBytes: 200_000,
    },
  };
}

export function createLessonHandlers(
  ...allSeries: LessonSeriesDetail[]
): FakeServer['handlers'] {
  return {
    'GET /lessons': { items: allSeries },
    ...Object.fromEntries(
      allSeries.map((series) => [`GET /lessons/${series.id}`, series]),
    ),
  };
}
