import type { Context } from '../src/context.js';
import { getOnlyRow } from '../src/db/database.js';
import {
  lessons,
  lessonSeries,
  type LessonRow,
  type LessonSeriesRow,
} from '../src/features/lessons/tables.js';
import { createRecording } from './recordings.js';

export const SERIES_FIELDS = {
  title: 'Apprendre la prière',
  description: 'Pas à pas.',
  teacherRole: 'imam',
  teacherTitle: 'Diplômé en jurisprudence',
  tint: 'green',
  status: 'published',
} as const;

export async function createSeries(
  { db }: Context,
  overrides: Partial<LessonSeriesRow> = {},
): Promise<LessonSeriesRow> {
  return getOnlyRow(
    await db
      .insert(lessonSeries)
      .values({ ...SERIES_FIELDS, position: 1, ...overrides })
      .returning(),
  );
}

export async function createLesson(
  context: Context,
  seriesId: string,
  overrides: Partial<LessonRow> = {},
): Promise<LessonRow> {
  return getOnlyRow(
    await context.db
      .insert(lessons)
      .values({
        seriesId,
        position: 1,
        title: 'Les ablutions',
        mediaId: overrides.mediaId ?? (await createRecording(context)).id,
        status: 'published',
        ...overrides,
      })
      .returning(),
  );
}
