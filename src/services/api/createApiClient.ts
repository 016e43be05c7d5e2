import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { ApiError, OfflineError, type ApiErrorBody } from './ApiError';
import type {
  Method,
  PathWith,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './apiTypes';

const REQUEST_TIMEOUT_MS = 15_000;

type TransportOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'headers' | 'onUploadProgress'
>;

type RequestFunction<M extends Method> = <P extends PathWith<M>>(
  path: P,
  options?: RequestParameters<M, P> &
    TransportOptions & { body?: RequestBody<M, P> },
) => Promise<ResponseBody<M, P>>;

export interface VersionedResponse<Body> {
  body: Body;
  /** The ETag, or null if a proxy removed it. */
  version: string | null;
}

export type ApiClient = { [M in Method]: RequestFunction<M> } & {
  getVersioned<P extends PathWith<'get'>>(
    path: P,
    options?: RequestParameters<'get', P>,
  ): Promise<VersionedResponse<ResponseBody<'get', P>>>;
  /** For interceptors that handle credentials. They see every response, whatever its status. */
  http: AxiosInstance;
  /** Turns a path from the server, such as a media URL, into an absolute URL. */
  resolveUrl(path: string): string;
};

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function checkResponse(response: AxiosResponse<unknown>): AxiosResponse {
  const { status, data } = response;
  const isJson = typeof data === 'object' && data !== null;
  // Every response of the API is JSON or empty: anything else comes from a captive portal or a proxy.
  if (!isJson && status !== 204) {
    throw new OfflineError(`Response with status ${status} is not JSON`);
  }
  if (status >= 400) throw new ApiError(status, data as ApiErrorBody);
  return response;
}

function convertTransportError(error: unknown): never {
  if (axios.isAxiosError(error)) {
    throw new OfflineError(`Request failed with code ${error.code}`);
  }
  throw error;
}

export function createApiClient(
  apiUrl: string,
  adapter?: AxiosAdapter,
): ApiClient {
  const baseURL = apiUrl.replace(/\/$/, '');
  const http = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function sendRequest(
    method: Method,
    pathTemplate: string,
    { path = {}, query, body, ...transport }: UntypedOptions = {},
  ): Promise<AxiosResponse<unknown>> {
    const url = pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
      encodeURIComponent(String(path[name])),
    );
    const response = await http
      .request<unknown>({
        ...transport,
        method,
        url,
        params: query,
        data: body,
      })
      .catch(convertTransportError);
    return checkResponse(response);
  }

  function createRequestFunction<M extends Method>(
    method: M,
  ): RequestFunction<M> {
    const requestBody = async (path: string, options?: UntypedOptions) =>
      (await sendRequest(method, path, options)).data;
    return requestBody as RequestFunction<M>;
  }

  async function getVersioned(
    path: string,
    options?: UntypedOptions,
  ): Promise<VersionedResponse<unknown>> {
    const { data, headers } = await sendRequest('get', path, options);
    return {
      body: data,
      version: (headers.etag as string | undefined) ?? null,
    };
  }

  return {
    get: createRequestFunction('get'),
    getVersioned: getVersioned as ApiClient['getVersioned'],
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
    http,
    resolveUrl: (path) => `${baseURL}${path}`,
  };
}
