import { FirstStepsScreen } from '../../screens/guide/FirstStepsScreen';
import { GuideItemScreen } from '../../screens/guide/GuideItemScreen';
import { GuideScreen } from '../../screens/guide/GuideScreen';
import { GuideStepsScreen } from '../../screens/guide/GuideStepsScreen';
import { GuideZoomScreen } from '../../screens/guide/GuideZoomScreen';
import type { RouteDefinition } from '../types';

export const guideRoutes: RouteDefinition[] = [
  {
    name: 'Guide',
    getComponent: () => GuideScreen,
    link: { path: 'guide', tab: 'ReligionTab' },
  },
  {
    name: 'FirstSteps',
    getComponent: () => FirstStepsScreen,
    link: { path: 'first-steps', tab: 'ReligionTab' },
  },
  {
    name: 'GuideItem',
    getComponent: () => GuideItemScreen,
    link: { path: 'guide/:id', tab: 'ReligionTab' },
  },
  {
    name: 'GuideSteps',
    getComponent: () => GuideStepsScreen,
    presentation: 'fullScreen',
  },
  {
    name: 'GuideZoom',
    getComponent: () => GuideZoomScreen,
    presentation: 'fromBottom',
  },
];
