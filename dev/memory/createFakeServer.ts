import { AxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { SimulatedDevice } from '../device/createSimulatedDevice';

export interface FakeRequest {
  /** Such as `GET /news/42`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
  transport: Pick<
    AxiosRequestConfig,
    'signal' | 'timeout' | 'onUploadProgress'
  >;
}

export class FakeResponse {
  readonly status: number;
  readonly body: unknown;

  constructor(status: number, body: unknown = '') {
    this.status = status;
    this.body = body;
  }
}

/** A JSON body, a `FakeResponse`, or a function of the request that gives either. */
export type FakeHandler = object | ((request: FakeRequest) => unknown);

export interface FakeServer {
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  /** By route, such as `GET /news`. A test may replace a handler at any time. */
  handlers: Record<string, FakeHandler>;
}

export function createErrorResponse(
  status: number,
  code = 'error',
  message = 'Erreur du serveur.',
): FakeResponse {
  return new FakeResponse(status, { code, message });
}

/** The ETag of a response, which `GET /manifest` lists while the response is current. */
export function getFakeVersion(route: string, body: unknown): string {
  return `${route} ${JSON.stringify(body)}`;
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** An axios adapter. A route with no handler, or any route on an offline device, is unreachable. */
export function createFakeServer(
  device: SimulatedDevice,
  handlers: FakeServer['handlers'],
): FakeServer {
  const requests: FakeRequest[] = [];
  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const handler = handlers[route];
    if (!handler || !device.getState().isOnline) throw createNetworkError();
    const data: unknown = config.data;
    const request: FakeRequest = {
      route,
      query: (config.params ?? {}) as FakeRequest['query'],
      body: typeof data === 'string' ? JSON.parse(data) : data,
      headers: config.headers.toJSON(),
      transport: config,
    };
    requests.push(request);
    const result: unknown =
      typeof handler === 'function' ? await handler(request) : handler;
    const { status, body } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    const headers = { etag: getFakeVersion(route, body) };
    return { status, statusText: '', headers, config, data: body };
  };
  return { adapter, requests, handlers };
}
