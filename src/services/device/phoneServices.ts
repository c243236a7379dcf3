import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { Linking, Share } from 'react-native';
import { getLocales } from 'react-native-localize';
import { maximizeBrightness } from './brightness';
import type { DeviceServices } from './deviceServices';
import { pickFile } from './filePicker';
import { PhoneDatePicker } from './PhoneDatePicker';
import { PhoneMapPin } from './PhoneMapPin';
import { PhoneQrScanner } from './PhoneQrScanner';
import { PhoneVideoPlayer } from './PhoneVideoPlayer';
import { getPosition } from './position';

export const phoneServices: DeviceServices = {
  storage: createAsyncStorage('doira'),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  // `isConnected` is null until the first measurement.
  watchConnectivity: onChange => addNetworkListener(state => onChange(state.isConnected !== false)),
  maximizeBrightness,
  openUrl: url => Linking.openURL(url),
  async shareText(message) {
    await Share.share({ message });
  },
  pickFile,
  getPosition,
  DatePicker: PhoneDatePicker,
  MapPin: PhoneMapPin,
  VideoPlayer: PhoneVideoPlayer,
  QrScanner: PhoneQrScanner,
};
