import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { getRegionCode } from '../services/device';
import { ServicesContext, type Services } from '../services/services';
import { createAppStores, startAppStores } from '../state/appStores';
import { AppStoresContext } from '../state/useAppStores';
import { ToastProvider } from '../ui/Toast';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  const language = useStore(stores.settings, (settings) => settings.language);
  const unitSystem = useStore(stores.settings, (settings) => settings.unitSystem);

  useEffect(() => startAppStores(stores, services), [stores, services]);

  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <LocaleProvider
          language={language}
          regionCode={getRegionCode(services.device)}
          unitSystem={unitSystem}
        >
          <ThemeProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ErrorBoundary>
                  <ToastProvider>
                    <RootNavigator />
                  </ToastProvider>
                </ErrorBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </LocaleProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
