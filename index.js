import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { readAppSettings } from './src/services/device/appSettings';
import { phoneServices } from './src/services/device/phoneServices';
import { createBackend } from './src/services/firebase/backend';
import { connectFirebaseOnPhone } from './src/services/firebase/phoneConnection';

const firebase = connectFirebaseOnPhone(readAppSettings(), phoneServices.storage);

AppRegistry.registerComponent(appName, () =>
  createApp({ backend: createBackend(firebase), device: phoneServices }),
);
