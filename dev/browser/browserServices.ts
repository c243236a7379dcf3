import type { DeviceServices } from '../../src/services/device/deviceServices';
import { BrowserDatePicker } from './BrowserDatePicker';

export const browserServices: DeviceServices = {
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },

  getLanguageTags: () => [...navigator.languages],

  watchConnectivity(onChange) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => onChange(navigator.onLine), {
        signal: controller.signal,
      });
    }
    onChange(navigator.onLine);
    return () => controller.abort();
  },

  // A page cannot set the brightness, so it records the request where a test can read it.
  async maximizeBrightness() {
    document.body.dataset.brightness = 'full';
    return () => delete document.body.dataset.brightness;
  },

  DatePicker: BrowserDatePicker,
};
