import { isKnownValue, toKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import type { CoreServices } from '../createCoreServices';
import { addRenditionFields } from './addRenditionFields';
import {
  createStoredQuery,
  type StoredQueryOptions,
} from './createStoredQuery';

export type LessonSeries = Schemas['LessonSeries'];
export type LessonSeriesDetail = Schemas['LessonSeriesDetail'];
export type Lesson = Schemas['Lesson'];

function normalizeSeries<Series extends LessonSeries>(series: Series): Series {
  return {
    ...series,
    tint: toKnownValue('Tint', series.tint, 'green'),
    teacherRole: toKnownValue('TeacherRole', series.teacherRole, 'student'),
  };
}

export function createSeriesListQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['lessons'],
    request: () => api.getVersioned('/lessons'),
    select: ({ items }) => items,
    normalize: (seriesList) => seriesList.map(normalizeSeries),
  });
}

export function createSeriesQuery(api: ApiClient, id: string) {
  return createStoredQuery({
    key: ['lessons', id],
    request: () => api.getVersioned('/lessons/{id}', { path: { id } }),
    select: (body) => body,
    migrations: [
      (series: LessonSeriesDetail) => ({
        ...series,
        episodes: series.episodes.map(addRenditionFields),
      }),
    ],
    normalize: (series) => ({
      ...normalizeSeries(series),
      episodes: series.episodes.filter(({ mediaType }) =>
        isKnownValue('MediaType', mediaType),
      ),
    }),
  });
}

/** The listed series, and those that are only stored: fetching a withdrawn one removes its copy. */
export async function listSeriesQueries({
  api,
  content,
}: Pick<CoreServices, 'api' | 'content'>): Promise<StoredQueryOptions[]> {
  const listedSeries = await content.restore(createSeriesListQuery(api));
  const storedIds = (await content.listStoredKeys()).flatMap(([, name, id]) =>
    name === 'lessons' && id ? [id] : [],
  );
  const ids = new Set([
    ...storedIds,
    ...(listedSeries ?? []).map(({ id }) => id),
  ]);
  return [...ids].map((id) => createSeriesQuery(api, id));
}
