import type { FunctionComponent } from 'react';
import type { IconName } from '../components/ui';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InformationScreen } from '../screens/information/InformationScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PartnersScreen } from '../screens/partners/PartnersScreen';
import { ReligionScreen } from '../screens/religion/ReligionScreen';
import type { ScreenParams, TabName } from './types';

interface TabDefinition {
  firstScreen: keyof ScreenParams;
  getComponent: () => FunctionComponent<never>;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Record<TabName, TabDefinition> = {
  HomeTab: {
    firstScreen: 'Home',
    getComponent: () => HomeScreen,
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  InformationTab: {
    firstScreen: 'Information',
    getComponent: () => InformationScreen,
    icon: 'information-outline',
    activeIcon: 'information',
  },
  ReligionTab: {
    firstScreen: 'Religion',
    getComponent: () => ReligionScreen,
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
  },
  PartnersTab: {
    firstScreen: 'Partners',
    getComponent: () => PartnersScreen,
    icon: 'handshake-outline',
    activeIcon: 'handshake',
  },
  MoreTab: {
    firstScreen: 'More',
    getComponent: () => MoreScreen,
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
};
