import axios, { type AxiosError } from 'axios';
import { HttpError } from 'react-admin';
import type { components, paths } from './schema.generated';
import { readSession } from './session';

export type Schemas = components['schemas'];

const TIMEOUT_MS = 15_000;

export const httpClient = axios.create({ timeout: TIMEOUT_MS });

httpClient.interceptors.request.use((request) => {
  const session = readSession();
  if (session) request.headers.Authorization = `Bearer ${session.token}`;
  return request;
});

// react-admin shows `body.errors` beside the fields of a form.
httpClient.interceptors.response.use(
  undefined,
  ({ response }: AxiosError<Partial<Schemas['ApiError']>>) => {
    const {
      code,
      fields,
      message = 'Le serveur ne répond pas. Vérifiez votre connexion, puis réessayez.',
    } = response?.data ?? {};
    throw new HttpError(message, response?.status, { code, errors: fields });
  },
);

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof HttpError ? error.body.code : undefined;
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Holder> = Holder extends {
  content: { 'application/json': infer Value };
}
  ? Value
  : undefined;

type RequestOptions<Operation> = Operation extends {
  parameters: { path?: infer Params; query?: infer Query };
  requestBody?: infer Body;
}
  ? { params?: Params; query?: Query; body?: Json<Body> }
  : never;

type Reply<Operation> = Operation extends { responses: infer Responses }
  ? Json<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

/** Calls a route of the OpenAPI file: `callApi('post', '/staff/news/{id}/notify', { params })`. */
export async function callApi<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  options?: RequestOptions<paths[Path][Verb]>,
): Promise<Reply<paths[Path][Verb]>> {
  const params = (options?.params ?? {}) as Record<string, string | number>;
  const response = await httpClient.request({
    method,
    url: path.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(String(params[name])),
    ),
    params: options?.query,
    data: options?.body,
  });
  return response.data;
}

/**
 * Posts `file` to an upload route, and rejects once no byte has left for `TIMEOUT_MS`. The server's
 * inspection of the file has no timeout. `onProgress` receives a fraction from 0 to 1.
 */
export async function uploadFile<Path extends keyof paths>(
  path: Path,
  file: File,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<Reply<paths[Path]['post']>> {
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
    const response = await httpClient.postForm(
      path,
      { file },
      {
        timeout: 0,
        signal: signal
          ? AbortSignal.any([signal, idleController.signal])
          : idleController.signal,
        onUploadProgress: ({ progress = 0 }) => reportProgress(progress),
      },
    );
    return response.data;
  } finally {
    clearTimeout(idleTimer);
  }
}
