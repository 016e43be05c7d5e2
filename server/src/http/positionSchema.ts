import { z } from 'zod';

/** The sort key of an item in its list. It need not be unique or consecutive. */
export const positionSchema = z.int().min(0).max(100_000);
