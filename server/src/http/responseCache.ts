import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database.js';
import {
  sendNotification,
  type NotificationListener,
} from '../db/notifications.js';

const MAX_ENTRY_COUNT = 5000;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

const compressWithGzip = promisify(gzip);

export interface CachedResponse {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export interface ResponseCache {
  /** Returns the entry of `responseKey`. Concurrent misses share one call of `load`. */
  get(
    responseKey: string,
    topics: string[],
    load: () => Promise<unknown>,
  ): Promise<CachedResponse>;
  clear(): void;
}

/** Invalidates `topics` in every process, when the transaction commits. */
export async function invalidateCache(
  db: Database,
  topics: string[],
): Promise<void> {
  for (const topic of topics) {
    await sendNotification(db, 'content_changed', topic);
  }
}

/** Identifies a response by its route and parsed input, so that an undeclared parameter changes nothing. */
export function getResponseKey(
  routePath: string,
  { params, query }: { params: object; query: object },
): string {
  return JSON.stringify([routePath, params, query]);
}

/** Depends on the content alone, so it stays valid across processes, upgrades and database restores. */
export function computeEtag(
  responseKey: string,
  body: string | Buffer,
): string {
  const hash = createHash('sha1').update(responseKey).update(body);
  return `W/"${hash.digest('base64url')}"`;
}

async function serializeResponse(
  responseKey: string,
  value: unknown,
): Promise<CachedResponse> {
  const body = Buffer.from(JSON.stringify(value));
  return {
    body,
    gzipBody: await compressWithGzip(body),
    etag: computeEtag(responseKey, body),
  };
}

export function createResponseCache(
  listener: Pick<NotificationListener, 'events' | 'isConnected'>,
): ResponseCache {
  const entries = new LRUCache<string, CachedResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (entry, key) =>
      entry.body.length + entry.gzipBody.length + key.length,
  });
  const pendingLoads = new Map<string, Promise<CachedResponse>>();

  // A key holds the generations at which its load began. Invalidation starts a
  // new generation, so a load that races it is stored under an unused key.
  const topicGenerations = new Map<string, number>();
  let cacheGeneration = 0;

  function clear(): void {
    cacheGeneration += 1;
    entries.clear();
  }

  listener.events.on('content_changed', (topic) =>
    topicGenerations.set(topic, (topicGenerations.get(topic) ?? 0) + 1),
  );
  listener.events.on('reconnected', clear);

  return {
    clear,
    async get(responseKey, topics, load) {
      if (!listener.isConnected())
        return serializeResponse(responseKey, await load());

      const generations = topics.map((topic) => topicGenerations.get(topic));
      const key = `${cacheGeneration} ${generations.join()} ${responseKey}`;
      const existing = entries.get(key) ?? pendingLoads.get(key);
      if (existing) return existing;

      const pendingLoad = load().then((value) =>
        serializeResponse(responseKey, value),
      );
      pendingLoads.set(key, pendingLoad);
      try {
        const entry = await pendingLoad;
        entries.set(key, entry);
        return entry;
      } finally {
        pendingLoads.delete(key);
      }
    },
  };
}

export function sendCachedResponse(
  request: Request,
  response: Response,
  { body, gzipBody, etag }: CachedResponse,
): void {
  response.setHeader('ETag', etag);
  response.setHeader('Cache-Control', 'no-cache');
  response.setHeader('Vary', 'Accept-Encoding');
  if (request.headers['if-none-match']?.includes(etag)) {
    response.writeHead(304).end();
    return;
  }
  const acceptsGzip = request.acceptsEncodings('gzip') !== false;
  const bytes = acceptsGzip ? gzipBody : body;
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', bytes.length);
  response.end(bytes);
}
