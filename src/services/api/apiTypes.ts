import type { paths } from '../../domain/api/schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type Operation<M extends Method, P> = P extends keyof paths
  ? paths[P][M]
  : never;

type Content<Message> = Message extends { content: infer MediaTypes }
  ? MediaTypes extends { 'application/json': infer Body }
    ? Body
    : FormData
  : undefined;

export type RequestBody<M extends Method, P> =
  Operation<M, P> extends { requestBody?: infer Body }
    ? Content<NonNullable<Body>>
    : undefined;

export type ResponseBody<M extends Method, P> =
  Operation<M, P> extends { responses: infer Responses }
    ? Content<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestParameters<M extends Method, P> =
  Operation<M, P> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;
