import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Context } from '../context.js';
import { unwrapQueryError } from '../db/errors.js';
import type { Job } from './job.js';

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
      (payload: unknown) =>
        job.run(context, payload).catch((error: unknown) => {
          // The worker logs and stores the error's message.
          throw unwrapQueryError(error);
        }),
    ]),
  );
}

export function startWorker(
  context: Context,
  jobs: Job<unknown>[],
): Promise<Runner> {
  return run({
    ...getWorkerOptions(context),
    concurrency: 3,
    pollInterval: 1000,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule }] : [],
      ),
    ),
  });
}
