import type { DownloadRequest } from '../../domain/downloads/download';
import {
  getTrackKey,
  type Artwork,
  type Track,
} from '../../domain/player/track';
import { t } from '../../i18n';
import type {
  Lesson,
  LessonSeries,
  LessonSeriesDetail,
} from '../queries/lessonsQueries';
import { toDownloadFiles, toTrackMedia } from './recordingFields';

export function getSeriesGroupId(seriesId: string): string {
  return `series:${seriesId}`;
}

export function getEpisodeDownloadId(episodeId: string): string {
  return getTrackKey({ kind: 'lesson', id: episodeId });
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
  const { id, title, order } = episode;
  const artwork = getSeriesArtwork(series);
  const link = `oulfa://lessons/${series.id}/${id}`;
  return {
    kind: 'lesson',
    id,
    title,
    collectionTitle: series.title,
    ...toTrackMedia(episode),
    artwork,
    author: formatTeacher(series),
    ordinal: { number: order, count: series.episodeCount },
    link,
    seriesId: series.id,
    download: {
      id: getEpisodeDownloadId(id),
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
      ...toDownloadFiles(episode),
    },
  };
}

/** Every episode: the audio player plays the sound of a video. */
export function createSeriesQueue(series: LessonSeriesDetail): Track[] {
  return series.episodes.map((episode) => createLessonTrack(series, episode));
}

export function createSeriesDownloads(
  series: LessonSeriesDetail,
): DownloadRequest[] {
  return series.episodes.map(
    (episode) => createLessonTrack(series, episode).download,
  );
}
