import { stat } from 'node:fs/promises';
import path from 'node:path';
import { FORMATS } from '../recordings.js';
import { createInputArguments, runFfmpeg, type RunOptions } from './ffmpeg.js';
import type { Probe, Stream } from './probe.js';

/** 25 MB an hour, less the container's index. */
const MAX_SPEECH_BIT_RATE = 53_000;
const TARGET_LOUDNESS_LUFS = -16;
/** A file within this range is not worth the loss of another encoding. */
const FIT_LOUDNESS_LUFS = { min: -24, max: -11 };
const AAC_PROFILES = ['LC', 'HE-AAC', 'HE-AACv2'];

export const REMOVE_METADATA_ARGUMENTS = [
  '-map_metadata',
  '-1',
  '-map_chapters',
  '-1',
];
export const INDEX_FIRST_ARGUMENTS = ['-movflags', '+faststart'];

export function isPlayableAac({
  codec_name,
  profile,
  channels,
  sample_rate = 0,
}: Stream): boolean {
  return (
    codec_name === 'aac' &&
    AAC_PROFILES.includes(profile) &&
    channels <= 2 &&
    sample_rate <= 48_000
  );
}

/** Decodes the whole stream, which is about ten times faster than encoding it. */
export async function hasFitLoudness(
  { filePath }: Probe,
  { index }: Stream,
  signal: AbortSignal,
): Promise<boolean> {
  const log = await runFfmpeg(
    [
      '-v',
      'info',
      ...createInputArguments(filePath),
      '-map',
      `0:${index}`,
      '-af',
      'ebur128=framelog=verbose',
      '-f',
      'null',
      '-',
    ],
    { signal },
  );
  const loudness = Number([...log.matchAll(/ I: +(\S+) LUFS/g)].at(-1)?.[1]);
  return loudness >= FIT_LOUDNESS_LUFS.min && loudness <= FIT_LOUDNESS_LUFS.max;
}

/** The silence that a video has before and after its sound is kept, so that both share one position. */
function createSpeechArguments({ video, durationSec }: Probe): string[] {
  const filters = [
    'aresample=async=1:first_pts=0',
    'aformat=channel_layouts=mono',
    `loudnorm=I=${TARGET_LOUDNESS_LUFS}:LRA=7:TP=-1.5`,
    'aresample=44100',
    'asetpts=N/SR/TB',
    ...(video && durationSec ? [`apad=whole_dur=${durationSec}`] : []),
  ];
  return ['-af', filters.join(), '-c:a', 'aac', '-b:a', '48k'];
}

const RECITATION_ARGUMENTS = [
  '-af',
  'aformat=channel_layouts=mono|stereo:sample_rates=44100|48000',
  '-c:a',
  'aac',
  '-b:a',
  '192k',
];

function spansWholeVideo(
  { durationSec = 0 }: Probe,
  { start_time = 0, duration = 0 }: Stream,
): boolean {
  return Math.abs(start_time) < 0.1 && durationSec - duration < 0.5;
}

async function isFitAudio(
  source: Probe,
  audio: Stream,
  isRecitation: boolean,
  signal: AbortSignal,
): Promise<boolean> {
  const isPlayable = source.video
    ? isPlayableAac(audio) && spansWholeVideo(source, audio)
    : isPlayableAac(audio) || audio.codec_name === 'mp3';
  if (!isPlayable || isRecitation) return isPlayable;
  return (
    (audio.bit_rate ?? Infinity) <= MAX_SPEECH_BIT_RATE &&
    hasFitLoudness(source, audio, signal)
  );
}

export interface AudioFile {
  fileName: string;
  contentType: string;
  sizeBytes: number;
}

/** Writes `audio` to `directory` without metadata: copied if it is fit, else encoded as AAC. That of a video is always M4A. */
export async function writeAudio(
  source: Probe,
  audio: Stream,
  directory: string,
  { isRecitation = false, ...options }: RunOptions & { isRecitation?: boolean },
): Promise<AudioFile> {
  const isFit = await isFitAudio(source, audio, isRecitation, options.signal);
  const isMp3 = isFit && audio.codec_name === 'mp3';
  const { fileName, contentType } = isMp3 ? FORMATS.mp3 : FORMATS.m4a;
  const encodingArguments = isRecitation
    ? RECITATION_ARGUMENTS
    : createSpeechArguments(source);
  const filePath = path.join(directory, fileName);
  await runFfmpeg(
    [
      ...createInputArguments(source.filePath),
      ...['-map', `0:${audio.index}`],
      ...(isFit ? ['-c:a', 'copy'] : encodingArguments),
      ...REMOVE_METADATA_ARGUMENTS,
      ...(isMp3 ? [] : INDEX_FIRST_ARGUMENTS),
      filePath,
    ],
    options,
  );
  return { fileName, contentType, sizeBytes: (await stat(filePath)).size };
}
