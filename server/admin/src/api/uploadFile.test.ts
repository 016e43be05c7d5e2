import { CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { uploadClient, uploadFile } from './uploadFile';

const IDLE_TIMEOUT_MS = 15_000;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('window', globalThis);
  vi.stubGlobal('localStorage', { getItem: () => null });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

/** Uploads an image through an adapter that stands in for the browser's XMLHttpRequest. */
async function startImageUpload() {
  let request: InternalAxiosRequestConfig | undefined;
  // On Node, axios defaults to a FormData class that refuses a File.
  uploadClient.defaults.env = { FormData };
  uploadClient.defaults.adapter = (config) =>
    new Promise((_resolve, reject) => {
      request = config;
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError()),
      );
    });
  const onError = vi.fn();
  uploadFile('/staff/media/images', new File(['x'], 'a.png')).catch(onError);
  await vi.advanceTimersByTimeAsync(0);

  function reportProgress(progress: number): void {
    request?.onUploadProgress?.({
      progress,
      loaded: 1,
      bytes: 1,
      lengthComputable: true,
    });
  }
  return { onError, reportProgress };
}

it('rejects an upload that sends nothing for the idle timeout', async () => {
  const { onError, reportProgress } = await startImageUpload();
  reportProgress(0.5);
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);

  expect(onError.mock.lastCall?.[0].message).toContain(
    'Le serveur ne répond pas.',
  );
});

it('restarts the idle timeout at each progress event', async () => {
  const { onError, reportProgress } = await startImageUpload();

  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  reportProgress(0.5);
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(onError).not.toHaveBeenCalled();
});

it('has no timeout once the whole file is sent', async () => {
  const { onError, reportProgress } = await startImageUpload();
  reportProgress(1);

  await vi.advanceTimersByTimeAsync(10 * IDLE_TIMEOUT_MS);

  expect(onError).not.toHaveBeenCalled();
});
