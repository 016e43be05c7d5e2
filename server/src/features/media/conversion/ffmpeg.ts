import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { ConversionError } from './ConversionError.js';

/** No playlist format is listed, because a playlist makes ffmpeg open other files. */
const INPUT_FORMATS =
  'mov,mp3,aac,wav,ogg,flac,amr,caf,aiff,asf,matroska,avi,mpeg,mpegts,flv';
/** What ffmpeg exits with after SIGINT or SIGTERM. */
const SIGNAL_EXIT_CODE = 255;
const MAX_LOG_LENGTH = 2000;

export interface RunOptions {
  /** Kills the program, which then rejects with the signal's reason. */
  signal: AbortSignal;
  /** Receives the time in the recording that ffmpeg has reached. */
  onTime?: (timeSec: number) => void;
}

/** Opens `filePath` as a local file of a known format, whatever its content refers to. */
export function createInputArguments(filePath: string): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    INPUT_FORMATS,
    '-i',
    `file:${filePath}`,
  ];
}

/** Resolves to the end of the program's log. An error other than `ConversionError` is worth a retry. */
export async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  signal: AbortSignal,
  onLine: (line: string) => void,
): Promise<string> {
  signal.throwIfAborted();
  const child = spawn(
    program,
    ['-hide_banner', '-v', 'error', ...programArguments],
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  // The API keeps the processor whenever it needs it.
  if (child.pid)
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const killChild = (): boolean => child.kill('SIGKILL');
  signal.addEventListener('abort', killChild);
  let log = '';
  child.stderr.on('data', (chunk: Buffer) => {
    log = (log + chunk.toString()).slice(-MAX_LOG_LENGTH);
  });
  createInterface(child.stdout).on('line', onLine);

  await once(child, 'close')
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT'
        ? new ConversionError('ffmpegMissing', `${program} is not on PATH`)
        : error;
    })
    .finally(() => signal.removeEventListener('abort', killChild));
  signal.throwIfAborted();
  if (child.exitCode === null || child.exitCode === SIGNAL_EXIT_CODE) {
    throw new Error(
      `${program} was killed by ${child.signalCode ?? 'a signal'}`,
    );
  }
  // ffmpeg 5 exits with 0 when only its last write fails.
  if (/No space left|quota exceeded/.test(log))
    throw new ConversionError('diskFull', log);
  if (child.exitCode !== 0) {
    throw new ConversionError(
      program === 'ffprobe' ? 'unsupported' : 'encodingFailed',
      log,
    );
  }
  return log;
}

export function runFfmpeg(
  programArguments: string[],
  { signal, onTime }: RunOptions,
): Promise<string> {
  const commonArguments = ['-nostdin', '-y', '-nostats', '-progress', 'pipe:1'];
  return runProgram(
    'ffmpeg',
    [...commonArguments, ...programArguments],
    signal,
    (line) => {
      const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
      if (microseconds) onTime?.(Number(microseconds) / 1e6);
    },
  );
}

/** Runs `task` with a signal that aborts with `signal`, or with a `ConversionError` after `timeoutMs`. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  signal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(
    () =>
      controller.abort(new ConversionError('timeout', `after ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    return await task(
      signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
    );
  } finally {
    clearTimeout(timer);
  }
}
