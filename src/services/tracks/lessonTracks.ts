import type { DownloadRequest } from '../../domain/downloads/download';
import type { Artwork, Track } from '../../domain/player/track';
import { t } from '../../i18n';
import type {
  Lesson,
  LessonSeries,
  LessonSeriesDetail,
} from '../queries/lessonsQueries';

export function getSeriesGroupId(seriesId: string): string {
  return `series:${seriesId}`;
}

export function getSeriesArtwork(series: LessonSeries): Artwork {
  return {
    tint: series.tint,
    icon: 'school-outline',
    arabicWord: series.coverWord,
    imageUrl: series.coverUrl,
  };
}

/** "Imam · Diplômé en jurisprudence". */
export function formatTeacher(series: LessonSeries): string {
  return `${t(`lessons.roles.${series.teacherRole}`)} · ${series.teacherTitle}`;
}

export function createLessonTrack(
  series: LessonSeries,
  episode: Lesson,
): Track & { download: DownloadRequest } {
  const { id, title, order, mediaUrl, mimeType, sizeBytes } = episode;
  const artwork = getSeriesArtwork(series);
  const link = `oulfa://lessons/${series.id}/${id}`;
  return {
    kind: 'lesson',
    id,
    title,
    collectionTitle: series.title,
    mediaUrl,
    artwork,
    author: formatTeacher(series),
    durationSec: episode.durationSec,
    ordinal: { number: order, count: series.episodeCount },
    link,
    download: {
      id: `lesson:${id}`,
      version: mediaUrl,
      title,
      order,
      link,
      group: {
        id: getSeriesGroupId(series.id),
        title: series.title,
        tint: artwork.tint,
        icon: artwork.icon,
        arabicWord: artwork.arabicWord,
      },
      files: [{ url: mediaUrl, mimeType, sizeBytes }],
    },
  };
}

/** The audio episodes. A video needs its screen, so auto-advance passes over it. */
export function createSeriesQueue(series: LessonSeriesDetail): Track[] {
  return series.episodes
    .filter((episode) => episode.mediaType === 'audio')
    .map((episode) => createLessonTrack(series, episode));
}

export function createSeriesDownloads(
  series: LessonSeriesDetail,
): DownloadRequest[] {
  return series.episodes.map(
    (episode) => createLessonTrack(series, episode).download,
  );
}
