import { fetchFile } from './fetchFile';

let body;
let onRejected;

/** Starts a transfer whose headers arrive at once, and whose bytes the test sends through `body`. */
function startTransfer() {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, { signal }) => {
    const stream = new ReadableStream({
      start: (controller) => void (body = controller),
    });
    signal.addEventListener('abort', () => body.error(signal.reason));
    return new Response(stream);
  });
  onRejected = jest.fn();
  return fetchFile({ url: 'https://api.oulfa.test/a', path: 'a' }).catch(
    onRejected,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('fails after 15 seconds without a byte', async () => {
  void startTransfer();

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});

it('fails 15 seconds after the last byte', async () => {
  void startTransfer();
  await jest.advanceTimersByTimeAsync(10_000);
  body.enqueue(new Uint8Array(1));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});

it('completes a slow transfer that takes more than 15 seconds', async () => {
  const transfer = startTransfer();

  for (let byteCount = 0; byteCount < 3; byteCount += 1) {
    await jest.advanceTimersByTimeAsync(14_000);
    body.enqueue(new Uint8Array(1));
  }
  body.close();

  expect((await transfer).blob.size).toBe(3);
});
