import type {
  GuideItem,
  GuideTopic,
} from '../../services/queries/guideQueries';

export const GUIDE_TYPES = [
  'reminder',
  'audio',
  'video',
  'illustrated',
] as const;

export interface GuideFilter {
  type?: GuideItem['type'];
  topic?: GuideTopic;
  /** Keeps only these items. */
  ids?: ReadonlySet<string>;
}

export function filterGuideItems(
  items: GuideItem[],
  { type, topic, ids }: GuideFilter,
): GuideItem[] {
  return items.filter(
    (item) =>
      (!type || item.type === type) &&
      (!topic || item.topic === topic) &&
      (!ids || ids.has(item.id)),
  );
}

/** Puts one item of each type near the top, so that the many reminders hide none of them. */
export function orderGuideItems(
  items: GuideItem[],
  dailyReminder: GuideItem | undefined,
): GuideItem[] {
  const listType = (type: GuideItem['type']) =>
    items.filter((item) => item.type === type && item !== dailyReminder);
  const videos = listType('video');
  return [
    ...items.filter((item) => item === dailyReminder),
    ...videos.slice(0, 1),
    ...listType('illustrated'),
    ...listType('audio'),
    ...videos.slice(1),
    ...listType('reminder'),
  ];
}
