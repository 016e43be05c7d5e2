import path from 'node:path';
import type { Context } from '../src/context.js';
import { storeRecording } from '../src/features/media/recordings.js';
import type { Media } from '../src/features/media/tables.js';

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
