import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type GuideItem = Schemas['GuideItem'];
export type GuideTopic = Schemas['GuideTopic'];
export type GuideReminder = Schemas['GuideReminder'];
export type GuideRecording = Schemas['GuideRecording'];
export type IllustratedGuide = Schemas['IllustratedGuide'];
export type GuideStep = Schemas['GuideStep'];
export type GuideQuotation = Schemas['GuideQuotation'];

/** Every item in full, so that search and the details work offline. */
export function createGuideQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'guide'],
    meta: { shape: { items: SHAPES.GuideItem } },
    queryFn: async () => (await api.get('/guide')).items,
  });
}
