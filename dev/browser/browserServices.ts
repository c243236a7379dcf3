import type { DeviceServices } from '../../src/services/device/deviceServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { pickFile } from './browserFilePicker';
import { BrowserMapPin } from './BrowserMapPin';
import { getPosition } from './browserPosition';
import { BrowserQrScanner } from './BrowserQrScanner';
import { shareText } from './browserShare';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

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

  async openUrl(url) {
    document.body.dataset.openedUrl = url;
    if (url.startsWith('http')) window.open(url, '_blank', 'noopener');
  },

  shareText,
  pickFile,
  getPosition,
  DatePicker: BrowserDatePicker,
  MapPin: BrowserMapPin,
  VideoPlayer: BrowserVideoPlayer,
  QrScanner: BrowserQrScanner,
};
