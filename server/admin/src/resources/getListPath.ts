import type { ResourceName } from '../api/dataProvider';

/** The address of a list's first page, with `filter` in place of the filters of the last visit. */
export function getListPath(resource: ResourceName, filter: object): string {
  return `/${resource}?${new URLSearchParams({ filter: JSON.stringify(filter) })}`;
}
