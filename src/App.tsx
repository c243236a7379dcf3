import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { resolveLanguage } from '../domain/language';
import { CrashBoundary } from './components/ui/CrashBoundary';
import { ServicesContext } from './hooks/useServices';
import { createTranslator } from './i18n/translator';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/appServices';
import { createStore } from './store/store';

/** Builds the root component around the services that an entry point hands in. */
export function createApp(services: AppServices) {
  const deviceLanguage = resolveLanguage(services.device.getLanguageTags());
  const translator = createTranslator(deviceLanguage);
  const { store, persistor } = createStore(services.device.storage);
  store.subscribe(() => {
    const language = store.getState().preferences.language ?? deviceLanguage;
    if (language !== translator.language) void translator.changeLanguage(language);
  });

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <I18nextProvider i18n={translator}>
              <Provider store={store}>
                <PersistGate persistor={persistor}>
                  <StatusBar barStyle="dark-content" />
                  <CrashBoundary>
                    <AppNavigation />
                  </CrashBoundary>
                </PersistGate>
              </Provider>
            </I18nextProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
