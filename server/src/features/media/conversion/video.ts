import { existsSync } from 'node:fs';
import path from 'node:path';
import { FORMATS, POSTER_FILE_NAME } from '../recordings.js';
import {
  INDEX_FIRST_ARGUMENTS,
  isPlayableAac,
  REMOVE_METADATA_ARGUMENTS,
} from './audio.js';
import { createInputArguments, runFfmpeg, type RunOptions } from './ffmpeg.js';
import { hasFitLoudness } from './loudness.js';
import type { Probe, Stream } from './probe.js';

const MAX_LONG_SIDE = 1280;
const MAX_SHORT_SIDE = 720;
const MAX_FIT_BIT_RATE = 3_000_000;
const MAX_FIT_FRAME_RATE = 60;
const H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const POSTER_TIME_SEC = 5;

/** Without it, the HDR video of a recent phone looks washed out. */
const TONE_MAPPING_FILTERS = [
  // Both HDR standards use BT.2020, which an editing app may leave undeclared.
  'setparams=color_primaries=bt2020:colorspace=bt2020nc',
  'zscale=t=linear:npl=100',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=hable:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
];

const H264_ARGUMENTS = [
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '26'],
  ...['-maxrate', '1500k', '-bufsize', '3000k', '-fpsmax', '30'],
];

function getRotation({ side_data_list }: Stream): number {
  return side_data_list.find(({ rotation }) => rotation)?.rotation ?? 0;
}

/** The upright size in square pixels, reduced to 720p. H.264 needs even sides. */
function getOutputSize(video: Stream): { width: number; height: number } {
  const sides = [video.width * (video.sample_aspect_ratio ?? 1), video.height];
  if (Math.abs(getRotation(video)) % 180 === 90) sides.reverse();
  const scale = Math.min(
    1,
    MAX_LONG_SIDE / Math.max(...sides),
    MAX_SHORT_SIDE / Math.min(...sides),
  );
  const [width = 0, height = 0] = sides.map((side) =>
    Math.max(2, 2 * Math.round((side * scale) / 2)),
  );
  return { width, height };
}

function isInterlaced({ field_order }: Stream): boolean {
  return !['progressive', 'unknown'].includes(field_order);
}

function isFitVideo(video: Stream): boolean {
  const { width, height } = getOutputSize(video);
  return (
    video.codec_name === 'h264' &&
    H264_PROFILES.includes(video.profile) &&
    ['yuv420p', 'yuvj420p'].includes(video.pix_fmt ?? '') &&
    !isInterlaced(video) &&
    !HDR_TRANSFERS.includes(video.color_transfer) &&
    getRotation(video) === 0 &&
    width === video.width &&
    height === video.height &&
    (video.avg_frame_rate ?? Infinity) <= MAX_FIT_FRAME_RATE &&
    (video.bit_rate ?? Infinity) <= MAX_FIT_BIT_RATE
  );
}

/** ffmpeg applies the rotation before these filters. */
function listPictureFilters(video: Stream): string[] {
  const { width, height } = getOutputSize(video);
  return [
    ...(isInterlaced(video) ? ['yadif'] : []),
    `scale=${width}:${height}`,
    'setsar=1',
    ...(HDR_TRANSFERS.includes(video.color_transfer)
      ? TONE_MAPPING_FILTERS
      : []),
  ];
}

/** Writes the MP4 file. Unless the whole source is fit, its sound is the rendition that `directory` holds. */
export async function writeVideo(
  source: Probe,
  video: Stream,
  directory: string,
  options: RunOptions,
): Promise<void> {
  const { audio } = source;
  const isFit = source.isMp4 && isFitVideo(video);
  const keepsAudio =
    isFit &&
    audio &&
    isPlayableAac(audio) &&
    (await hasFitLoudness(source, audio, options.signal));
  const renditionPath = path.join(directory, FORMATS.m4a.fileName);
  const pictureFilters = [...listPictureFilters(video), 'format=yuv420p'];
  await runFfmpeg(
    [
      ...createInputArguments(source.filePath),
      ...(audio && !keepsAudio ? createInputArguments(renditionPath) : []),
      ...['-map', `0:${video.index}`],
      ...(isFit
        ? ['-c:v', 'copy']
        : ['-vf', pictureFilters.join(), ...H264_ARGUMENTS]),
      ...(audio
        ? ['-map', keepsAudio ? `0:${audio.index}` : '1:a', '-c:a', 'copy']
        : []),
      ...REMOVE_METADATA_ARGUMENTS,
      ...INDEX_FIRST_ARGUMENTS,
      path.join(directory, FORMATS.mp4.fileName),
    ],
    options,
  );
}

/** Skips the first seconds, which are often black, unless no frame follows. Returns whether it found one. */
export async function writePoster(
  source: Probe,
  video: Stream,
  directory: string,
  signal: AbortSignal,
): Promise<boolean> {
  const filePath = path.join(directory, POSTER_FILE_NAME);
  const preferredTimeSec = Math.min(
    POSTER_TIME_SEC,
    Math.floor((video.duration ?? 0) / 2),
  );
  for (const timeSec of [preferredTimeSec, 0]) {
    await runFfmpeg(
      [
        ...['-ss', String(timeSec), ...createInputArguments(source.filePath)],
        ...[
          '-map',
          `0:${video.index}`,
          '-vf',
          listPictureFilters(video).join(),
        ],
        ...['-frames:v', '1', '-q:v', '4', '-update', '1', filePath],
      ],
      { signal },
    );
    if (existsSync(filePath)) return true;
  }
  return false;
}
