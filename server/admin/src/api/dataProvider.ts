import type { DataProvider, GetListParams, Identifier } from 'react-admin';
import { httpClient } from './client';
import type { paths } from './schema.generated';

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

async function getList(
  resource: string,
  { pagination, sort, filter }: GetListParams,
) {
  const { data } = await httpClient.get(`/staff/${resource}`, {
    params: {
      ...filter,
      ...pagination,
      sort: sort?.field,
      order: sort?.order.toLowerCase(),
    },
  });
  return { data: data.items, total: data.total };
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
  getOne: (resource, { id }) => httpClient.get(getRecordPath(resource, id)),
  create: (resource, { data }) => httpClient.post(`/staff/${resource}`, data),
  // `data` holds the version that the form was opened with.
  update: (resource, { id, data }) =>
    httpClient.put(getRecordPath(resource, id), data),
  updateMany: () =>
    Promise.reject(
      new Error('updateMany is unsupported: an update needs a version'),
    ),
  async delete(resource, { id, previousData }) {
    await httpClient.delete(getRecordPath(resource, id));
    return { data: previousData! };
  },
  async deleteMany(resource, { ids }) {
    for (const id of ids) await httpClient.delete(getRecordPath(resource, id));
    return { data: ids };
  },
};
