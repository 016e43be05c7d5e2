import { createTextFilter } from '../../domain/text/createTextFilter';
import { DAY_MS } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import type {
  GuideItem,
  GuideQuotation,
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

function listQuotationTexts(quotation: GuideQuotation | null): string[] {
  return quotation ? [quotation.textAr, quotation.textFr] : [];
}

function listTypeTexts(item: GuideItem): string[] {
  if (item.type === 'reminder') {
    return [...listQuotationTexts(item.quotation), item.source];
  }
  if (item.type !== 'illustrated') return [];
  return item.steps.flatMap((step) => [
    step.title,
    step.caption,
    step.transliteration ?? '',
    ...listQuotationTexts(step.quotation),
  ]);
}

/** The search lists the items whose title holds every word before the other matches. */
export function createGuideSearch(
  items: GuideItem[],
): (searchText: string) => GuideItem[] {
  const searchTitles = createTextFilter(items, ({ title }) => [title]);
  const searchTexts = createTextFilter(items, (item) => [
    item.title,
    t(`guide.topics.${item.topic}`),
    item.body,
    ...listTypeTexts(item),
  ]);
  return (searchText) => [
    ...new Set([...searchTitles(searchText), ...searchTexts(searchText)]),
  ];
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
