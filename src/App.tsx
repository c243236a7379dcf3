import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { resolveLanguage } from '../domain/language';
import { CrashBoundary } from './components/ui/CrashBoundary';
import { LocalizationProvider } from './components/ui/LocalizationProvider';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/appServices';
import { createStore } from './store/store';

/** Builds the root component around the services that an entry point hands in. */
export function createApp(services: AppServices) {
  const deviceLanguage = resolveLanguage(services.device.getLanguageTags());
  const { store, persistor } = createStore(services.device.storage);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <LocalizationProvider deviceLanguage={deviceLanguage}>
                  <StatusBar barStyle="dark-content" />
                  <CrashBoundary>
                    <AppNavigation />
                  </CrashBoundary>
                </LocalizationProvider>
              </PersistGate>
            </Provider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
