import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { resolveApiUrl } from './src/platform/native/resolveApiUrl';
import { createServices } from './src/services/createServices';

// Android also loads this file without an activity, for background fetch and notification events.
// These two calls register the handlers of both, so they must not move into a component.
const adapters = createNativeAdapters({
  sentryDsn: process.env.OULFA_SENTRY_DSN,
});
const services = createServices(adapters, {
  apiUrl: resolveApiUrl(process.env.OULFA_API_URL, { isDebug: __DEV__ }),
});

// SceneDelegate.swift passes `launchUrl`.
function Root({ launchUrl }) {
  return <App services={services} launchUrl={launchUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
