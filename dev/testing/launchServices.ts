/// <reference types="jest" />
import {
  createTestServices,
  type TestOptions,
  type TestServices,
} from './createTestServices';

export async function launchServices(
  options?: TestOptions,
): Promise<TestServices> {
  const testServices = createTestServices(options);
  await testServices.services.waitUntilLoaded();
  return testServices;
}

/** The options of a new process that finds what `previous` has stored. */
export function getRestartOptions(previous: TestServices): TestOptions {
  const { storage, secureStorage } = previous.adapters;
  return {
    adapters: { storage, secureStorage },
    handlers: previous.server.handlers,
    deviceState: { isOnline: previous.device.getState().isOnline },
  };
}

/** Resolves once the pending promise callbacks have run. It needs Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}
