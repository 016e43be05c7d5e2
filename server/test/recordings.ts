import path from 'node:path';
import type { Test } from 'supertest';
import type { Context } from '../src/context.js';
import { storeRecording } from '../src/features/media/recordings.js';
import type { Media } from '../src/features/media/tables.js';
import { createSignedInUser } from './factories.js';
import type { TestServer } from './testServer.js';

/** The audio fixtures last 2 s. The picture of `video.mp4` lasts 3 s, and its sound 2 s. */
export function getFixturePath(fileName: string): string {
  return path.join(import.meta.dirname, 'fixtures', fileName);
}

export function createRecording(
  context: Context,
  fileName = 'audio.mp3',
): Promise<Media> {
  return storeRecording(context, getFixturePath(fileName));
}

/** Resolves to the response of the upload. No job has run yet. */
export async function uploadRecording(
  server: TestServer,
  content: Buffer,
  query = {},
): Promise<Awaited<Test>> {
  const { headers } = await createSignedInUser(server, 'editor');
  return server.request
    .post('/staff/media/recordings')
    .query(query)
    .set(headers)
    .attach('file', content, 'Cours n°1.txt');
}

export async function readUploadedRecording(
  server: TestServer,
  id: string,
): Promise<unknown> {
  const { headers } = await createSignedInUser(server, 'editor');
  return (
    await server.request.get(`/staff/media/recordings/${id}`).set(headers)
  ).body;
}
