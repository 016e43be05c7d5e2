import {
  CommonActions,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';
import type { RouteDefinition } from './types';

const LINK_PREFIX = 'oulfa://';

/** The action that opens the screen of an `oulfa://` link, or null if no screen has that path. */
export function createLinkAction(
  url: string,
  routes: RouteDefinition[],
): NavigationAction | null {
  if (!url.startsWith(LINK_PREFIX)) return null;
  const screens = Object.fromEntries(
    routes.flatMap(({ name, link }) => (link ? [[name, link.path]] : [])),
  );
  const match = getStateFromPath(url.slice(LINK_PREFIX.length), { screens })
    ?.routes[0];
  const route = routes.find(({ name }) => name === match?.name);
  if (!match || !route?.link) return null;
  if (route.presentation) {
    return CommonActions.navigate(route.name, match.params);
  }
  return CommonActions.navigate(
    'Tabs',
    {
      screen: route.link.tab,
      // `initial: false` keeps the tab's first screen under the linked one.
      params: { screen: route.name, params: match.params, initial: false },
    },
    { pop: true },
  );
}
