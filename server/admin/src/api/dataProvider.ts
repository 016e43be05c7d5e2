import { createQuerySerializer } from 'openapi-fetch';
import type { DataProvider, GetListParams, Identifier } from 'react-admin';
import { getChangedFields } from './changedFields';
import { getErrorCode } from './errors';
import type { paths } from './schema.generated';
import { requestJson } from './sendRequest';

/** The names whose `/staff/{name}` route is a list. */
export type ResourceName = {
  [Path in keyof paths]: Path extends `/staff/${infer Name}`
    ? paths[Path] extends { get: object }
      ? Name
      : never
    : never;
}[keyof paths];

function getRecordPath(resource: string, id: Identifier): string {
  return `/staff/${resource}/${encodeURIComponent(id)}`;
}

const serializeQuery = createQuerySerializer();

async function getList<Item>(
  resource: string,
  { pagination, sort, filter }: GetListParams,
) {
  const query = serializeQuery({
    ...filter,
    ...pagination,
    sort: sort?.field,
    order: sort?.order.toLowerCase(),
  });
  const { items, total } = await requestJson<{ items: Item[]; total: number }>(
    'GET',
    `/staff/${resource}?${query}`,
  );
  return { data: items, total };
}

/** Speaks to the routes of the server's `registerCrudRoutes`. */
export const dataProvider: DataProvider = {
  getList,
  getMany: (resource, { ids }) =>
    getList(resource, {
      filter: { ids: ids.join() },
      pagination: { page: 1, perPage: ids.length },
    }),
  getManyReference: (resource, { target, id, filter, ...params }) =>
    getList(resource, { ...params, filter: { ...filter, [target]: id } }),
  getOne: async (resource, { id }) => ({
    data: await requestJson('GET', getRecordPath(resource, id)),
  }),
  // `ResourceCreate` repeats `meta.id` in each attempt, so that a lost response creates one record.
  create: async (resource, { data, meta }) => ({
    data: await requestJson('POST', `/staff/${resource}`, {
      ...data,
      id: meta?.id,
    }),
  }),
  // Untouched fields are left out, so that saving over a colleague's version keeps their changes.
  update: async (resource, { id, data, previousData }) => ({
    data: await requestJson('PUT', getRecordPath(resource, id), {
      ...getChangedFields(previousData, data),
      version: data.version,
    }),
  }),
  updateMany: () =>
    Promise.reject(
      new Error('updateMany is unsupported: an update needs a version'),
    ),
  async delete(resource, { id, previousData }) {
    await requestJson('DELETE', getRecordPath(resource, id)).catch(
      (error: unknown) => {
        // A colleague, or an attempt whose response was lost, has already deleted it.
        if (getErrorCode(error) !== 'not_found') throw error;
      },
    );
    return { data: previousData! };
  },
  deleteMany: () =>
    Promise.reject(
      new Error('deleteMany is unsupported: no list has bulk actions'),
    ),
};
