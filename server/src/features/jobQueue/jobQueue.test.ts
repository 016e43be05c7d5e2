import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.js';
import { addJob } from '../../jobs/job.js';
import { deleteFailedJobsJob } from './feature.js';
import { recordHeartbeat, unlockAbandonedJobs } from './heartbeat.js';

const server = setUpTestServer();

async function addLockedJob(workerId, lockAge) {
  await addJob(server.db, 'example', {}, { key: workerId });
  await server.pool.query(
    `update graphile_worker._private_jobs
     set locked_by = $1, locked_at = now() - $2::interval where key = $1`,
    [workerId, lockAge],
  );
}

async function listJobs() {
  const query = 'select key, locked_by from graphile_worker.jobs order by id';
  return (await server.pool.query(query)).rows;
}

it('unlocks only the old job of a worker that has no heartbeat', async () => {
  await addLockedJob('alive', '1 hour');
  await addLockedJob('starting', '0 seconds');
  await addLockedJob('killed', '1 hour');
  await recordHeartbeat(server.db, 'alive');

  await unlockAbandonedJobs(server.db);

  expect(await listJobs()).toEqual([
    { key: 'alive', locked_by: 'alive' },
    { key: 'starting', locked_by: 'starting' },
    { key: 'killed', locked_by: null },
  ]);
});

it('deletes only the jobs that have no attempt left', async () => {
  await addJob(server.db, 'example', {}, { key: 'failed' });
  await server.pool.query(
    'select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))',
  );
  await addJob(server.db, 'example', {}, { key: 'pending' });

  await deleteFailedJobsJob.run(server);

  expect(await listJobs()).toEqual([{ key: 'pending', locked_by: null }]);
});
