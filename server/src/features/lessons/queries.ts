import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sortByIds } from '../../db/sortByIds.js';
import { getImageUrls } from '../media/images.js';
import { toRecording } from '../media/recordings.js';
import { media } from '../media/tables.js';
import {
  findUploadedRecordings,
  type UploadedRecording,
} from '../media/uploadedRecordings.js';
import type { Lesson, LessonSeries } from './schemas.js';
import {
  lessons,
  lessonSeries,
  type LessonRow,
  type LessonSeriesRow,
} from './tables.js';

type SeriesSummary = LessonSeriesRow & LessonSeries & { draftCount: number };

type StaffLesson = LessonRow & {
  playingMediaId: string | null;
  upload: UploadedRecording | null;
};

const isLessonPublished = eq(lessons.status, 'published');

/** `episodeCount` and `totalDurationSec` cover the published episodes that have a file. */
async function listSeriesSummaries(
  db: Database,
  condition: SQL | undefined,
): Promise<SeriesSummary[]> {
  const rows = await db
    .select({
      ...getTableColumns(lessonSeries),
      episodeCount: sql<number>`(count(*) filter (where ${isLessonPublished} and ${lessons.mediaId} is not null))::int`,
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
  const rows = await db
    .select()
    .from(lessons)
    .innerJoin(media, eq(media.id, lessons.mediaId))
    .where(and(eq(lessons.seriesId, seriesId), isLessonPublished))
    .orderBy(lessons.position, lessons.id);
  return rows.map((row, index) => ({
    ...row.lessons,
    ...toRecording(row.media),
    order: index + 1,
  }));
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
): Promise<StaffLesson[]> {
  const records = rows.map((row) => ({
    ...row,
    mediaId: row.pendingMediaId ?? row.mediaId,
    playingMediaId: row.mediaId,
  }));
  const uploads = await findUploadedRecordings(
    db,
    records.flatMap(({ mediaId }) => mediaId ?? []),
  );
  return records.map((record) => ({
    ...record,
    upload: uploads.get(record.mediaId ?? '') ?? null,
  }));
}
