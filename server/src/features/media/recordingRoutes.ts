import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { requireRow } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { MEBIBYTE, requireFile } from '../../http/uploads.js';
import { deleteConversion } from './conversion/conversionJob.js';
import {
  acceptRecording,
  findUploadedRecordings,
  uploadedRecordingSchema,
  type UploadedRecording,
} from './uploadedRecordings.js';

async function getUploadedRecording(
  db: Database,
  id: string,
): Promise<UploadedRecording> {
  return requireRow([...(await findUploadedRecordings(db, [id])).values()]);
}

export function registerRecordingRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'post',
    path: '/staff/media/recordings',
    summary: 'Upload an audio or video file, and queue its conversion',
    role: 'editor',
    query: z.object({
      isRecitation: z
        .stringbool()
        .default(false)
        .describe('Keeps the loudness and the quality.'),
    }),
    upload: { maxBytes: 1024 * MEBIBYTE },
    response: uploadedRecordingSchema,
    status: 201,
    async handle({ db, config, query, file }) {
      const id = await acceptRecording(
        { db, config },
        requireFile(file).path,
        query.isRecitation,
      );
      return getUploadedRecording(db, id);
    },
  });

  addRoute({
    method: 'get',
    path: '/staff/media/recordings/{id}',
    summary: 'Describe a recording, or the progress of its conversion',
    role: 'editor',
    params: idParamsSchema,
    response: uploadedRecordingSchema,
    handle: ({ db, params }) => getUploadedRecording(db, params.id),
  });

  addRoute({
    method: 'delete',
    path: '/staff/media/recordings/{id}/conversion',
    summary: 'Cancel the conversion of an upload, unless it has ended',
    role: 'editor',
    params: idParamsSchema,
    async handle({ db, params }) {
      await db.transaction((transaction) =>
        deleteConversion(transaction, params.id),
      );
    },
  });
}
