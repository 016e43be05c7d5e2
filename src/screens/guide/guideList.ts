import { DAY_MS } from '../../domain/time/isoDate';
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

/** Each reminder in turn, by the device's calendar day. */
export function getDailyReminder(
  items: GuideItem[],
  now: Date,
): GuideItem | undefined {
  const reminders = items.filter(({ type }) => type === 'reminder');
  const dayNumber =
    Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS;
  return reminders[dayNumber % reminders.length];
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
