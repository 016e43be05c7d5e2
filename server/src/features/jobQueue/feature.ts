import { sql } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import type { Feature } from '../feature.js';

/** graphile-worker keeps a job that has no attempt left, and its payload can hold an e-mail address. */
export const deleteFailedJobsJob: Job = {
  name: 'deleteFailedJobs',
  schedule: '15 4 * * *',
  async run({ db }) {
    await db.execute(sql`
      select from graphile_worker.complete_jobs(
        array(select id from graphile_worker.jobs where attempts >= max_attempts))`);
  },
};

export const jobQueueFeature: Feature = { jobs: [deleteFailedJobsJob] };
