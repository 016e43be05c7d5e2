import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  Fragment,
  useEffect,
  useState,
  type FunctionComponent,
  type ReactElement,
} from 'react';
import { SessionExpiredSheet } from '../components/account/SessionExpiredSheet';
import { ExactAlarmSheet } from '../components/prayer/ExactAlarmSheet';
import { useReducedMotion } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { navigationTheme } from '../theme/libraryThemes';
import { createLinkAction } from './createLinkAction';
import { routes } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { RouteDefinition, TabName } from './types';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const tabRoutes = routes.filter((route) => !route.presentation);
const fullScreenRoutes = routes.filter((route) => route.presentation);

interface ScreenStackProps {
  stackRoutes: {
    name: string;
    getComponent: () => FunctionComponent<never>;
    presentation?: RouteDefinition['presentation'];
  }[];
}

/** A link to another item reuses the current route. The key gives it a new screen, with no earlier scroll position or state. */
function renderKeyedScreen({
  route,
  children,
}: {
  route: { params?: { id?: string } };
  children: ReactElement;
}): ReactElement {
  return <Fragment key={route.params?.id}>{children}</Fragment>;
}

function ScreenStack({ stackRoutes }: ScreenStackProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderKeyedScreen}
    >
      {stackRoutes.map(({ name, getComponent, presentation }) => {
        const animation =
          presentation === 'fromBottom' ? 'slide_from_bottom' : 'default';
        return (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => FunctionComponent}
            options={{
              animation: isMotionReduced ? 'none' : animation,
              // From iOS 26 a swipe anywhere goes back, and competes with the seek bar, the pagers and the zoom.
              ...(presentation && { fullScreenGestureEnabled: false }),
            }}
          />
        );
      })}
    </Stack.Navigator>
  );
}

/** Every tab holds every screen, so that a screen opens in the current tab and Back returns to it. */
function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {(Object.keys(TABS) as TabName[]).map((tabName) => {
        const { firstScreen, getComponent } = TABS[tabName];
        return (
          <Tab.Screen key={tabName} name={tabName}>
            {() => (
              <ScreenStack
                stackRoutes={[
                  { name: firstScreen, getComponent },
                  ...tabRoutes,
                ]}
              />
            )}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}

interface RootNavigatorProps {
  initialState?: InitialState;
  launchUrl?: string;
}

export function RootNavigator({
  initialState,
  launchUrl,
}: RootNavigatorProps): ReactElement {
  const { adapters, content, pushGateway } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    function openLink(url: string): void {
      const action = createLinkAction(url, routes);
      if (action) navigationRef.dispatch(action);
    }
    if (launchUrl) openLink(launchUrl);
    const unsubscribeFromLinks = adapters.links.onOpen(openLink);
    const unsubscribeFromPush = pushGateway.onOpen((url) => {
      // The notification can precede the delayed revalidation.
      void content.revalidate();
      openLink(url);
    });
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromPush();
    };
  }, [adapters, content, isReady, launchUrl, navigationRef, pushGateway]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ScreenStack
        stackRoutes={[
          { name: 'Tabs', getComponent: () => TabNavigator },
          ...fullScreenRoutes,
        ]}
      />
      <SessionExpiredSheet />
      <ExactAlarmSheet />
    </NavigationContainer>
  );
}
