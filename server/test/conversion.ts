import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import type { Recording } from '../src/features/media/recordings.js';
import { getPublicMediaDirectory } from '../src/features/media/storage.js';
import {
  generateRecording,
  PICTURE,
  runTestFfmpeg,
  SAMPLES,
  TONE,
} from './ffmpeg.js';
import { readUploadedRecording, uploadRecording } from './recordings.js';
import type { TestServer } from './testServer.js';

export const FIT_VIDEO = `${PICTURE} ${TONE} -c:v libx264 -pix_fmt yuv420p -b:a 128k`;
export const AAC_STREAM = { codec_name: 'aac', profile: 'LC' };

export function getMediaFilePath(
  { config }: TestServer,
  mediaUrl: string,
): string {
  return path.join(
    getPublicMediaDirectory(config),
    mediaUrl.replace('/media/', ''),
  );
}

/** Returns the recording, with the paths of its source and of its converted file. */
export async function convertSample(
  server: TestServer,
  fileName: string,
  argumentText = SAMPLES[fileName as keyof typeof SAMPLES],
  query = {},
): Promise<Recording & { sourcePath: string; filePath: string }> {
  const content = await generateRecording(fileName, argumentText);
  const sourcePath = path.join(server.config.mediaDirectory, fileName);
  await writeFile(sourcePath, content);
  const upload = await uploadRecording(server, content, query);
  await server.runJobs();
  const { id } = upload.body as { id: string };
  const recording = (await readUploadedRecording(server, id)) as Recording;
  expect(recording).toMatchObject({ status: 'ready' });
  return {
    ...recording,
    sourcePath,
    filePath: getMediaFilePath(server, recording.mediaUrl),
  };
}

export async function hashPackets(filePath: string): Promise<string> {
  const { stdout } = await runTestFfmpeg(
    '-i',
    filePath,
    ...'-map 0 -c copy -f streamhash -'.split(' '),
  );
  return stdout;
}
