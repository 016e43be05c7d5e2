import { ENUM_VALUES } from '../api/schema.generated';
import type { Schemas } from '../api/schemas';

export type NewsCategory = Schemas['NewsCategory'];

export const NEWS_CATEGORIES = ENUM_VALUES.NewsCategory;
