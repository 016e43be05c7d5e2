import { z } from 'zod';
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
});

export type ServerFrame =
  | { type: 'ready' | 'newsChanged' | 'heartbeat' }
  | { type: 'message'; message: z.infer<typeof pushMessageSchema> };
