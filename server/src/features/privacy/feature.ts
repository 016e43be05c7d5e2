import type { Feature } from '../feature.js';
import { renderPolicyPage } from './policyPage.js';

export const privacyFeature: Feature = {
  registerRoutes(addRoute) {
    addRoute({
      method: 'get',
      path: '/privacy',
      summary: 'Render the privacy policy',
      role: 'visitor',
      produces: 'text/html',
      async handle({ config, response }) {
        response.send(renderPolicyPage(config.operator));
      },
    });
  },
};
