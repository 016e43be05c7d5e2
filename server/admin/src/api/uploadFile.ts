import axios, { type AxiosError } from 'axios';
import type { Schemas } from './client';
import { createHttpError, type ErrorBody } from './errors';
import { TIMEOUT_MS } from './sendRequest';
import { sendWithSession } from './sessionRenewal';

interface UploadResponses {
  '/staff/media/images': Schemas['UploadedImage'];
  '/staff/media/recordings': Schemas['UploadedRecording'];
}

interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  query?: object;
}

/** `fetch` reports no upload progress, so uploads use XMLHttpRequest, through axios. */
export const uploadClient = axios.create();

async function postFile<Result>(
  path: string,
  file: File,
  headers: Record<string, string>,
  { onProgress, signal, query }: UploadOptions,
): Promise<Result> {
  const idleController = new AbortController();
  let idleTimer: number | undefined;

  function reportProgress(fraction: number): void {
    clearTimeout(idleTimer);
    if (fraction < 1) {
      idleTimer = window.setTimeout(() => idleController.abort(), TIMEOUT_MS);
    }
    onProgress?.(fraction);
  }

  reportProgress(0);
  try {
    const response = await uploadClient.postForm<Result>(
      path,
      { file },
      {
        headers,
        params: query,
        signal: signal
          ? AbortSignal.any([signal, idleController.signal])
          : idleController.signal,
        onUploadProgress: ({ progress = 0 }) => reportProgress(progress),
      },
    );
    return response.data;
  } catch (error) {
    const { response } = error as AxiosError<ErrorBody>;
    throw createHttpError(response?.status, response?.data);
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Rejects once no byte has left for `TIMEOUT_MS`. The server's inspection of the file has no timeout. */
export function uploadFile<Path extends keyof UploadResponses>(
  path: Path,
  file: File,
  options: UploadOptions = {},
): Promise<UploadResponses[Path]> {
  return sendWithSession((headers) => postFile(path, file, headers, options));
}
