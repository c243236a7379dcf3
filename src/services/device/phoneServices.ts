import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { getLocales } from 'react-native-localize';
import { maximizeBrightness } from './brightness';
import type { DeviceServices } from './deviceServices';
import { PhoneDatePicker } from './PhoneDatePicker';

export const phoneServices: DeviceServices = {
  storage: createAsyncStorage('doira'),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  // `isConnected` is null until the first measurement.
  watchConnectivity: onChange =>
    addNetworkListener(state => onChange(state.isConnected !== false)),
  maximizeBrightness,
  DatePicker: PhoneDatePicker,
};
