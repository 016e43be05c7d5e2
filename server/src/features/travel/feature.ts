import countries from '../../../content/travel.json' with { type: 'json' };
import { dateTimeInputSchema } from '../../http/schemas.js';
import { loadItems } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerTravelRoutes } from './routes.js';
import { travelCountryInputSchema } from './schemas.js';
import { travelCountries } from './tables.js';

export const travelFeature: Feature = {
  registerRoutes: registerTravelRoutes,
  loadContent: ({ db }) =>
    loadItems(
      db,
      {
        table: travelCountries,
        namespace: 'travelCountry',
        schema: travelCountryInputSchema.extend({
          revisedAt: dateTimeInputSchema,
        }),
      },
      countries,
    ),
};
