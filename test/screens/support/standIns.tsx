import { View } from 'react-native';

export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

export function createDevice(overrides = {}) {
  const NativeView = () => <View />;
  return {
    storage: createMemoryStorage(),
    getLanguageTags: () => ['en'],
    watchConnectivity: () => () => {},
    maximizeBrightness: async () => () => {},
    DatePicker: NativeView,
    MapPin: NativeView,
    VideoPlayer: NativeView,
    QrScanner: NativeView,
    ...overrides,
  };
}

/**
 * A backend whose `watch…` methods deliver `values[methodName]`, and stay silent without one.
 * Requests never complete.
 */
export function createBackend(values, overrides = {}) {
  function createMethod(name) {
    if (/^create.*Id$/.test(name)) return () => 'new1';
    if (!name.startsWith('watch')) return () => new Promise(() => {});
    return () => onValue => {
      if (name in values) onValue(values[name]);
      return () => {};
    };
  }
  return new Proxy(
    { ...overrides },
    { get: (methods, name) => (methods[name] ??= createMethod(String(name))) },
  );
}
