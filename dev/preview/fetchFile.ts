import {
  toRangeHeaders,
  TRANSFER_IDLE_TIMEOUT_MS,
  type TransferOptions,
} from '../../src/platform/fileSystem';

/** Rejects once no byte has arrived for `TRANSFER_IDLE_TIMEOUT_MS`, as a phone's transfer does. */
export async function fetchFile({
  url,
  range,
  signal,
  onProgress,
}: TransferOptions) {
  const idleController = new AbortController();
  const startIdleTimer = () =>
    setTimeout(() => idleController.abort(), TRANSFER_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  let receivedBytes = 0;
  try {
    const response = await fetch(url, {
      cache: 'no-store',
      headers: toRangeHeaders(range),
      signal: AbortSignal.any([
        idleController.signal,
        ...(signal ? [signal] : []),
      ]),
    });
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        receivedBytes += chunk.byteLength;
        onProgress?.(receivedBytes);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(
      response.body?.pipeThrough(progressStream),
      { headers: response.headers },
    ).blob();
    return { response, blob };
  } finally {
    clearTimeout(idleTimer);
  }
}
