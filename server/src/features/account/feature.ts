import type { Feature } from '../feature.js';
import { registerDeletionPageRoutes } from './deletionPageRoutes.js';
import { registerAccountRoutes } from './routes.js';
import { registerAccountStatusRoutes } from './statusRoutes.js';

/** `getFeatures` is a function because this feature is itself in the list. */
export function createAccountFeature(getFeatures: () => Feature[]): Feature {
  return {
    registerRoutes(addRoute) {
      registerAccountRoutes(addRoute, getFeatures());
      registerAccountStatusRoutes(addRoute, getFeatures());
      registerDeletionPageRoutes(addRoute, getFeatures());
    },
  };
}
