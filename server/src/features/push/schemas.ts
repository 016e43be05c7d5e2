import { z } from 'zod';
import type { NewsItem } from '../news/schemas.js';
import { pushTopic } from './tables.js';

export const pushMessageSchema = z
  .object({
    id: z.int(),
    topic: z.enum(pushTopic.enumValues),
    title: z.string(),
    body: z.string(),
    link: z.string(),
  })
  .meta({ id: 'PushMessage' });

export const authenticateFrameSchema = z.object({
  type: z.literal('authenticate'),
  deviceToken: z.string(),
  /** Version 1, the app 1.0.0, gets `newsChanged` instead of `newsItem` and `contentChanged`. */
  protocolVersion: z.int().default(1),
});

/** `maxDelayMs` is the period over which the devices spread their revalidation. */
export type ServerFrame =
  | { type: 'newsChanged' | 'heartbeat' }
  | { type: 'ready' | 'contentChanged'; maxDelayMs: number }
  | { type: 'newsItem'; id: string; item: NewsItem | null }
  | { type: 'message'; message: z.infer<typeof pushMessageSchema> };
