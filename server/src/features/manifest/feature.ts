import { z } from 'zod';
import type { Route } from '../../http/route.js';
import type { Feature } from '../feature.js';
import { listVersions } from './listVersions.js';

export function createManifestFeature(collectRoutes: () => Route[]): Feature {
  let storedRoutes: Route[] | undefined;
  return {
    registerRoutes(addRoute) {
      addRoute({
        method: 'get',
        path: '/manifest',
        summary:
          'List the ETag of each response that the app stores. A session or device token adds those of the caller',
        role: 'visitor',
        response: z.object({ versions: z.array(z.string()) }),
        async handle(input) {
          storedRoutes ??= collectRoutes().filter(({ isStored }) => isStored);
          const versions = [];
          for (const route of storedRoutes) {
            versions.push(...(await listVersions(route, input)));
          }
          return { versions };
        },
      });
    },
  };
}
