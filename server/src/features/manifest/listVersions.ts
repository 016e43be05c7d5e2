import { authorizeCaller } from '../../http/caller.js';
import { ApiError } from '../../http/errors.js';
import { computeEtag, getResponseKey } from '../../http/responseCache.js';
import type { RawInput, Route } from '../../http/route.js';
import { parseRouteInput, runHandler } from '../../http/routeInput.js';

type HandlerInput = Parameters<Route['handle']>[0];

/** A response that is refused or missing has no version. */
function ignoreRefusal(error: unknown): string[] {
  if (error instanceof ApiError) return [];
  throw error;
}

async function computeVersion(
  route: Route,
  rawInput: RawInput,
  input: HandlerInput,
): Promise<string> {
  const parsedInput = parseRouteInput(route, rawInput);
  const key = getResponseKey(route.path, parsedInput);
  const load = () => runHandler(route, { ...input, ...parsedInput });
  return route.cacheTopics
    ? (await input.cache.get(key, route.cacheTopics, load)).etag
    : computeEtag(key, JSON.stringify(await load()));
}

async function computeVersions(
  route: Route,
  input: HandlerInput,
): Promise<string[]> {
  const caller = await authorizeCaller(input.db, input.request, route.role);
  const versions = [];
  for (const rawInput of (await route.listStoredInputs?.(input.db)) ?? [{}]) {
    versions.push(
      await computeVersion(route, rawInput, { ...input, caller }).catch(
        ignoreRefusal,
      ),
    );
  }
  return versions.flat();
}

/** The ETags that `route` would send to the caller of `input.request`. */
export async function listVersions(
  route: Route,
  input: HandlerInput,
): Promise<string[]> {
  const load = () => computeVersions(route, input).catch(ignoreRefusal);
  if (!route.cacheTopics) return load();
  const key = `versions ${route.path}`;
  const { body } = await input.cache.get(key, route.cacheTopics, load);
  return JSON.parse(String(body)) as string[];
}
