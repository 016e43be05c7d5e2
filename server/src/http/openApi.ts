import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { DEVICE_TOKEN_HEADER } from './caller.js';
import type { Route } from './route.js';
import { errorSchema } from './schemas.js';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

const fileSchema = z.string().meta({ format: 'binary' });

function describeBody({ body, upload, isFormBody }: Route): RequestBody {
  if (upload) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.object({ ...fields, file: fileSchema.optional() });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  const mediaType = isFormBody
    ? 'application/x-www-form-urlencoded'
    : 'application/json';
  return body && { required: true, content: { [mediaType]: { schema: body } } };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  const schema = route.produces ? fileSchema : route.response;
  if (!schema) return { 204: { description: 'Success' } };
  return {
    [route.status ?? 200]: {
      description: 'Success',
      content: { [route.produces ?? 'application/json']: { schema } },
    },
  };
}

function describeSecurity({ role }: Route): RouteConfig['security'] {
  if (role === 'visitor') return [];
  return role === 'device' ? [{ deviceToken: [] }] : [{ sessionToken: [] }];
}

export function createOpenApiDocument(
  routes: Route[],
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', {
    type: 'http',
    scheme: 'bearer',
  });
  registry.registerComponent('securitySchemes', 'deviceToken', {
    type: 'apiKey',
    in: 'header',
    name: DEVICE_TOKEN_HEADER,
  });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      summary: route.summary,
      'x-role': route.role,
      security: describeSecurity(route),
      request: {
        params: route.params,
        query: route.query,
        body: describeBody(route),
      },
      responses: {
        ...describeSuccess(route),
        default: {
          description: 'Error',
          content: { 'application/json': { schema: errorSchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Oulfa API', version: '1.1.0' },
  });
}
