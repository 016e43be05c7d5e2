import { PartnerRequestScreen } from '../../screens/partners/PartnerRequestScreen';
import { PartnerRequestsScreen } from '../../screens/partners/PartnerRequestsScreen';
import { PartnerScreen } from '../../screens/partners/PartnerScreen';
import { RequestFormScreen } from '../../screens/partners/RequestFormScreen';
import type { RouteDefinition } from '../types';

export const partnersRoutes: RouteDefinition[] = [
  {
    name: 'Partner',
    getComponent: () => PartnerScreen,
    link: { path: 'partners/:id', tab: 'PartnersTab' },
  },
  {
    name: 'PartnerRequests',
    getComponent: () => PartnerRequestsScreen,
    link: { path: 'partner-requests', tab: 'PartnersTab' },
  },
  // These two replace each other, so they are in the same stack.
  {
    name: 'PartnerRequestForm',
    getComponent: () => RequestFormScreen,
    presentation: 'fullScreen',
  },
  {
    name: 'PartnerRequest',
    getComponent: () => PartnerRequestScreen,
    presentation: 'fullScreen',
  },
];
