import { stat } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '../../../durations.js';
import { FORMATS } from '../recordings.js';
import type { MediaDescription } from '../storage.js';
import { writeAudio } from './audio.js';
import { ConversionError } from './ConversionError.js';
import { runWithTimeout, type RunOptions } from './ffmpeg.js';
import { probeRecording, type Probe } from './probe.js';
import { writePoster, writeVideo } from './video.js';

/** The part of a video's progress that its sound stands for. */
const AUDIO_SHARE = 0.2;
const MIN_COMPLETE_RATIO = 0.95;

interface ConversionOptions {
  isRecitation: boolean;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1, unless the source declares no duration. */
  onProgress: (fraction: number) => void;
}

/** Ten minutes, plus four times the recording: a small server encodes 4K more slowly than it plays. */
export function getTimeoutMs({ durationSec = 3600 }: Probe): number {
  return 10 * MINUTE_MS + 4 * durationSec * 1000;
}

/** The index of a truncated MP4 file still declares the whole duration, and ffmpeg stops without an error. */
function requireCompleteOutput(source: Probe, output: Probe): number {
  const expectedSec = source.isMp4
    ? ((source.video ?? source.audio)?.duration ?? 0)
    : 0;
  const actualSec = (output.video ?? output.audio)?.duration ?? 0;
  if (actualSec === 0 || actualSec + 1 < expectedSec * MIN_COMPLETE_RATIO) {
    throw new ConversionError(
      'damaged',
      `output lasts ${actualSec} s, expected ${expectedSec} s`,
    );
  }
  return Math.max(1, Math.round(output.durationSec ?? actualSec));
}

async function writeFiles(
  source: Probe,
  directory: string,
  { isRecitation, signal, onProgress }: ConversionOptions,
): Promise<MediaDescription> {
  const { audio, video, durationSec } = source;
  const createStepOptions = (start: number, end: number): RunOptions => ({
    signal,
    onTime(timeSec) {
      if (durationSec)
        onProgress(start + (end - start) * Math.min(1, timeSec / durationSec));
    },
  });

  const audioFile =
    audio &&
    (await writeAudio(source, audio, directory, {
      isRecitation,
      ...createStepOptions(0, video ? AUDIO_SHARE : 1),
    }));
  if (video)
    await writeVideo(
      source,
      video,
      directory,
      createStepOptions(AUDIO_SHARE, 1),
    );
  const format = audioFile && !video ? audioFile : FORMATS.mp4;
  const output = await probeRecording(path.join(directory, format.fileName));
  const description = {
    ...format,
    durationSec: requireCompleteOutput(source, output),
    sizeBytes: (await stat(output.filePath)).size,
  };
  if (!output.video) return { ...description, kind: 'audio' };

  return {
    ...description,
    kind: 'video',
    hasPoster: await writePoster(output, output.video, directory, signal),
    audioSizeBytes: audioFile?.sizeBytes,
  };
}

/** Writes to `directory` the files that phones play, and returns the values of their `media` row. */
export async function convertRecording(
  sourcePath: string,
  directory: string,
  options: ConversionOptions,
): Promise<MediaDescription> {
  const source = await probeRecording(sourcePath);
  return runWithTimeout(getTimeoutMs(source), options.signal, (signal) =>
    writeFiles(source, directory, { ...options, signal }),
  );
}
