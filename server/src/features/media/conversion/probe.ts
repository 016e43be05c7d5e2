import { z } from 'zod';
import { ConversionError } from './ConversionError.js';
import { createInputArguments, runProgram, runWithTimeout } from './ffmpeg.js';

const PROBE_TIMEOUT_MS = 30_000;

/** ffprobe writes most numbers as strings, and omits those that a format does not declare. */
const numberSchema = z.coerce.number().optional().catch(undefined);

/** Such as `30000/1001` or `4:3`. */
const ratioSchema = z
  .string()
  .transform((text) => {
    const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
    return numerator > 0 && denominator > 0
      ? numerator / denominator
      : undefined;
  })
  .optional();

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().default(''),
  profile: z.string().default(''),
  bit_rate: numberSchema,
  start_time: numberSchema,
  duration: numberSchema,
  channels: z.int().default(0),
  sample_rate: numberSchema,
  width: z.int().default(0),
  height: z.int().default(0),
  pix_fmt: z.string().optional(),
  field_order: z.string().default('progressive'),
  color_transfer: z.string().default(''),
  avg_frame_rate: ratioSchema,
  sample_aspect_ratio: ratioSchema,
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: numberSchema })).default([]),
});

const outputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    duration: numberSchema,
    bit_rate: numberSchema,
  }),
});

export type Stream = z.output<typeof streamSchema>;

export interface Probe {
  filePath: string;
  isMp4: boolean;
  /** Some formats, such as a browser's WebM, declare none. */
  durationSec: number | undefined;
  audio: Stream | undefined;
  video: Stream | undefined;
}

/** Describes a recording from its content, or throws a `ConversionError`. */
export async function probeRecording(filePath: string): Promise<Probe> {
  const lines: string[] = [];
  await runWithTimeout(PROBE_TIMEOUT_MS, undefined, (signal) =>
    runProgram(
      'ffprobe',
      [
        '-of',
        'json',
        '-show_format',
        '-show_streams',
        ...createInputArguments(filePath),
      ],
      signal,
      (line) => lines.push(line),
    ),
  );
  const { streams, format } = outputSchema.parse(JSON.parse(lines.join('')));
  // An iPhone's spatial audio is a second track, which ffmpeg may not know.
  const findStream = (type: string): Stream | undefined => {
    const stream = streams.find(
      ({ codec_type, codec_name, disposition }) =>
        codec_type === type && codec_name && !disposition.attached_pic,
    );
    return (
      stream && { ...stream, bit_rate: stream.bit_rate ?? format.bit_rate }
    );
  };
  const audio = findStream('audio');
  const video = findStream('video');
  if (!audio && !video)
    throw new ConversionError('unsupported', 'no audio or video stream');
  return {
    filePath,
    isMp4: format.format_name.includes('mp4'),
    durationSec: format.duration,
    audio,
    video,
  };
}
