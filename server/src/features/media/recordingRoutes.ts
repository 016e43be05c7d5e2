import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { MEBIBYTE, requireFile } from '../../http/uploads.js';
import {
  findRecording,
  recordingSchema,
  storeRecording,
  toRecording,
} from './recordings.js';

const staffRecordingSchema = recordingSchema
  .extend({ id: z.uuid() })
  .meta({ id: 'StaffRecording' });

export function registerRecordingRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'post',
    path: '/staff/media/recordings',
    summary: 'Upload an MP3, M4A or MP4 file',
    role: 'editor',
    upload: { maxBytes: 1024 * MEBIBYTE },
    response: staffRecordingSchema,
    status: 201,
    async handle({ db, config, file }) {
      const filePath = requireFile(file).path;
      const row = await storeRecording({ db, config }, filePath, 'move');
      return { id: row.id, ...toRecording(row) };
    },
  });

  addRoute({
    method: 'get',
    path: '/staff/media/recordings/{id}',
    summary: 'Describe an audio or video file',
    role: 'editor',
    params: idParamsSchema,
    response: staffRecordingSchema,
    async handle({ db, params: { id } }) {
      const recording = await findRecording(db, id);
      if (!recording) throw createNotFoundError();
      return { id, ...recording };
    },
  });
}
