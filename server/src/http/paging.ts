import { z } from 'zod';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(itemSchema), nextPage: z.int().nullable() });
}

/** Builds a page from a query limited to `PAGE_SIZE + 1` rows: the extra row proves a next page. */
export function createPage<Item>(rows: Item[], page: number): Page<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextPage: rows.length > PAGE_SIZE ? page + 1 : null,
  };
}
