import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import {
  createOptionalTextSchema,
  createTextSchema,
} from '../../http/schemas.js';
import { recordingSchema } from '../media/recordings.js';
import { uploadedRecordingSchema } from '../media/uploadedRecordings.js';
import { coverTint, lessonStatus, teacherRole } from './tables.js';

export const teacherRoleSchema = z
  .enum(teacherRole.enumValues)
  .meta({ id: 'TeacherRole' });

export const lessonStatusSchema = z.enum(lessonStatus.enumValues);

const coverTintSchema = z.enum(coverTint.enumValues).meta({ id: 'Tint' });

const seriesFields = {
  title: z.string(),
  description: z.string(),
  teacherRole: teacherRoleSchema,
  teacherTitle: z.string(),
  tint: coverTintSchema,
  coverWord: z.string().nullable(),
  coverUrl: z.string().nullable(),
  episodeCount: z.int(),
  totalDurationSec: z.int(),
};

export const lessonSeriesSchema = z
  .object({ id: z.uuid(), ...seriesFields })
  .meta({ id: 'LessonSeries' });

export const lessonSchema = z
  .object({
    id: z.uuid(),
    seriesId: z.uuid(),
    /** From 1, among the published episodes. */
    order: z.int(),
    title: z.string(),
    notes: z.string(),
    ...recordingSchema.shape,
  })
  .meta({ id: 'Lesson' });

export const lessonSeriesDetailSchema = z
  .object({ id: z.uuid(), ...seriesFields, episodes: z.array(lessonSchema) })
  .meta({ id: 'LessonSeriesDetail' });

export type LessonSeries = z.infer<typeof lessonSeriesSchema>;
export type Lesson = z.infer<typeof lessonSchema>;

export const seriesInputSchema = z.object({
  title: createTextSchema(120),
  description: createTextSchema(2000),
  teacherRole: teacherRoleSchema,
  teacherTitle: createTextSchema(120),
  tint: coverTintSchema.default('green'),
  coverWord: createOptionalTextSchema(20),
  coverId: z.uuid().nullable().default(null),
  status: lessonStatusSchema.default('draft'),
});

export const staffSeriesSchema = editableRecordSchema
  .extend({
    ...seriesFields,
    coverId: z.uuid().nullable(),
    status: lessonStatusSchema,
    draftCount: z.int(),
  })
  .meta({ id: 'StaffLessonSeries' });

export const lessonInputSchema = z.object({
  seriesId: z.uuid(),
  title: createTextSchema(120),
  notes: createOptionalTextSchema(20_000).transform((notes) => notes ?? ''),
  mediaId: z.uuid('Ajoutez un fichier audio ou vidéo.'),
  status: lessonStatusSchema.default('draft'),
  shouldNotify: z.boolean().default(false),
});

export const staffLessonSchema = editableRecordSchema
  .extend({
    seriesId: z.uuid(),
    title: z.string(),
    notes: z.string(),
    mediaId: z
      .uuid()
      .describe('The latest upload, which may not be converted yet.'),
    playingMediaId: z
      .uuid()
      .nullable()
      .describe('The file that the app plays.'),
    status: lessonStatusSchema,
    shouldNotify: z.boolean(),
    notifiedAt: z.date().nullable(),
    receivedCount: z.int().nullable(),
    openingCount: z.int(),
    upload: z
      .union([uploadedRecordingSchema, z.null()])
      .describe(
        'The state of `mediaId`. Null once a failed upload is forgotten.',
      ),
  })
  .meta({ id: 'StaffLesson' });
