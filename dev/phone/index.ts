import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../../app.json';
import { createApp } from '../../src/App';
import { phoneServices } from '../../src/services/device/phoneServices';
import { createBackend } from '../../src/services/firebase/backend';
import { connectFirebaseOnPhone } from '../../src/services/firebase/phoneConnection';
import { DEV_PORTS } from '../addresses';
import { connectEmulators, DEV_FIREBASE_SETTINGS } from '../client/connectEmulators';
import { notifeeNotifier } from './notifeeNotifier';

// The emulators run on the machine that served this bundle.
const { scriptURL } = (
  NativeModules.SourceCode as { getConstants(): { scriptURL: string } }
).getConstants();
const firebase = connectFirebaseOnPhone(DEV_FIREBASE_SETTINGS, phoneServices.storage);
const connection = connectEmulators(firebase, {
  host: new URL(scriptURL).hostname,
  ports: DEV_PORTS,
});

AppRegistry.registerComponent(appName, () =>
  createApp({
    backend: createBackend(connection),
    device: phoneServices,
    notifier: notifeeNotifier,
  }),
);
