import { CONTENT_IDS } from '../content/contentIds.generated';

/** The guides of the beginner's path, in order. */
export const FIRST_STEP_IDS: string[] = (
  [
    'faith',
    'ablutions',
    'ablution-breakers',
    'ghusl',
    'prayer',
    'prayer-units',
    'forgotten-part',
    'fasting',
  ] as const
).map((key) => CONTENT_IDS.guideItem[key]);
