import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { LocalizationProvider } from '../../../src/components/ui/LocalizationProvider';
import { useProfileSync } from '../../../src/hooks/auth/useProfileSync';
import { UidContext } from '../../../src/hooks/auth/useUid';
import { useFamilyData } from '../../../src/hooks/family/useFamilyData';
import { useCatalogData } from '../../../src/hooks/schedule/useCatalogData';
import { useClockTicks } from '../../../src/hooks/useClockTicks';
import { ServicesContext } from '../../../src/hooks/useServices';
import { STACK_OPTIONS } from '../../../src/navigation/stackOptions';
import { createStore } from '../../../src/store/store';
import { MONDAY_MORNING } from '../../support/entities';
import { createBackend, createDevice } from './standIns';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createStackNavigator();

/** Fixes the clock, and fails a test during which React or a library reports an error. */
export function setUpRenderer() {
  let consoleError;
  beforeEach(() => {
    jest.useFakeTimers({ now: MONDAY_MORNING });
    consoleError = jest.spyOn(console, 'error');
  });
  afterEach(() => {
    const { calls } = consoleError.mock;
    consoleError.mockRestore();
    expect(calls).toEqual([]);
  });
}

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return !node || node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

/** Also checks for strings outside `<Text>`, which crash on a phone but not in the test renderer. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

/** Supplies the safe area that a phone measures natively. */
export async function renderOnPhone(element) {
  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>
  );
  const view = render(element, { wrapper });
  await advanceTimers(100);
  return view;
}

function StoreListeners({ children }) {
  useClockTicks();
  useProfileSync();
  useCatalogData();
  useFamilyData();
  return children;
}

/** Loads the store from `backendValues`, then opens one screen on it, with nothing to go back to. */
export async function renderScreen(component, params, backendValues) {
  const services = { backend: createBackend(backendValues), device: createDevice() };
  const { store } = createStore(services.device.storage);
  const addProviders = content => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <LocalizationProvider deviceLanguage="en">
            <UidContext value="parent1">
              <StoreListeners>{content}</StoreListeners>
            </UidContext>
          </LocalizationProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );

  const view = await renderOnPhone(addProviders(null));
  view.rerender(
    addProviders(
      <NavigationContainer onUnhandledAction={noop}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Screen" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );
  await advanceTimers(100);
}
