import { isKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { addRenditionFields } from './addRenditionFields';
import { createStoredQuery } from './createStoredQuery';

export type GuideItem = Schemas['GuideItem'];
export type GuideTopic = Schemas['GuideTopic'];
export type GuideReminder = Schemas['GuideReminder'];
export type GuideRecording = Schemas['GuideRecording'];
export type IllustratedGuide = Schemas['IllustratedGuide'];
export type GuideStep = Schemas['GuideStep'];
export type GuideQuotation = Schemas['GuideQuotation'];

/** Every item in full, so that search and the details work offline. */
export function createGuideQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['guide'],
    request: () => api.getVersioned('/guide'),
    select: ({ items }) => items,
    migrations: [
      (items: GuideItem[]) =>
        items.map((item) =>
          item.type === 'audio' || item.type === 'video'
            ? addRenditionFields(item)
            : item,
        ),
      (items: GuideItem[]) =>
        items.map((item) =>
          item.type === 'illustrated'
            ? {
                ...item,
                steps: item.steps.map((step) => ({ ...step, audioUrl: null })),
              }
            : item,
        ),
    ],
    normalize: (items) =>
      items.filter(
        ({ type, topic }) =>
          isKnownValue('GuideType', type) && isKnownValue('GuideTopic', topic),
      ),
  });
}
