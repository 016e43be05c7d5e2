import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Callers, RouteRole } from './caller.js';
import type { UploadedFile } from './uploads.js';

/** The context of the process, plus the validated request. */
export interface RouteInput<Caller, Params, Query, Body> extends Context {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  /** The `file` part of an upload. It is deleted after the handler unless the handler moves it. */
  file: UploadedFile | undefined;
  request: Request;
  response: Response;
}

export interface Route<
  Role extends RouteRole = RouteRole,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/news/{id}`. */
  path: string;
  summary: string;
  role: Role;
  /** A path that does not match answers 404. */
  params?: Params;
  query?: Query;
  /** The JSON body, or the text parts of an upload. */
  body?: Body;
  /** Reads `body` from an HTML form, not from JSON. */
  isFormBody?: boolean;
  /** Overrides the 256 KiB limit of a JSON body. */
  maxBodyBytes?: number;
  /** Makes the body multipart, with one `file` part streamed to disk. */
  upload?: { maxBytes: number };
  /** The JSON reply. Undeclared fields are removed. Without it, the reply is 204. */
  response?: Result;
  /** Status of the JSON reply. Defaults to 200. */
  status?: number;
  /** Media type of a reply that is not JSON, which the handler writes to `response`. */
  produces?: string;
  /** Caches the JSON reply of a visitor GET by URL, until one of these topics is invalidated. */
  cacheTopics?: string[];
  handle(
    input: RouteInput<
      Callers[Role],
      z.output<Params>,
      z.output<Query>,
      z.output<Body>
    >,
  ): Promise<NoInfer<z.input<Result>>>;
}

/** Declares a route. Validation, handler types and OpenAPI all come from the declaration. */
export type AddRoute = <
  Role extends RouteRole,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType,
>(
  route: Route<Role, Params, Query, Body, Result>,
) => void;
