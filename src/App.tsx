import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { CrashScreen } from './components/CrashScreen';
import { Toast } from './components/Toast';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/createServices';
import { colors } from './theme';
import { paperTheme } from './theme/libraryThemes';

interface AppProps {
  services: Services;
  /** The link that opened the app on iOS, where `Linking.getInitialURL` does not see a scene's URL. */
  launchUrl?: string;
  initialNavigationState?: InitialState;
  initialMetrics?: Metrics | null;
}

export function App({
  services,
  launchUrl,
  initialNavigationState,
  initialMetrics = initialWindowMetrics,
}: AppProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void services.waitUntilLoaded().then(() => setIsLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isLoaded) return services.lifecycle.start();
  }, [isLoaded, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ThemeProvider theme={paperTheme}>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={services.reportError}
              >
                {isLoaded && (
                  <RootNavigator
                    initialState={initialNavigationState}
                    launchUrl={launchUrl}
                  />
                )}
                <Toast />
              </ErrorBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
