import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { KeyValueStorage } from '../device/deviceServices';
import type { FirebaseConnection } from './backend';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  region: string;
}

export function connectFirebaseOnPhone(
  { region, ...options }: FirebaseSettings,
  storage: KeyValueStorage,
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(storage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
    functionsUrl: `https://${region}-${options.projectId}.cloudfunctions.net`,
  };
}
