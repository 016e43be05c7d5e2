import { createInputArguments, runFfmpeg } from './ffmpeg.js';
import type { Probe, Stream } from './probe.js';

/** A file within this range is not worth the loss of another encoding. */
const FIT_LOUDNESS_LUFS = { min: -24, max: -11 };
const PHASE_SAMPLE_SEC = 120;
/** Independent channels have a sum and a difference of about the same loudness. */
const MIN_CANCELLATION_LU = 6;

/** The integrated loudness after `filters`, in LUFS. Decoding is about ten times faster than encoding. */
async function measureLoudness(
  { filePath }: Probe,
  { index }: Stream,
  filters: string[],
  signal: AbortSignal,
): Promise<number> {
  const log = await runFfmpeg(
    [
      ...['-v', 'info', ...createInputArguments(filePath)],
      ...['-map', `0:${index}`],
      ...['-af', [...filters, 'ebur128=framelog=verbose'].join()],
      ...['-f', 'null', '-'],
    ],
    { signal },
  );
  return Number([...log.matchAll(/ I: +(\S+) LUFS/g)].at(-1)?.[1]);
}

export async function hasFitLoudness(
  source: Probe,
  audio: Stream,
  signal: AbortSignal,
): Promise<boolean> {
  const loudness = await measureLoudness(source, audio, [], signal);
  return loudness >= FIT_LOUDNESS_LUFS.min && loudness <= FIT_LOUDNESS_LUFS.max;
}

/** A mixer's balanced output in a stereo input gives two channels whose sum is silent. */
export async function hasOppositePhases(
  source: Probe,
  audio: Stream,
  signal: AbortSignal,
): Promise<boolean> {
  if (audio.channels !== 2) return false;
  const measureMix = (mix: string): Promise<number> =>
    measureLoudness(
      source,
      audio,
      [`atrim=duration=${PHASE_SAMPLE_SEC}`, `pan=mono|c0=${mix}`],
      signal,
    );
  const sumLufs = await measureMix('c0+c1');
  const differenceLufs = await measureMix('c0-c1');
  return differenceLufs - sumLufs > MIN_CANCELLATION_LU;
}
