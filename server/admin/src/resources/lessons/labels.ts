import type { Schemas } from '../../api/client';

export type SeriesRecord = Schemas['StaffLessonSeries'];
export type LessonRecord = Schemas['StaffLesson'];

export const TEACHER_ROLE_LABELS: Record<SeriesRecord['teacherRole'], string> =
  { imam: 'Imam', student: 'Étudiant' };

export const TINT_LABELS: Record<SeriesRecord['tint'], string> = {
  green: 'Vert',
  gold: 'Or',
  blue: 'Bleu',
  clay: 'Terre cuite',
  plum: 'Prune',
};

export const SERIES_STATUS_LABELS: Record<SeriesRecord['status'], string> = {
  draft: 'Brouillon',
  published: 'Publiée',
};

export function getSeriesPagePath(seriesId: unknown): string {
  return `/lesson-series/${String(seriesId)}/show`;
}
