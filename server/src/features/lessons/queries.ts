import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sortByIds } from '../../db/sortByIds.js';
import { getImageUrls } from '../media/images.js';
import { toRecording, type Recording } from '../media/recordings.js';
import { media } from '../media/tables.js';
import type { Lesson, LessonSeries } from './schemas.js';
import {
  lessons,
  lessonSeries,
  type LessonRow,
  type LessonSeriesRow,
} from './tables.js';

type SeriesSummary = LessonSeriesRow & LessonSeries & { draftCount: number };

const isLessonPublished = eq(lessons.status, 'published');

/** `episodeCount` and `totalDurationSec` cover the published episodes. */
async function listSeriesSummaries(
  db: Database,
  condition: SQL | undefined,
): Promise<SeriesSummary[]> {
  const rows = await db
    .select({
      ...getTableColumns(lessonSeries),
      episodeCount: sql<number>`(count(*) filter (where ${isLessonPublished}))::int`,
      draftCount: sql<number>`(count(*) filter (where not ${isLessonPublished}))::int`,
      totalDurationSec: sql<number>`coalesce(sum(${media.durationSec}) filter (where ${isLessonPublished}), 0)::int`,
    })
    .from(lessonSeries)
    .leftJoin(lessons, eq(lessons.seriesId, lessonSeries.id))
    .leftJoin(media, eq(media.id, lessons.mediaId))
    .where(condition)
    .groupBy(lessonSeries.id)
    .orderBy(lessonSeries.position, lessonSeries.id);
  return rows.map((row) => ({
    ...row,
    coverUrl: getImageUrls(row.coverId).imageUrl,
  }));
}

async function listLessonsWithRecording(
  db: Database,
  condition: SQL | undefined,
): Promise<(LessonRow & Recording)[]> {
  const rows = await db
    .select()
    .from(lessons)
    .innerJoin(media, eq(media.id, lessons.mediaId))
    .where(condition)
    .orderBy(lessons.position, lessons.id);
  return rows.map((row) => ({ ...row.lessons, ...toRecording(row.media) }));
}

/** The published series that have a published episode, or only the one with `id`. */
export async function listPublishedSeries(
  db: Database,
  id?: string,
): Promise<LessonSeries[]> {
  const summaries = await listSeriesSummaries(
    db,
    and(
      eq(lessonSeries.status, 'published'),
      id ? eq(lessonSeries.id, id) : undefined,
    ),
  );
  return summaries.filter(({ episodeCount }) => episodeCount > 0);
}

export async function listPublishedLessons(
  db: Database,
  seriesId: string,
): Promise<Lesson[]> {
  const rows = await listLessonsWithRecording(
    db,
    and(eq(lessons.seriesId, seriesId), isLessonPublished),
  );
  return rows.map((row, index) => ({ ...row, order: index + 1 }));
}

export async function toStaffSeries(
  db: Database,
  rows: LessonSeriesRow[],
): Promise<SeriesSummary[]> {
  const ids = rows.map(({ id }) => id);
  const condition = inArray(lessonSeries.id, ids);
  return sortByIds(await listSeriesSummaries(db, condition), ids);
}

export async function toStaffLessons(
  db: Database,
  rows: LessonRow[],
): Promise<(LessonRow & Recording)[]> {
  const ids = rows.map(({ id }) => id);
  const condition = inArray(lessons.id, ids);
  return sortByIds(await listLessonsWithRecording(db, condition), ids);
}
