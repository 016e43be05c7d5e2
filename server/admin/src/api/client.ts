import createClient from 'openapi-fetch';
import { sendRequest } from './sendRequest';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

/** Every call rejects with react-admin's `HttpError` unless the server accepts it. */
export const api = createClient<paths>({ fetch: sendRequest });

/** The body of a response: `await readData(api.GET('/staff/news'))`. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await call).data as Data;
}
