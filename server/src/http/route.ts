import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import type { Callers, RouteRole } from './caller.js';
import type { ResponseCache } from './responseCache.js';
import type { UploadedFile } from './uploads.js';

/** The context of the process, plus the validated request. */
export interface RouteInput<Caller, Params, Query, Body> extends Context {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  /** The `file` part of an upload. It is deleted after the handler unless the handler moves it. */
  file: UploadedFile | undefined;
  cache: ResponseCache;
  request: Request;
  response: Response;
}

/** The path and query parameters of a request, before validation. */
export interface RawInput {
  params?: object;
  query?: object;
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
  /** The JSON response. Undeclared fields are removed. Without it, the response is 204. */
  response?: Result;
  /** Status of the JSON response. Defaults to 200. */
  status?: number;
  /** Media type of a response that is not JSON, which the handler writes to `response`. */
  produces?: string;
  /** Caches the JSON response of a visitor GET by its parsed input, until one of these topics is invalidated. */
  cacheTopics?: string[];
  /** The app stores this GET's response, so `GET /manifest` lists its version. */
  isStored?: boolean;
  /** The inputs whose responses the app stores. Defaults to the one without parameters. */
  listStoredInputs?(db: Database): Promise<RawInput[]>;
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
