import { stat } from 'node:fs/promises';
import path from 'node:path';
import { FORMATS } from '../recordings.js';
import { createInputArguments, runFfmpeg, type RunOptions } from './ffmpeg.js';
import { hasFitLoudness, hasOppositePhases } from './loudness.js';
import type { Probe, Stream } from './probe.js';

/** 25 MB an hour, less the container's index. */
const MAX_SPEECH_BIT_RATE = 53_000;
const TARGET_LOUDNESS_LUFS = -16;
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

/** The silence that a video has before and after its sound is kept, so that both share one position. */
async function createSpeechArguments(
  source: Probe,
  audio: Stream,
  signal: AbortSignal,
): Promise<string[]> {
  const { video, durationSec } = source;
  const filters = [
    'aresample=async=1:first_pts=0',
    (await hasOppositePhases(source, audio, signal))
      ? 'pan=mono|c0=c0'
      : 'aformat=channel_layouts=mono',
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
  let codecArguments = ['-c:a', 'copy'];
  if (!isFit) {
    codecArguments = isRecitation
      ? RECITATION_ARGUMENTS
      : await createSpeechArguments(source, audio, options.signal);
  }
  const filePath = path.join(directory, fileName);
  await runFfmpeg(
    [
      ...createInputArguments(source.filePath),
      ...['-map', `0:${audio.index}`],
      ...codecArguments,
      ...REMOVE_METADATA_ARGUMENTS,
      ...(isMp3 ? [] : INDEX_FIRST_ARGUMENTS),
      filePath,
    ],
    options,
  );
  return { fileName, contentType, sizeBytes: (await stat(filePath)).size };
}
