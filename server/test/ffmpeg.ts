import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

/** Tests that convert are skipped without ffmpeg, except in CI, where they then fail. */
export const shouldSkipConversion =
  !process.env.CI && spawnSync('ffmpeg', ['-version']).status !== 0;

export const TONE = '-f lavfi -i sine=duration=2';
export const PICTURE = '-f lavfi -i testsrc2=duration=2:size=320x180:rate=10';

/** The ffmpeg arguments that make each kind of file that teachers send. */
export const SAMPLES = {
  'whatsapp.opus': `${TONE} -c:a libopus -b:a 16k`,
  'recorder.wav': `${TONE} -ac 2`,
  'recorder.aac': `${TONE} -c:a aac -b:a 96k`,
  'lossless.m4a': `${TONE} -c:a alac`,
  'iphone.mov': `${PICTURE} ${TONE} -c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1 -pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc`,
  'part2.mp4': `${PICTURE} ${TONE} -c:v mpeg4`,
  'chroma444.mp4': `${PICTURE} ${TONE} -c:v libx264 -pix_fmt yuv444p`,
};

/** `argumentText` is split on spaces. Resolves to ffmpeg's output and log. */
export function runTestFfmpeg(
  argumentText: string,
  ...lastArguments: string[]
): Promise<{ stdout: string; stderr: string }> {
  return runFile('ffmpeg', [
    '-y',
    ...argumentText.split(' '),
    ...lastArguments,
  ]);
}

/** Returns the bytes of the file that ffmpeg writes for `argumentText`, in the format of `fileName`. */
export async function generateRecording(
  fileName: string,
  argumentText: string,
): Promise<Buffer> {
  const filePath = path.join(tmpdir(), `oulfa-${randomUUID()}-${fileName}`);
  await runTestFfmpeg(argumentText, filePath);
  return readFile(filePath).finally(() => rm(filePath));
}

/** `location` is a path or an address. */
export async function runFfprobe(location: string): Promise<unknown> {
  const { stdout } = await runFile('ffprobe', [
    '-v',
    'error',
    '-of',
    'json',
    '-show_format',
    '-show_streams',
    location,
  ]);
  return JSON.parse(stdout);
}
