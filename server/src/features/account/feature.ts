import type { Feature } from '../feature.js';
import { registerDeletionPageRoutes } from './deletionPageRoutes.js';
import { registerAccountRoutes } from './routes.js';

/** `getFeatures` is a function because this feature is itself in the list. */
export function createAccountFeature(getFeatures: () => Feature[]): Feature {
  return {
    registerRoutes(addRoute) {
      registerAccountRoutes(addRoute, getFeatures());
      registerDeletionPageRoutes(addRoute, getFeatures());
    },
  };
}
