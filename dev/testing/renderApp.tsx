import type { InitialState } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { routes } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/tabs';
import type { ScreenParams } from '../../src/navigation/types';
import {
  createTestServices,
  type TestOptions,
  type TestServices,
} from './createTestServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export interface RenderOptions extends TestOptions {
  screen?: keyof ScreenParams;
  params?: object;
  launchUrl?: string;
  /** Runs once the stores have loaded and before the first render. */
  arrange?: (testServices: TestServices) => unknown;
}

function createNavigationState(name: string, params?: object): InitialState {
  const tabName = Object.entries(TABS).find(
    ([, tab]) => tab.firstScreen === name,
  )?.[0];
  const isFullScreen = routes.some(
    (route) => route.name === name && route.presentation,
  );
  if (isFullScreen) return { routes: [{ name: 'Tabs' }, { name, params }] };
  const tab = {
    name: tabName ?? 'HomeTab',
    state: { routes: [{ name, params }] },
  };
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }] };
}

/** Renders the whole app on in-memory stand-ins, opened at `screen`. */
export async function renderApp({
  screen = 'Home',
  params,
  launchUrl,
  arrange,
  ...options
}: RenderOptions = {}): Promise<TestServices> {
  const testServices = createTestServices(options);
  await testServices.services.waitUntilLoaded();
  await arrange?.(testServices);
  render(
    <App
      services={testServices.services}
      launchUrl={launchUrl}
      initialMetrics={PHONE_METRICS}
      initialNavigationState={createNavigationState(screen, params)}
    />,
  );
  await act(testServices.services.waitUntilLoaded);
  return testServices;
}
