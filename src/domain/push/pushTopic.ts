import type { Schemas } from '../api/schemas';

export type PushTopic = Schemas['PushMessage']['topic'];
