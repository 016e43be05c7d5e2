import { createHttpError, type ErrorBody } from './errors';
import { sendWithSession } from './sessionRenewal';

export const TIMEOUT_MS = 15_000;

/** The timeout ends with the response's headers, so that a download may take longer. */
export async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const response = await fetch(request, { signal: controller.signal })
    .catch(() => Promise.reject(createHttpError()))
    .finally(() => clearTimeout(timer));
  if (response.ok) return response;
  const body: ErrorBody = await response.json().catch(() => ({}));
  throw createHttpError(response.status, body);
}

/** `fetch` with the session's token. It rejects with an `HttpError` unless the status is 2xx. */
export function sendRequest(request: Request): Promise<Response> {
  return sendWithSession((headers) =>
    fetchWithTimeout(
      new Request(request.clone(), {
        headers: { ...Object.fromEntries(request.headers), ...headers },
      }),
    ),
  );
}

/** Calls a route whose path is known only at run time. Other routes go through `api`. */
export async function requestJson<Result>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Result> {
  const response = await sendRequest(
    new Request(path, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    }),
  );
  return response.status === 204 ? (undefined as Result) : response.json();
}
