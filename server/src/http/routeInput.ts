import { createNotFoundError } from './errors.js';
import type { RawInput, Route } from './route.js';
import { parseInput } from './validation.js';

export type ParsedInput = Record<'params' | 'query', Record<string, unknown>>;

/** A parameter without a value, as in `?category=`, counts as absent. */
function omitEmptyValues(query: object = {}): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

/** Throws 404 for invalid path parameters, and 400 for an invalid query. */
export function parseRouteInput(route: Route, input: RawInput): ParsedInput {
  const params = route.params?.safeParse(input.params);
  if (params?.error) throw createNotFoundError();
  return {
    params: params?.data ?? {},
    query: route.query
      ? parseInput(route.query, omitEmptyValues(input.query))
      : {},
  };
}

/** Runs the handler, and removes the fields that the route's response does not declare. */
export async function runHandler(
  route: Route,
  input: Parameters<Route['handle']>[0],
): Promise<unknown> {
  const result = await route.handle(input);
  return route.response?.parse(result);
}
