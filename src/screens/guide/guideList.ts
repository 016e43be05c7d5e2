import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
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
  searchText?: string;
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

// Normalizing every text again at each keystroke would be slow on a phone.
const searchTextsByItem = new WeakMap<GuideItem, string>();

function getSearchText(item: GuideItem): string {
  const { title, topic, body } = item;
  const searchText =
    searchTextsByItem.get(item) ??
    normalizeSearchText(
      [title, t(`guide.topics.${topic}`), body, ...listTypeTexts(item)].join(
        ' ',
      ),
    );
  searchTextsByItem.set(item, searchText);
  return searchText;
}

/** With `searchText`, the items whose title holds every word come first. */
export function filterGuideItems(
  items: GuideItem[],
  { type, topic, searchText = '', ids }: GuideFilter,
): GuideItem[] {
  const filteredItems = items.filter(
    (item) =>
      (!type || item.type === type) &&
      (!topic || item.topic === topic) &&
      (!ids || ids.has(item.id)),
  );
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  if (words.length === 0) return filteredItems;

  const hasEveryWord = (text: string) =>
    words.every((word) => text.includes(word));
  const matches = filteredItems.filter((item) =>
    hasEveryWord(getSearchText(item)),
  );
  const titleMatches = matches.filter(({ title }) =>
    hasEveryWord(normalizeSearchText(title)),
  );
  return [...new Set([...titleMatches, ...matches])];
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
