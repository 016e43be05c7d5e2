import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type JobHelpers,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Context } from '../context.js';
import { redactQueryError } from '../db/errors.js';
import { startHeartbeat } from '../features/jobQueue/heartbeat.js';
import type { Job } from './job.js';

const RESTART_DELAY_MS = 1000;

const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

export function getWorkerOptions({ pool, logger }: Context): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    // The metadata argument is dropped because it holds the job's payload.
    logger: new Logger(
      () => (level, message) => logger[LOG_METHODS[level]](message),
    ),
  };
}

export function createTaskList(
  context: Context,
  jobs: Job<unknown>[],
): TaskList {
  return Object.fromEntries(
    jobs.map((job) => [
      job.name,
      (payload: unknown, { abortSignal }: JobHelpers) =>
        job.run(context, payload, abortSignal).catch((error: unknown) => {
          // The worker logs and stores the error's message.
          throw redactQueryError(error);
        }),
    ]),
  );
}

export interface Worker {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/** Runs jobs until `signal` aborts, or rejects when the runner can no longer be trusted. */
async function runUntilAborted(
  context: Context,
  jobs: Job<unknown>[],
  signal: AbortSignal,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let stopHeartbeat = (): void => {};
  events.on('pool:create', ({ workerPool }) => {
    stopHeartbeat = startHeartbeat(context, workerPool.id);
  });
  // After either event, the runner may hold the lock of a job that it will never finish.
  const failure = new Promise<unknown>((resolve) => {
    events.on('pool:fatalError', ({ error }) => resolve(error));
    events.on('worker:getJob:error', ({ error }) => resolve(error));
  });
  const runner = await run({
    ...getWorkerOptions(context),
    events,
    concurrency: 3,
    pollInterval: 1000,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule, queueName }) =>
        schedule
          ? [{ task: name, match: schedule, options: { queueName } }]
          : [],
      ),
    ),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  const stopRunner = (): void => {
    runner
      .stop()
      .catch((error: unknown) =>
        context.logger.debug({ err: error }, 'runner already stopped'),
      );
  };
  if (signal.aborted) stopRunner();
  signal.addEventListener('abort', stopRunner);
  const error = await Promise.race([failure, runner.promise]);
  signal.removeEventListener('abort', stopRunner);
  stopHeartbeat();
  if (signal.aborted) return;
  stopRunner();
  throw error ?? new Error('runner stopped without a signal');
}

/** Replaces a failed runner with a new one. The heartbeats then unlock the jobs of the old one. */
export function startWorker(context: Context, jobs: Job<unknown>[]): Worker {
  const controller = new AbortController();

  async function superviseRunner(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        await runUntilAborted(context, jobs, controller.signal);
      } catch (error) {
        context.logger.warn({ err: error }, 'job runner failed, restarting');
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
