import type { AddRoute } from './route.js';

/** For `registerCrudRoutes` on a fixed set of rows, which staff edit but neither create nor delete. */
export function omitCreateAndDelete(addRoute: AddRoute): AddRoute {
  return (route) => {
    if (route.method !== 'post' && route.method !== 'delete') addRoute(route);
  };
}
