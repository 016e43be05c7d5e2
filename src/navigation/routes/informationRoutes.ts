import { DeathProceduresScreen } from '../../screens/information/DeathProceduresScreen';
import { TravelCountryScreen } from '../../screens/information/TravelCountryScreen';
import { TravelScreen } from '../../screens/information/TravelScreen';
import type { RouteDefinition } from '../types';

export const informationRoutes: RouteDefinition[] = [
  {
    name: 'DeathProcedures',
    getComponent: () => DeathProceduresScreen,
    link: { path: 'procedures', tab: 'InformationTab' },
  },
  {
    name: 'Travel',
    getComponent: () => TravelScreen,
    link: { path: 'travel', tab: 'InformationTab' },
  },
  {
    name: 'TravelCountry',
    getComponent: () => TravelCountryScreen,
    link: { path: 'travel/:code', tab: 'InformationTab' },
  },
];
