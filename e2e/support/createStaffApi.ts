import {
  request,
  type APIRequestContext,
  type APIResponse,
} from '@playwright/test';
import { testLogins } from '../../server/dev/testLogins';

async function readJson<Body>(response: APIResponse): Promise<Body> {
  return (await response.json()) as Body;
}

/** An HTTP client signed in as a staff member, to arrange data. It throws on an error status. */
export async function createStaffApi(
  apiUrl: string,
  role: 'editor' | 'scholar' = 'editor',
): Promise<APIRequestContext> {
  const options = { baseURL: apiUrl, failOnStatusCode: true };
  const visitorApi = await request.newContext(options);
  const { token } = await readJson<{ token: string }>(
    await visitorApi.post('/staff/auth/signin', { data: testLogins[role] }),
  );
  return request.newContext({
    ...options,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
}
