import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { RouteRole } from '../src/http/caller.js';
import type { Route } from '../src/http/route.js';
import { serverDirectory } from '../src/paths.js';

/** The part of JSON Schema that openapi.json uses. */
export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  oneOf?: Schema[];
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
}

export interface Parameter {
  name: string;
  in: 'path' | 'query';
  required?: boolean;
  schema: Schema;
}

export interface Operation {
  /** Such as `GET /news/{id}`. */
  name: string;
  method: Route['method'];
  routePath: string;
  role: RouteRole;
  parameters: Parameter[];
  body?: { mediaType: string; schema: Schema };
}

interface OperationObject {
  'x-role': RouteRole;
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const document = JSON.parse(
  readFileSync(path.join(serverDirectory, 'openapi.json'), 'utf8'),
) as {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
};

export const operations: Operation[] = Object.entries(document.paths).flatMap(
  ([routePath, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${routePath}`,
      method: method as Route['method'],
      routePath,
      role: operation['x-role'],
      parameters: operation.parameters ?? [],
      body: Object.entries(operation.requestBody?.content ?? {}).map(
        ([mediaType, { schema }]) => ({ mediaType, schema }),
      )[0],
    })),
);

/** Follows a reference, and takes the first alternative of a union or of a list of types. */
export function resolveSchema(schema: Schema): Schema & { type?: string } {
  const target = schema.$ref
    ? document.components.schemas[path.basename(schema.$ref)]
    : (schema.anyOf ?? schema.oneOf)?.[0];
  if (target) return resolveSchema(target);
  return { ...schema, type: [schema.type].flat()[0] };
}
