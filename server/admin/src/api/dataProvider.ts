import { createQuerySerializer } from 'openapi-fetch';
import type { DataProvider, GetListParams, Identifier } from 'react-admin';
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
  create: async (resource, { data }) => ({
    data: await requestJson('POST', `/staff/${resource}`, data),
  }),
  // `data` holds the version that the form was opened with.
  update: async (resource, { id, data }) => ({
    data: await requestJson('PUT', getRecordPath(resource, id), data),
  }),
  updateMany: () =>
    Promise.reject(
      new Error('updateMany is unsupported: an update needs a version'),
    ),
  async delete(resource, { id, previousData }) {
    await requestJson('DELETE', getRecordPath(resource, id));
    return { data: previousData! };
  },
  deleteMany: () =>
    Promise.reject(
      new Error('deleteMany is unsupported: no list has bulk actions'),
    ),
};
