import path from 'node:path';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { invalidateCache } from '../../../http/responseCache.js';
import { addJob, type Job } from '../../../jobs/job.js';
import { getPublicMediaDirectory } from '../storage.js';
import { media, type Media } from '../tables.js';
import { writeAudio } from './audio.js';
import { ConversionError } from './ConversionError.js';
import { CONVERSION_QUEUE_NAME } from './conversionJob.js';
import { getTimeoutMs } from './convertRecording.js';
import { runWithTimeout } from './ffmpeg.js';
import { probeRecording } from './probe.js';
import { writePoster } from './video.js';

/** After every upload that waits in the same queue. */
const BACKFILL_PRIORITY = 10;

type VideoExtras = Pick<Media, 'hasPoster' | 'audioSizeBytes'>;

async function writeVideoExtras(
  filePath: string,
  shutdown?: AbortSignal,
): Promise<VideoExtras> {
  const directory = path.dirname(filePath);
  const source = await probeRecording(filePath);
  return runWithTimeout(getTimeoutMs(source), shutdown, async (signal) => {
    const audioFile =
      source.audio &&
      (await writeAudio(source, source.audio, directory, { signal }));
    return {
      hasPoster: source.video
        ? await writePoster(source, source.video, directory, signal)
        : false,
      audioSizeBytes: audioFile?.sizeBytes ?? null,
    };
  });
}

/**
 * Gives a poster and an audio rendition to one video that was stored without a conversion, and leaves
 * its file as it is. Returns false when there is no such video, or when the server cannot convert now.
 */
export async function backfillNextVideo(
  { db, config, logger }: Context,
  signal?: AbortSignal,
): Promise<boolean> {
  const [video] = await db
    .select()
    .from(media)
    .where(and(eq(media.kind, 'video'), isNull(media.hasPoster)))
    .limit(1);
  if (!video) return false;
  let extras: VideoExtras = { hasPoster: false, audioSizeBytes: null };
  try {
    extras = await writeVideoExtras(
      path.join(getPublicMediaDirectory(config), video.id, video.fileName),
      signal,
    );
  } catch (error) {
    if (!(error instanceof ConversionError)) throw error;
    logger.warn(
      { reason: error.message, mediaId: video.id },
      'video left without a poster and an audio rendition',
    );
    if (['ffmpegMissing', 'diskFull'].includes(error.failureCause))
      return false;
  }
  await db.update(media).set(extras).where(eq(media.id, video.id));
  return true;
}

export function createVideoBackfillJob(cacheTopics: string[]): Job {
  const job: Job = {
    name: 'backfillVideo',
    schedule: '15 * * * *',
    queueName: CONVERSION_QUEUE_NAME,
    async run(context, _payload, signal) {
      if (!(await backfillNextVideo(context, signal))) return;
      await invalidateCache(context.db, cacheTopics);
      await addJob(context.db, job, undefined, { priority: BACKFILL_PRIORITY });
    },
  };
  return job;
}
