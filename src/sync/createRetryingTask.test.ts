import { AppState } from 'react-native';
import { createDeferred } from '../../dev/testing/createDeferred';
import {
  flushPromises,
  launchServices,
} from '../../dev/testing/launchServices';
import { OfflineError } from '../services/api/ApiError';
import { createRetryingTask } from './createRetryingTask';

async function startTask(run) {
  const { services, device } = await launchServices();
  const task = createRetryingTask(services, run);
  services.lifecycle.start();
  await flushPromises();
  return { task, device };
}

function createFailingRun() {
  return jest.fn(() => Promise.reject(new OfflineError('unreachable')));
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

it('doubles the retry delay, up to 5 minutes', async () => {
  const times = [];
  await startTask(async () => {
    times.push(Date.now());
    throw new OfflineError('unreachable');
  });

  await jest.advanceTimersByTimeAsync(1_200_000);

  const limitsSec = [2, 4, 8, 16, 32, 64, 128, 256, 300, 300];
  limitsSec.forEach((limitSec, index) => {
    const delaySec = (times[index + 1] - times[index]) / 1000;
    expect(delaySec).toBeGreaterThanOrEqual(limitSec * 0.74);
    expect(delaySec).toBeLessThanOrEqual(limitSec);
  });
});

it('runs at once on resume', async () => {
  const run = createFailingRun();
  await startTask(run);

  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener('active');
  }
  await flushPromises();

  expect(run).toHaveBeenCalledTimes(2);
});

it('does not retry while offline', async () => {
  const run = createFailingRun();
  const { device } = await startTask(run);

  device.setState({ isOnline: false });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(run).toHaveBeenCalledTimes(1);
});

it('merges the requests made during a run into one more run', async () => {
  const firstRun = createDeferred();
  const run = jest.fn(() => firstRun.promise);
  const { task } = await startTask(run);

  const requests = [task.run(), task.run()];
  firstRun.resolve();
  await Promise.all(requests);

  expect(run).toHaveBeenCalledTimes(2);
});
