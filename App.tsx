import {useEffect, useState, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {CrashFallback} from './src/components/CrashFallback';
import {i18n} from './src/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/services/Services';
import {ServicesContext} from './src/services/ServicesContext';
import {createAppStore} from './src/store/createAppStore';
import {startApp} from './src/sync/startApp';
import {AppThemeProvider} from './src/theme/AppThemeProvider';

interface AppProps {
  services: Services;
}

export default function App({services}: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => startApp(store, services), [store, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <AppThemeProvider>
                {/* Every screen has a dark blue header in both color modes. */}
                <StatusBar barStyle="light-content" />
                <ErrorBoundary
                  FallbackComponent={CrashFallback}
                  onError={error => services.crashReporter.reportError(error)}>
                  <RootNavigator />
                </ErrorBoundary>
              </AppThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
